import { memoizeByReference } from './collections';
import {
  concatSchedules,
  findCurrentProgramme,
  findNextProgramme,
  type ProgrammePhase,
  type Schedule,
} from './schedule';
import { DAY_MS, getDateStart, isOverlapping } from './time';
import type { Channel, Instant, Programme, TimeRange, WibDate } from './types';

/** One cached date that has programmes. The object is replaced when its programmes change. */
export type GuideDay = {
  date: WibDate;
  /** 00:00 WIB on the date. */
  start: Instant;
  /** The latest end of a programme listed under the date. It can be after midnight. */
  lastEnd: Instant;
  /** Returns the schedules by channel id. The first call parses the stored date. */
  getSchedules(): ReadonlyMap<string, Schedule>;
};

/** An immutable view of the cache. */
export type Guide = {
  /** By id, in alphabetical order. */
  channels: ReadonlyMap<string, Channel>;
  /** In date order. */
  days: readonly GuideDay[];
};

const EMPTY_SCHEDULE: Schedule = [];

function getDaySchedule(day: GuideDay, channelId: string): Schedule {
  return day.getSchedules().get(channelId) ?? EMPTY_SCHEDULE;
}

/** A programme across midnight counts once: the date on which it starts has the valid record. */
function mergeDays(days: readonly GuideDay[], channelId: string): Schedule {
  let merged = EMPTY_SCHEDULE;
  /** The part of `merged` that can still be running when the next date starts. */
  let candidates = EMPTY_SCHEDULE;
  for (const day of days) {
    const overruns = candidates.filter((programme) => programme.end > day.start);
    let schedule = getDaySchedule(day, channelId);
    if (overruns.length > 0) {
      const overrunIds = overruns.map(({ id }) => id);
      schedule = schedule.filter(({ id, start }) => start >= day.start && !overrunIds.includes(id));
    }
    merged = concatSchedules(merged, schedule);
    candidates = overruns.concat(schedule);
  }
  return merged;
}

/** Returns the channel's programmes that overlap `range`, parsing only the dates that it needs. */
export function getChannelSchedule(guide: Guide, channelId: string, range: TimeRange): Schedule {
  const firstDateStart = getDateStart(range.start);
  const days = guide.days.filter((day) => day.start < range.end && day.lastEnd > range.start);
  const daysInRange = days.filter((day) => day.start >= firstDateStart);

  // Some feeds do not repeat a programme under the dates that it runs into.
  const ownSchedule = mergeDays(daysInRange, channelId);
  const isRangeStartCovered = findCurrentProgramme(ownSchedule, range.start) !== undefined;
  const schedule = isRangeStartCovered ? ownSchedule : mergeDays(days, channelId);

  const overlapping = schedule.filter((programme) => isOverlapping(programme, range));
  // The cached array is returned where possible, because its identity lets a row skip a render.
  return overlapping.length === schedule.length ? schedule : overlapping;
}

/** Returns the channel's programmes on the WIB date that contains `instant`. */
export function getDateSchedule(guide: Guide, channelId: string, instant: Instant): Schedule {
  const day = findDay(guide, instant);
  return day ? getDaySchedule(day, channelId) : EMPTY_SCHEDULE;
}

export function findDay(guide: Guide, instant: Instant): GuideDay | undefined {
  const dateStart = getDateStart(instant);
  return guide.days.find((day) => day.start === dateStart);
}

/** True when the date on which `programme` starts is cached and does not list it. */
export function isAbsentFromStartDate(guide: Guide, { id, channelId, start }: Programme): boolean {
  const day = findDay(guide, start);
  if (!day) return false;
  return !getDaySchedule(day, channelId).some((other) => other.id === id && other.start === start);
}

export function findCurrentInGuide(
  guide: Guide,
  channelId: string,
  now: Instant
): Programme | undefined {
  const schedule = getChannelSchedule(guide, channelId, { start: now, end: now + 1 });
  return findCurrentProgramme(schedule, now);
}

/** Reads tomorrow only after the channel's last programme of today has started. */
export function findUpcomingProgramme(
  guide: Guide,
  channelId: string,
  now: Instant
): Programme | undefined {
  const todaySchedule = getDateSchedule(guide, channelId, now);
  if (todaySchedule.length === 0) return undefined;
  return (
    findNextProgramme(todaySchedule, now) ??
    findNextProgramme(getDateSchedule(guide, channelId, now + DAY_MS), now)
  );
}

/** A programme counts as ended while a later one of its channel overlaps it. */
export function getPhase(guide: Guide, programme: Programme, now: Instant): ProgrammePhase {
  if (now < programme.start) return 'upcoming';
  if (now >= programme.end) return 'ended';
  const currentProgramme = findCurrentInGuide(guide, programme.channelId, now) ?? programme;
  return currentProgramme.id === programme.id ? 'current' : 'ended';
}

/** Returns each cached programme of a known channel once, by channel. It parses every date. */
export const listAllProgrammes = memoizeByReference((guide: Guide): readonly Programme[] => {
  const schedules = [...guide.channels.keys()].map((channelId) => mergeDays(guide.days, channelId));
  return EMPTY_SCHEDULE.concat(...schedules);
});

/** Searches the date of `expectedStart` first, so that the other dates stay unparsed. */
export function findProgramme(
  guide: Guide,
  programmeId: string,
  expectedStart: Instant
): Programme | undefined {
  const expectedDay = findDay(guide, expectedStart);
  const otherDays = guide.days.filter((day) => day !== expectedDay);
  for (const day of expectedDay ? [expectedDay, ...otherDays] : otherDays) {
    const programme = indexProgrammesById(day).get(programmeId);
    if (programme) return programme;
  }
  return undefined;
}

const indexProgrammesById = memoizeByReference((day: GuideDay) => {
  const programmesById = new Map<string, Programme>();
  for (const schedule of day.getSchedules().values()) {
    for (const programme of schedule) programmesById.set(programme.id, programme);
  }
  return programmesById;
});
