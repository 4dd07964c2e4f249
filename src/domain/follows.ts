import type { Guide } from './guide';
import { listMatchingProgrammes } from './search';
import { compactText } from './text';
import { createTitleMatcher, createWholeWordMatcher } from './textMatch';
import type { Follow, FollowTarget, Instant, Programme } from './types';

/** Equal targets have equal ids, so a target cannot be followed twice. */
export function getFollowId(target: FollowTarget): string {
  const scope = target.kind === 'title' ? `title:${target.channelId}` : 'query';
  return `${scope}:${compactText(target.text)}`;
}

/** Returns the current and upcoming matches of `target`. A replay never matches. */
function listTargetMatches(guide: Guide, target: FollowTarget, now: Instant): Programme[] {
  const matcher =
    target.kind === 'title' ? createTitleMatcher(target.text) : createWholeWordMatcher(target.text);
  return listMatchingProgrammes(guide, matcher, now).filter(
    (programme) =>
      programme.mark !== 'replay' &&
      (target.kind === 'query' || programme.channelId === target.channelId)
  );
}

export function createFollow(guide: Guide, target: FollowTarget, now: Instant): Follow {
  const liveOnly = listTargetMatches(guide, target, now).some(({ mark }) => mark === 'live');
  return { ...target, id: getFollowId(target), liveOnly, createdAt: now };
}

/** Returns the airings of `follow` that have not started, in start order. */
export function listFollowAirings(guide: Guide, follow: Follow, now: Instant): Programme[] {
  return listTargetMatches(guide, follow, now).filter(
    (programme) => programme.start > now && (!follow.liveOnly || programme.mark === 'live')
  );
}
