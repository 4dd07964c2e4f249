import type { Guide } from './guide';
import { listMatchingProgrammes } from './search';
import { compactText } from './text';
import {
  createSearchableText,
  createTitleMatcher,
  createWholeWordMatcher,
  type TextMatcher,
} from './textMatch';
import type { Follow, FollowTarget, Instant, Programme, Reminder } from './types';

/** Equal targets have equal ids, so a target cannot be followed twice. */
export function getFollowId(target: FollowTarget): string {
  const scope = target.kind === 'title' ? `title:${target.channelId}` : 'query';
  return `${scope}:${compactText(target.text)}`;
}

function createTargetMatcher({ kind, text }: FollowTarget): TextMatcher {
  return kind === 'title' ? createTitleMatcher(text) : createWholeWordMatcher(text);
}

/** A replay never matches, and a title matches only on its own channel. */
function isEligible(target: FollowTarget, programme: Programme): boolean {
  return (
    programme.mark !== 'replay' &&
    (target.kind === 'query' || programme.channelId === target.channelId)
  );
}

export function isFollowMatch(target: FollowTarget, programme: Programme): boolean {
  const text = createSearchableText(programme.title, programme.episodeTitle);
  return isEligible(target, programme) && createTargetMatcher(target)(text);
}

/** Returns the current and upcoming matches of `target`. */
function listTargetMatches(guide: Guide, target: FollowTarget, now: Instant): Programme[] {
  return listMatchingProgrammes(guide, createTargetMatcher(target), now).filter((programme) =>
    isEligible(target, programme)
  );
}

export function createFollow(guide: Guide, target: FollowTarget, now: Instant): Follow {
  const liveOnly = listTargetMatches(guide, target, now).some(({ mark }) => mark === 'live');
  return { ...target, id: getFollowId(target), liveOnly, createdAt: now };
}

/** Returns the airings of `follow` that have not started, in start order. */
export function listFollowAirings(
  guide: Guide,
  follow: Follow,
  reminders: readonly Reminder[],
  now: Instant
): Programme[] {
  const isLive = ({ id, mark }: Programme): boolean =>
    mark === 'live' ||
    reminders.some((reminder) => reminder.programmeId === id && reminder.wasMarkedLive);
  return listTargetMatches(guide, follow, now).filter(
    (programme) => programme.start > now && (!follow.liveOnly || isLive(programme))
  );
}
