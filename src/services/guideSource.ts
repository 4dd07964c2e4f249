import type { Channel, FeedVersion, Programme, WibDate } from '~/domain/types';

export type FeedReply<Item> =
  { status: 'modified'; records: Item[]; version: FeedVersion | null } | { status: 'unchanged' };

/**
 * Both calls return validated records, or `unchanged` when `cachedVersion` is still current.
 * They reject on a timeout, a network error or an invalid reply.
 */
export interface GuideSource {
  fetchChannels(cachedVersion?: FeedVersion | null): Promise<FeedReply<Channel>>;
  fetchDay(date: WibDate, cachedVersion?: FeedVersion | null): Promise<FeedReply<Programme>>;
}

/** Covers the whole request, including the body. */
export const FETCH_TIMEOUT_MS = 15_000;
