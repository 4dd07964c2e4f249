import * as Calendar from 'expo-calendar';
import { Platform } from 'react-native';

import { DAY_MS, HOUR_MS } from '~/domain/time';
import { PALETTES } from '~/theme/colors';

import { createExpoCalendarGateway } from './expoCalendarGateway';

jest.mock('expo-calendar', () => ({
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local' },
  createCalendar: jest.fn(),
  getCalendarPermissions: jest.fn(),
  getCalendars: jest.fn(),
  getDefaultCalendarSync: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));

const START_DATE = new Date('2025-03-01T12:00:00Z');
const END_DATE = new Date('2025-03-01T14:00:00Z');
const RANGE = { start: START_DATE.getTime(), end: END_DATE.getTime() };
const EVENT = { ...RANGE, title: '<b>Liga 1</b> 100%', location: 'Indosiar', notes: 'Pekan 25' };

const gateway = createExpoCalendarGateway();

function shiftRange(offsetMs) {
  return { start: RANGE.start + offsetMs, end: RANGE.end + offsetMs };
}

function buildEvent(id, { start, end }) {
  return {
    id,
    startDate: new Date(start).toISOString(),
    endDate: new Date(end).toISOString(),
    update: jest.fn(),
  };
}

function buildCalendar({ id = 'default', events = [], ...properties } = {}) {
  return {
    allowsModifications: true,
    ...Platform.select({ android: { isVisible: true, isPrimary: false } }),
    createEvent: jest.fn(async () => ({ id: `event-in-${id}` })),
    listEvents: jest.fn(async (startDate, endDate) =>
      events.filter(
        (event) => new Date(event.startDate) < endDate && new Date(event.endDate) > startDate
      )
    ),
    ...properties,
  };
}

function mockCalendars(...calendars) {
  Calendar.getCalendars.mockResolvedValue(calendars);
  if (Platform.OS === 'ios') Calendar.getDefaultCalendarSync.mockReturnValue(calendars.at(-1));
}

afterEach(() => {
  jest.resetAllMocks();
});

test.each([
  ['getPermissionStatus', Calendar.getCalendarPermissions],
  ['requestPermission', Calendar.requestCalendarPermissions],
])('%s returns the status of full access', async (methodName, libraryFunction) => {
  libraryFunction.mockResolvedValue({ status: 'denied' });

  expect(await gateway[methodName]()).toBe('denied');
  expect(libraryFunction.mock.calls).toEqual([[]]);
});

test('createEvent passes Date objects and unescaped text, and returns the event id', async () => {
  const calendar = buildCalendar();
  mockCalendars(calendar);

  expect(await gateway.createEvent(EVENT)).toBe('event-in-default');
  expect(calendar.createEvent.mock.calls).toEqual([
    [
      {
        title: '<b>Liga 1</b> 100%',
        location: 'Indosiar',
        notes: 'Pekan 25',
        startDate: START_DATE,
        endDate: END_DATE,
      },
    ],
  ]);
});

test('createEvent omits null notes', async () => {
  const calendar = buildCalendar();
  mockCalendars(calendar);
  await gateway.createEvent({ ...EVENT, notes: null });

  expect(calendar.createEvent.mock.lastCall[0]).not.toHaveProperty('notes');
});

test('findEventRange reads only expectedRange when the event is there', async () => {
  const calendar = buildCalendar({ events: [buildEvent('e1', RANGE)] });
  mockCalendars(buildCalendar(), calendar);

  expect(await gateway.findEventRange('e1', RANGE)).toEqual(RANGE);
  expect(Calendar.getCalendars.mock.calls).toEqual([['event']]);
  expect(calendar.listEvents.mock.calls).toEqual([[START_DATE, END_DATE]]);
});

test.each([-31, 1, 31])('findEventRange finds an event moved by %i days', async (dayCount) => {
  const movedRange = shiftRange(dayCount * DAY_MS);
  mockCalendars(buildCalendar({ events: [buildEvent('e1', movedRange)] }));

  expect(await gateway.findEventRange('e1', RANGE)).toEqual(movedRange);
});

test('findEventRange returns null for a deleted event', async () => {
  mockCalendars(buildCalendar({ events: [buildEvent('e2', RANGE)] }));

  expect(await gateway.findEventRange('e1', RANGE)).toBeNull();
});

test('moveEvent updates only the dates', async () => {
  const event = buildEvent('e1', RANGE);
  mockCalendars(buildCalendar({ events: [buildEvent('e2', RANGE), event] }));
  await gateway.moveEvent('e1', RANGE, shiftRange(HOUR_MS));

  expect(event.update.mock.calls).toEqual([
    [{ startDate: new Date('2025-03-01T13:00:00Z'), endDate: new Date('2025-03-01T15:00:00Z') }],
  ]);
});

test('moveEvent rejects for a deleted event', async () => {
  mockCalendars(buildCalendar());

  await expect(gateway.moveEvent('e1', RANGE, shiftRange(HOUR_MS))).rejects.toThrow('eventId "e1"');
});

if (Platform.OS === 'android') {
  test('createEvent prefers the primary calendar', async () => {
    mockCalendars(buildCalendar({ id: 'work' }), buildCalendar({ id: 'primary', isPrimary: true }));

    expect(await gateway.createEvent(EVENT)).toBe('event-in-primary');
  });

  test('createEvent skips hidden and read-only calendars', async () => {
    mockCalendars(
      buildCalendar({ id: 'hidden', isPrimary: true, isVisible: false }),
      buildCalendar({ id: 'holidays', allowsModifications: false }),
      buildCalendar({ id: 'work' })
    );

    expect(await gateway.createEvent(EVENT)).toBe('event-in-work');
  });

  test('createEvent creates a local calendar when there is none', async () => {
    mockCalendars();
    Calendar.createCalendar.mockResolvedValue(buildCalendar({ id: 'local' }));

    expect(await gateway.createEvent(EVENT)).toBe('event-in-local');
    expect(Calendar.createCalendar).toHaveBeenCalledWith({
      title: 'Jam Tayang',
      name: 'Jam Tayang',
      color: PALETTES.light.primary,
      source: { isLocalAccount: true, name: 'Jam Tayang', type: 'local' },
      ownerAccount: 'Jam Tayang',
      accessLevel: 'owner',
    });
  });
} else {
  test('createEvent writes to the default calendar', async () => {
    mockCalendars(buildCalendar({ id: 'work' }), buildCalendar({ id: 'default' }));

    expect(await gateway.createEvent(EVENT)).toBe('event-in-default');
  });
}
