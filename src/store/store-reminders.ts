import type { Observable } from '@legendapp/state';
import * as v from 'valibot';

import { isoInstantSchema } from '~/domain/isoInstant';
import { type Reminder, REMINDER_STATES } from '~/domain/types';

import { snapshotSchema } from './snapshotSchema';
import { createPersistedList, type UserPersistence } from './userPersistence';

const reminderSchema = v.object({
  id: v.string(),
  ...snapshotSchema.entries,
  channelNameSnapshot: v.string(),
  fireAt: isoInstantSchema,
  notificationId: v.string(),
  state: v.picklist(REMINDER_STATES),
  createdAt: isoInstantSchema,
  followId: v.nullable(v.string()),
  isScheduleChanged: v.boolean(),
  wasMarkedLive: v.boolean(),
  needsScheduling: v.boolean(),
});

export function createRemindersStore(persistence: UserPersistence): Observable<Reminder[]> {
  return createPersistedList<Reminder>(persistence, 'reminders', reminderSchema);
}
