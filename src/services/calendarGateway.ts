import type { TimeRange } from '~/domain/types';

import type { PermissionStatus } from './common';

export type CalendarEvent = TimeRange & { title: string; location: string; notes: string | null };

export interface CalendarGateway {
  getPermissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Writes `event` to a writable calendar and resolves to the event id. */
  createEvent(event: CalendarEvent): Promise<string>;
  /**
   * Resolves to the event's present times, or null when it was deleted.
   * `expectedRange` is the range at which the app last knew the programme.
   */
  findEventRange(eventId: string, expectedRange: TimeRange): Promise<TimeRange | null>;
  moveEvent(eventId: string, currentRange: TimeRange, nextRange: TimeRange): Promise<void>;
}
