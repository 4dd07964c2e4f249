import { PermissionDenied } from '~/services/reminderScheduler';

import { createFakePermission } from './fakePermission';

export function createFakeReminderScheduler() {
  let listener = null;
  const emitEvent = (type, { id, programmeId }) =>
    listener?.({ type, notificationId: id, programmeId });

  const scheduler = {
    ...createFakePermission(),
    /** Requests that wait for their `fireAt`, by id. */
    pending: new Map(),
    /** Every request that has been displayed, in order. */
    delivered: [],
    restrictions: null,
    launchEvent: null,
    scheduleNotification: jest.fn(async (request) => {
      if (scheduler.permission.status !== 'granted') throw new PermissionDenied();
      scheduler.pending.set(request.id, request);
      if (request.fireAt <= Date.now()) scheduler.fireNotification(request);
    }),
    cancelNotification: jest.fn(async (id) => void scheduler.pending.delete(id)),
    listPendingNotificationIds: jest.fn(async () => [...scheduler.pending.keys()]),
    getDeliveryRestrictions: jest.fn(
      async () => scheduler.restrictions && { ...scheduler.restrictions }
    ),
    openSystemSettings: jest.fn(async () => undefined),
    getLaunchEvent: async () => scheduler.launchEvent,
    subscribe(nextListener) {
      listener = nextListener;
      return scheduler.removeListener;
    },
    removeListener() {
      listener = null;
    },
    fireNotification(request) {
      scheduler.pending.delete(request.id);
      scheduler.delivered.push(request);
      emitEvent('delivered', request);
    },
    fireDueNotifications() {
      const dueRequests = [...scheduler.pending.values()].filter(
        ({ fireAt }) => fireAt <= Date.now()
      );
      dueRequests.forEach(scheduler.fireNotification);
    },
    pressNotification: (request) => emitEvent('pressed', request),
  };
  return scheduler;
}
