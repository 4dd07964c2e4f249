import { useMemo, useState } from 'react';

import {
  findProgramme,
  findCurrentInGuide,
  findUpcomingProgramme,
  getChannelSchedule,
  getPhase,
  type Guide,
} from '~/domain/guide';
import { type ChannelListing, listChannelListings } from '~/domain/guideFilter';
import { getSnapshotProgramme } from '~/domain/reminders';
import type { ProgrammePhase } from '~/domain/schedule';
import { HOUR_MS } from '~/domain/time';
import type { Channel, Programme, WibDate } from '~/domain/types';

import { useApp, useStoreValue } from './appContext';
import { useClockValue, useNow } from './query.clock';

export function useGuide(): Guide {
  return useStoreValue(({ guideStore }) => guideStore.getGuide());
}

export function useChannels(): Guide['channels'] {
  return useStoreValue(({ guideStore }) => guideStore.getGuide().channels);
}

export function useChannel(channelId: string): Channel | undefined {
  return useChannels().get(channelId);
}

/** Falls back to a reminder's snapshot when the channel has left the feed. */
export function useChannelName(channelId: string): string {
  return useStoreValue(
    ({ guideStore, reminders$ }) =>
      guideStore.getGuide().channels.get(channelId)?.name ??
      reminders$.get().find((reminder) => reminder.channelId === channelId)?.channelNameSnapshot ??
      channelId
  );
}

export function useCurrentProgramme(channelId: string): Programme | undefined {
  return useClockValue((now, { guideStore }) =>
    findCurrentInGuide(guideStore.getGuide(), channelId, now)
  );
}

/** With `isEnabled` false it reads nothing, so that tomorrow can stay unparsed. */
export function useUpcomingProgramme(channelId: string, isEnabled = true): Programme | undefined {
  return useClockValue((now, { guideStore }) =>
    isEnabled ? findUpcomingProgramme(guideStore.getGuide(), channelId, now) : undefined
  );
}

export function usePhase(programme: Programme): ProgrammePhase {
  return useClockValue((now, { guideStore }) => getPhase(guideStore.getGuide(), programme, now));
}

/** Returns the channel's programmes that start in the next `hourCount` hours. */
export function useChannelWindow(channelId: string, hourCount: number): Programme[] {
  const now = useNow();
  const range = { start: now, end: now + hourCount * HOUR_MS };
  return getChannelSchedule(useGuide(), channelId, range).filter(({ start }) => start > now);
}

export function useChannelListings(date: WibDate): ChannelListing[] {
  const guide = useGuide();
  const favourites = useStoreValue(({ favourites$ }) => favourites$.get());
  return useMemo(() => listChannelListings(guide, favourites, date), [guide, favourites, date]);
}

/**
 * Returns the cached programme, or else its reminder's snapshot. A programme with a reminder is
 * still found after a refetch has changed its id.
 */
export function useProgramme(programmeId: string): Programme | undefined {
  const { reminders$, now$ } = useApp().stores;
  const [initialReminderId] = useState(
    () => reminders$.peek().find((reminder) => reminder.programmeId === programmeId)?.id
  );
  const guide = useGuide();
  const reminder = useStoreValue(() =>
    reminders$
      .get()
      .find((item) => item.programmeId === programmeId || item.id === initialReminderId)
  );
  return useMemo(() => {
    if (!reminder) return findProgramme(guide, programmeId, now$.peek());
    const programme = findProgramme(guide, reminder.programmeId, reminder.startSnapshot);
    return programme ?? getSnapshotProgramme(reminder);
  }, [guide, programmeId, reminder, now$]);
}
