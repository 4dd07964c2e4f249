import { createFakePermission } from './fakePermission';

export function createFakeCalendarGateway() {
  const events = new Map();
  let createdCount = 0;
  return {
    ...createFakePermission(),
    events,
    createEvent: jest.fn(async (event) => {
      createdCount += 1;
      events.set(`event-${createdCount}`, event);
      return `event-${createdCount}`;
    }),
    findEventRange: jest.fn(async (eventId) => {
      const event = events.get(eventId);
      return event ? { start: event.start, end: event.end } : null;
    }),
    moveEvent: jest.fn(async (eventId, _currentRange, nextRange) => {
      events.set(eventId, { ...events.get(eventId), ...nextRange });
    }),
  };
}
