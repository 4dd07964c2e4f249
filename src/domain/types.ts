/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** A calendar date in Asia/Jakarta, as `YYYY-MM-DD`. */
export type WibDate = string;

/** Includes `start` and excludes `end`. */
export type TimeRange = { start: Instant; end: Instant };

export type Channel = {
  id: string;
  name: string;
  logoUrl: string | null;
  liveUrl: string | null;
  sortName: string;
  sourceNetworkId: number | null;
};

export type BroadcastMark = 'live' | 'replay';

export type Programme = TimeRange & {
  id: string;
  channelId: string;
  /** The published title without its broadcast mark. */
  title: string;
  episodeTitle: string | null;
  description: string | null;
  iconUrl: string | null;
  category: string | null;
  mark: BroadcastMark | null;
};

/** The HTTP validators of a cached reply. */
export type FeedVersion = { etag: string | null; lastModified: string | null };

export type Favourite = { channelId: string; addedAt: Instant };

/** Identifies a programme after a refetch has changed its id or removed it. */
export type ProgrammeSnapshot = {
  programmeId: string;
  channelId: string;
  titleSnapshot: string;
  episodeTitleSnapshot: string | null;
  startSnapshot: Instant;
  endSnapshot: Instant;
  /** The starts of the channel's other airings of the title within two hours of this one. */
  neighbourStarts: Instant[];
  /** True when each of those airings has a different episode title. */
  isEpisodeTitleUnique: boolean;
};

export const REMINDER_STATES = ['scheduled', 'fired', 'cancelled', 'expired'] as const;

export type Reminder = ProgrammeSnapshot & {
  id: string;
  channelNameSnapshot: string;
  fireAt: Instant;
  notificationId: string;
  state: (typeof REMINDER_STATES)[number];
  createdAt: Instant;
  /** The follow that owns the reminder, or null when the viewer set it. */
  followId: string | null;
  isScheduleChanged: boolean;
  /** Keeps the reminder of a live-only follow when a refetch omits the mark. */
  wasMarkedLive: boolean;
  /** True while the scheduler may lack the notification. Reconciliation then schedules it. */
  needsScheduling: boolean;
};

export type CalendarLink = ProgrammeSnapshot & { calendarEventId: string; addedAt: Instant };

export type FollowTarget =
  { kind: 'title'; text: string; channelId: string } | { kind: 'query'; text: string };

export type Follow = FollowTarget & { id: string; liveOnly: boolean; createdAt: Instant };
