import type { Observable } from '@legendapp/state';
import * as v from 'valibot';

import { isoInstantSchema } from '~/domain/isoInstant';
import type { CalendarLink } from '~/domain/types';

import { snapshotSchema } from './snapshotSchema';
import { createPersistedList, type UserPersistence } from './userPersistence';

const calendarLinkSchema = v.object({
  ...snapshotSchema.entries,
  calendarEventId: v.string(),
  addedAt: isoInstantSchema,
});

export function createCalendarStore(persistence: UserPersistence): Observable<CalendarLink[]> {
  return createPersistedList<CalendarLink>(persistence, 'calendarLinks', calendarLinkSchema);
}
