import { removeDuplicateIds } from './collections';
import { compareText } from './text';
import type { Channel, Favourite } from './types';

const MAX_INITIAL_COUNT = 4;

export function sortChannels(channels: readonly Channel[]): Channel[] {
  return removeDuplicateIds(channels).sort((first, second) =>
    compareText(first.sortName, second.sortName)
  );
}

/** Keeps the order of `channels`. A favourite whose channel is absent is in neither group. */
export function partitionByFavourite(
  channels: Iterable<Channel>,
  favourites: readonly Favourite[]
): { favouriteChannels: Channel[]; otherChannels: Channel[] } {
  const favouriteIds = new Set(favourites.map((favourite) => favourite.channelId));
  const allChannels = [...channels];
  return {
    favouriteChannels: allChannels.filter((channel) => favouriteIds.has(channel.id)),
    otherChannels: allChannels.filter((channel) => !favouriteIds.has(channel.id)),
  };
}

/** Returns the letters of the tile that replaces a logo: "RCTI", "IND", "T7" or "MS2". */
export function getChannelInitials(name: string): string {
  const words: string[] = name.toUpperCase().match(/\p{L}+|\p{N}+/gu) ?? [];
  const [firstWord = ''] = words;
  const channelNumber = words.slice(1).find((word) => /^\d{1,2}$/.test(word));
  if (channelNumber) {
    const initials = words.slice(0, words.indexOf(channelNumber)).map(([initial]) => initial);
    return initials.slice(0, 2).join('') + channelNumber;
  }
  return firstWord.length <= MAX_INITIAL_COUNT ? firstWord : firstWord.slice(0, 3);
}
