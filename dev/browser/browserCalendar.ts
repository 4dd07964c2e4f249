import type { TimeRange } from '~/domain/types';
import type { CalendarGateway } from '~/services/calendarGateway';

import { showSystemBanner } from './systemBanner';

/** Keeps the range of each event in localStorage, under the event id. */
export function createBrowserCalendar(): CalendarGateway {
  function writeRange(eventId: string, { start, end }: TimeRange): void {
    localStorage.setItem(eventId, JSON.stringify({ start, end }));
  }

  return {
    getPermissionStatus: async () => 'granted',
    requestPermission: async () => 'granted',
    async createEvent(event) {
      const eventId = `calendar-event:${event.location}:${event.start}:${Date.now()}`;
      writeRange(eventId, event);
      const start = new Date(event.start).toLocaleString();
      showSystemBanner('Calendar event', `${event.title}\n${event.location}, ${start}`);
      return eventId;
    },
    findEventRange: async (eventId) => JSON.parse(localStorage.getItem(eventId) ?? 'null'),
    moveEvent: async (eventId, _currentRange, nextRange) => writeRange(eventId, nextRange),
  };
}
