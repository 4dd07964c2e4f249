import { listGuideDates } from '~/domain/time';
import type { WibDate } from '~/domain/types';
import { CHANNELS_RESOURCE, type Resource } from '~/store/guideCache';
import type { Stores } from '~/store/stores';

import { useStoreValue } from './appContext';
import { useClockValue, useTimeFormatter, useToday } from './query.clock';

/** `unavailable` means that nothing is cached and the feed cannot be reached. */
export type LoadStatus = 'ready' | 'loading' | 'unavailable';

function getLoadStatus({ guideStore, system$ }: Stores, resource: Resource): LoadStatus {
  const record = guideStore.fetchRecords$.get()[resource];
  if (record?.lastSuccessAt) return 'ready';
  return record || !system$.isOnline.get() ? 'unavailable' : 'loading';
}

function getChannelsStatus(stores: Stores): LoadStatus {
  const hasChannels = stores.guideStore.getGuide().channels.size > 0;
  return hasChannels ? 'ready' : getLoadStatus(stores, CHANNELS_RESOURCE);
}

function getDateStatus(stores: Stores, date: WibDate): LoadStatus {
  const channelsStatus = getChannelsStatus(stores);
  return channelsStatus === 'ready' ? getLoadStatus(stores, date) : channelsStatus;
}

export function useChannelsStatus(): LoadStatus {
  return useStoreValue(getChannelsStatus);
}

export function useDateStatus(date: WibDate): LoadStatus {
  return useStoreValue((stores) => getDateStatus(stores, date));
}

/** `loading` until every date has an answer, then `ready` when at least one is cached. */
export function useWeekStatus(): LoadStatus {
  const dates = listGuideDates(useToday());
  return useStoreValue((stores) => {
    const statuses = dates.map((date) => getDateStatus(stores, date));
    if (statuses.includes('loading')) return 'loading';
    return statuses.includes('ready') ? 'ready' : 'unavailable';
  });
}

/** True without a connection, and after a failed fetch of `date` or of the channels. */
export function useIsOffline(date: WibDate): boolean {
  return useStoreValue(({ guideStore, system$ }) => {
    const records = guideStore.fetchRecords$.get();
    const hasFailed = [date, CHANNELS_RESOURCE].some((key) => records[key]?.status === 'failed');
    return hasFailed || !system$.isOnline.get();
  });
}

/** Returns the time at which `date` was last fetched, or null when it is not cached. */
export function useLastSuccessText(date: WibDate): string | null {
  const { formatTimestamp } = useTimeFormatter();
  return useClockValue((now, { guideStore }) => {
    const lastSuccessAt = guideStore.fetchRecords$.get()[date]?.lastSuccessAt;
    return lastSuccessAt ? formatTimestamp(lastSuccessAt, now) : null;
  });
}
