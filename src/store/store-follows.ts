import type { Observable } from '@legendapp/state';
import * as v from 'valibot';

import { isoInstantSchema } from '~/domain/isoInstant';
import type { Follow } from '~/domain/types';

import { createPersistedList, type UserPersistence } from './userPersistence';

const sharedEntries = {
  id: v.string(),
  text: v.string(),
  liveOnly: v.boolean(),
  createdAt: isoInstantSchema,
};

const followSchema = v.variant('kind', [
  v.object({ kind: v.literal('title'), channelId: v.string(), ...sharedEntries }),
  v.object({ kind: v.literal('query'), ...sharedEntries }),
]);

export function createFollowsStore(persistence: UserPersistence): Observable<Follow[]> {
  return createPersistedList<Follow>(persistence, 'follows', followSchema);
}
