import type { ActionContext } from './actionContext';

export type FavouriteActions = { toggleFavourite(channelId: string): void };

export function createFavouriteActions({
  stores: { favourites$ },
}: ActionContext): FavouriteActions {
  return {
    toggleFavourite(channelId) {
      const favourites = favourites$.peek();
      const others = favourites.filter((favourite) => favourite.channelId !== channelId);
      const wasFavourite = others.length < favourites.length;
      favourites$.set(wasFavourite ? others : [...others, { channelId, addedAt: Date.now() }]);
    },
  };
}
