import { partitionByFavourite } from './channels';
import type { Genre } from './genre';
import { getChannelSchedule, type Guide } from './guide';
import { compareByStart, type Schedule } from './schedule';
import { getGenre } from './search';
import { getDateRange, isOverlapping } from './time';
import type { Channel, Favourite, Instant, Programme, TimeRange, WibDate } from './types';

export type GuideFilter = 'all' | 'favourites' | Genre;

/** One channel on one date: a section of the list, or a row of the grid. */
export type ChannelListing = { channel: Channel; isFavourite: boolean; schedule: Schedule };

/** Returns the favourite channels first, then the others, each group in alphabetical order. */
export function listChannelListings(
  guide: Guide,
  favourites: readonly Favourite[],
  date: WibDate
): ChannelListing[] {
  const range = getDateRange(date);
  const groups = partitionByFavourite(guide.channels.values(), favourites);
  return [...groups.favouriteChannels, ...groups.otherChannels].map((channel, index) => ({
    channel,
    isFavourite: index < groups.favouriteChannels.length,
    schedule: getChannelSchedule(guide, channel.id, range),
  }));
}

export function collectGenres(listings: readonly ChannelListing[]): Set<Genre | null> {
  return new Set(listings.flatMap(({ schedule }) => schedule.map(getGenre)));
}

/** Returns the latest start or end of a programme that is not after `now`, or 0 if there is none. */
export function findLastBoundary(listings: readonly ChannelListing[], now: Instant): Instant {
  let boundary = 0;
  for (const { schedule } of listings) {
    for (const { start, end } of schedule) {
      if (start > now) break;
      boundary = Math.max(boundary, end <= now ? end : start);
    }
  }
  return boundary;
}

function isGenre(filter: GuideFilter): boolean {
  return filter !== 'all' && filter !== 'favourites';
}

export function isFilterMatch(programme: Programme, filter: GuideFilter): boolean {
  return !isGenre(filter) || getGenre(programme) === filter;
}

/** Keeps the channels that have a match. Their schedules stay whole. */
export function filterListings(
  listings: readonly ChannelListing[],
  filter: GuideFilter
): readonly ChannelListing[] {
  if (filter === 'all') return listings;
  if (filter === 'favourites') return listings.filter((listing) => listing.isFavourite);
  return listings.filter(({ schedule }) =>
    schedule.some((programme) => isFilterMatch(programme, filter))
  );
}

/** When `visibleRange` has no match of a genre, returns the start of its first that has not ended. */
export function findHiddenMatchStart(
  listings: readonly ChannelListing[],
  filter: GuideFilter,
  visibleRange: TimeRange,
  now: Instant
): Instant | null {
  if (!isGenre(filter)) return null;
  const matches = listings.flatMap(({ schedule }) =>
    schedule.filter((programme) => isFilterMatch(programme, filter))
  );
  if (matches.some((programme) => isOverlapping(programme, visibleRange))) return null;
  return matches.sort(compareByStart).find(({ end }) => end > now)?.start ?? null;
}

/** For a genre, moves the channels whose matches have all ended behind the others. */
export function sortByRemainingMatch(
  listings: readonly ChannelListing[],
  filter: GuideFilter,
  now: Instant
): readonly ChannelListing[] {
  if (!isGenre(filter)) return listings;
  const hasRemainingMatch = ({ schedule }: ChannelListing): boolean =>
    schedule.some((programme) => programme.end > now && isFilterMatch(programme, filter));
  return [
    ...listings.filter(hasRemainingMatch),
    ...listings.filter((listing) => !hasRemainingMatch(listing)),
  ];
}
