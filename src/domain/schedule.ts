import { groupBy, removeDuplicateIds } from './collections';
import type { Instant, Programme, TimeRange } from './types';

/** The programmes of one channel, in start order. Neighbours may overlap. */
export type Schedule = readonly Programme[];

export type ProgrammePhase = 'upcoming' | 'current' | 'ended';

/** Of two programmes with one start, the longer comes last and is therefore the current one. */
export function compareByStart(first: TimeRange, second: TimeRange): number {
  return first.start - second.start || first.end - second.end;
}

/** Groups `programmes` by channel id and sorts each group. */
export function groupIntoSchedules(programmes: readonly Programme[]): Map<string, Schedule> {
  const schedules = groupBy(removeDuplicateIds(programmes), (programme) => programme.channelId);
  schedules.forEach((schedule) => schedule.sort(compareByStart));
  return schedules;
}

/** Sorts only when the two schedules interleave. Returns `second` itself when `first` is empty. */
export function concatSchedules(first: Schedule, second: Schedule): Schedule {
  const lastProgramme = first.at(-1);
  if (!lastProgramme) return second;
  const programmes = first.concat(second);
  const isSorted = !second[0] || compareByStart(lastProgramme, second[0]) <= 0;
  return isSorted ? programmes : programmes.sort(compareByStart);
}

/** When several programmes contain `now`, the one that started last is current. */
export function findCurrentProgramme(schedule: Schedule, now: Instant): Programme | undefined {
  return schedule.findLast((programme) => programme.start <= now && now < programme.end);
}

export function findNextProgramme(schedule: Schedule, now: Instant): Programme | undefined {
  return schedule.find((programme) => programme.start > now);
}

export function getProgress({ start, end }: TimeRange, now: Instant): number {
  return Math.min(1, Math.max(0, (now - start) / (end - start)));
}
