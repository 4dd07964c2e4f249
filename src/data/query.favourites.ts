import { useMemo } from 'react';

import { partitionByFavourite } from '~/domain/channels';
import type { Channel } from '~/domain/types';

import { useStoreValue } from './appContext';
import { useChannels } from './query.guide';

export function useIsFavourite(channelId: string): boolean {
  return useStoreValue(({ favourites$ }) =>
    favourites$.get().some((favourite) => favourite.channelId === channelId)
  );
}

export function useFavouriteChannels(): Channel[] {
  const channels = useChannels();
  const favourites = useStoreValue(({ favourites$ }) => favourites$.get());
  return useMemo(
    () => partitionByFavourite(channels.values(), favourites).favouriteChannels,
    [channels, favourites]
  );
}
