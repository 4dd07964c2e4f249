import type { Observable } from '@legendapp/state';
import * as v from 'valibot';

import { isoInstantSchema } from '~/domain/isoInstant';
import type { Favourite } from '~/domain/types';

import { createPersistedList, type UserPersistence } from './userPersistence';

const favouriteSchema = v.object({ channelId: v.string(), addedAt: isoInstantSchema });

export function createFavouritesStore(persistence: UserPersistence): Observable<Favourite[]> {
  return createPersistedList(persistence, 'favourites', favouriteSchema);
}
