import {
  batch,
  event,
  type Observable,
  observable,
  type ObservableEvent,
  ObservableHint,
} from '@legendapp/state';

import { type FetchRecord, isPartlyRefreshed } from '~/domain/cachePolicy';
import { sortChannels } from '~/domain/channels';
import type { Guide, GuideDay } from '~/domain/guide';
import type { MatchContext } from '~/domain/matchSnapshots';
import { groupIntoSchedules, type Schedule } from '~/domain/schedule';
import { getDateRange } from '~/domain/time';
import type { Channel, Instant, Programme, WibDate } from '~/domain/types';

import { CHANNELS_RESOURCE, type GuideCache, type Resource } from './guideCache';

const EMPTY_RECORD: FetchRecord = {
  fetchedAt: 0,
  status: 'failed',
  itemCount: 0,
  lastSuccessAt: null,
  lastEnd: 0,
  version: null,
};

export type GuideStore = {
  /** Inside a selector, the call subscribes to the guide. */
  getGuide(): Guide;
  getMatchContext(now: Instant): MatchContext;
  fetchRecords$: Observable<Partial<Record<Resource, FetchRecord>>>;
  /** Fires after a corrupt date has been removed. */
  corruption$: ObservableEvent;
  updateFetchRecord(resource: Resource, changes: Partial<FetchRecord>): void;
  saveChannels(channels: readonly Channel[], changes: Partial<FetchRecord>): void;
  saveDay(date: WibDate, programmes: readonly Programme[], changes: Partial<FetchRecord>): void;
  /** Removes programmes and fetch records. The channel list is kept. */
  removeResources(resources: readonly Resource[]): void;
};

function indexChannels(channels: readonly Channel[]): Guide['channels'] {
  return new Map(channels.map((channel) => [channel.id, channel]));
}

function sortDays(days: GuideDay[]): GuideDay[] {
  return days.sort((first, second) => first.start - second.start);
}

export function createGuideStore(cache: GuideCache): GuideStore {
  const storedRecords = cache.readFetchRecords();
  const storedChannels = cache.readChannels();
  if (!storedChannels) delete storedRecords[CHANNELS_RESOURCE];
  const storedDays = Object.entries(storedRecords)
    .filter(([resource, record]) => resource !== CHANNELS_RESOURCE && record.itemCount > 0)
    .map(([date, record]) => createDay(date, record.lastEnd, null));

  // The hint stops Legend from comparing thousands of programmes on each change.
  const guide$ = observable(
    ObservableHint.opaque<Guide>({
      channels: indexChannels(storedChannels ?? []),
      days: sortDays(storedDays),
    })
  );
  const fetchRecords$ = observable<Partial<Record<Resource, FetchRecord>>>(storedRecords);
  const corruption$ = event();

  function updateGuide(changes: Partial<Guide>): void {
    guide$.set(ObservableHint.opaque({ ...guide$.peek(), ...changes }));
  }

  function createDay(
    date: WibDate,
    lastEnd: Instant,
    initialSchedules: Map<string, Schedule> | null
  ): GuideDay {
    let schedules = initialSchedules;
    const day: GuideDay = {
      date,
      start: getDateRange(date).start,
      lastEnd,
      getSchedules: () => (schedules ??= loadSchedules(day)),
    };
    return day;
  }

  function loadSchedules(day: GuideDay): Map<string, Schedule> {
    const schedules = cache.readSchedules(day.date);
    if (schedules) return schedules;
    // The read can happen during a render, where the store must not change.
    void Promise.resolve().then(() => {
      if (!guide$.peek().days.includes(day)) return;
      removeResources([day.date]);
      corruption$.fire();
    });
    return new Map();
  }

  function updateFetchRecord(resource: Resource, changes: Partial<FetchRecord>): void {
    const record = { ...EMPTY_RECORD, ...fetchRecords$.peek()[resource], ...changes };
    cache.writeFetchRecord(resource, record);
    fetchRecords$.assign({ [resource]: record });
  }

  function saveChannels(channels: readonly Channel[], changes: Partial<FetchRecord>): void {
    const sortedChannels = sortChannels(channels);
    batch(() => {
      if (cache.writeContent(CHANNELS_RESOURCE, sortedChannels)) {
        updateGuide({ channels: indexChannels(sortedChannels) });
      }
      updateFetchRecord(CHANNELS_RESOURCE, { ...changes, itemCount: sortedChannels.length });
    });
  }

  function saveDay(
    date: WibDate,
    programmes: readonly Programme[],
    changes: Partial<FetchRecord>
  ): void {
    const schedules = groupIntoSchedules(programmes);
    const lastEnd = programmes.reduce((latest, { end }) => Math.max(latest, end), 0);
    const isChanged = programmes.length > 0 && cache.writeContent(date, [...schedules.values()]);
    const { days } = guide$.peek();
    const otherDays = days.filter((day) => day.date !== date);
    // Content that was stored without its fetch record is unchanged, and yet not in the guide.
    const isMissing = programmes.length > 0 && otherDays.length === days.length;
    batch(() => {
      if (isChanged || isMissing) {
        updateGuide({ days: sortDays([...otherDays, createDay(date, lastEnd, schedules)]) });
      }
      updateFetchRecord(date, { ...changes, itemCount: programmes.length, lastEnd });
    });
  }

  function removeResources(resources: readonly Resource[]): void {
    cache.removeResources(resources);
    batch(() => {
      updateGuide({ days: guide$.peek().days.filter((day) => !resources.includes(day.date)) });
      resources.forEach((resource) => fetchRecords$[resource]?.delete());
    });
  }

  return {
    getGuide: () => guide$.get(),
    getMatchContext: (now) => ({
      guide: guide$.peek(),
      now,
      isPartlyRefreshed: isPartlyRefreshed(fetchRecords$.peek(), now),
    }),
    fetchRecords$,
    corruption$,
    updateFetchRecord,
    saveChannels,
    saveDay,
    removeResources,
  };
}
