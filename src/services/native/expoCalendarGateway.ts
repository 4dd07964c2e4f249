import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { DAY_MS } from '~/domain/time';
import type { TimeRange } from '~/domain/types';
import { PALETTES } from '~/theme/colors';

import type { CalendarGateway } from '../calendarGateway';

const LOCAL_CALENDAR_NAME = 'Jam Tayang';

/** An event that the viewer moved further than this counts as deleted. */
const SEARCH_MARGIN_MS = 31 * DAY_MS;

async function listWritableCalendars(): Promise<Calendar.ExpoCalendar[]> {
  const calendars = await Calendar.getCalendars(Calendar.EntityTypes.EVENT);
  return calendars.filter((calendar) => calendar.allowsModifications);
}

function createLocalCalendar(): Promise<Calendar.ExpoCalendar> {
  return Calendar.createCalendar({
    title: LOCAL_CALENDAR_NAME,
    name: LOCAL_CALENDAR_NAME,
    color: PALETTES.light.primary,
    source: { isLocalAccount: true, name: LOCAL_CALENDAR_NAME, type: Calendar.SourceType.LOCAL },
    ownerAccount: LOCAL_CALENDAR_NAME,
    accessLevel: Calendar.CalendarAccessLevel.OWNER,
  });
}

/** Android has no default calendar, and a phone without an account may have no calendar at all. */
async function selectCalendar(): Promise<Calendar.ExpoCalendar> {
  if (Platform.OS === 'ios') return Calendar.getDefaultCalendarSync();

  const calendars = (await listWritableCalendars()).filter((calendar) => calendar.isVisible);
  return calendars.find((calendar) => calendar.isPrimary) ?? calendars[0] ?? createLocalCalendar();
}

/**
 * `ExpoCalendarEvent.get` is not used: on iOS it expects an `eventIdentifier`, while `event.id` is a
 * `calendarItemIdentifier`. The module-level `listEvents` returns events whose `update` rejects a Date.
 */
async function findEvent(
  eventId: string,
  range: TimeRange
): Promise<Calendar.ExpoCalendarEvent | undefined> {
  const calendars = await listWritableCalendars();
  const eventLists = await Promise.all(
    calendars.map((calendar) => calendar.listEvents(new Date(range.start), new Date(range.end)))
  );
  return eventLists.flat().find((event) => event.id === eventId);
}

function addSearchMargin({ start, end }: TimeRange): TimeRange {
  return { start: start - SEARCH_MARGIN_MS, end: end + SEARCH_MARGIN_MS };
}

function toEventDates({ start, end }: TimeRange): { startDate: Date; endDate: Date } {
  return { startDate: new Date(start), endDate: new Date(end) };
}

export function createExpoCalendarGateway(): CalendarGateway {
  return {
    getPermissionStatus: async () => (await Calendar.getCalendarPermissions()).status,
    requestPermission: async () => (await Calendar.requestCalendarPermissions()).status,

    async createEvent(event) {
      const calendar = await selectCalendar();
      const createdEvent = await calendar.createEvent({
        title: event.title,
        location: event.location,
        ...(event.notes !== null && { notes: event.notes }),
        ...toEventDates(event),
      });
      return createdEvent.id;
    },

    async findEventRange(eventId, expectedRange) {
      const event =
        (await findEvent(eventId, expectedRange)) ??
        (await findEvent(eventId, addSearchMargin(expectedRange)));
      if (!event) return null;
      return { start: new Date(event.startDate).getTime(), end: new Date(event.endDate).getTime() };
    },

    async moveEvent(eventId, currentRange, nextRange) {
      const event = await findEvent(eventId, currentRange);
      if (!event) throw new Error(`No calendar event with eventId "${eventId}" is in currentRange`);
      await event.update(toEventDates(nextRange));
    },
  };
}
