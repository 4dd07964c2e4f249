import { getFollowId, listFollowAirings } from '~/domain/follows';
import type { Follow, FollowTarget, Programme } from '~/domain/types';

import { useStoreValue } from './appContext';
import { useClockValue } from './query.clock';

export function useFollows(): Follow[] {
  return useStoreValue(({ follows$ }) => follows$.get());
}

export function useFollow(target: FollowTarget): Follow | undefined {
  const followId = getFollowId(target);
  return useFollows().find((follow) => follow.id === followId);
}

export function useNextAiring(follow: Follow): Programme | undefined {
  return useClockValue(
    (now, { guideStore, reminders$ }) =>
      listFollowAirings(guideStore.getGuide(), follow, reminders$.get(), now)[0]
  );
}
