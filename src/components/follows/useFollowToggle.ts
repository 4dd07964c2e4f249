import { useApp } from '~/data/appContext';
import { useFollow } from '~/data/query.follows';
import type { Follow, FollowTarget } from '~/domain/types';

import { addFollowWithFeedback, removeFollowWithUndo } from './followFeedback';

type FollowToggle = { follow: Follow | undefined; toggleFollow(): void };

export function useFollowToggle(target: FollowTarget): FollowToggle {
  const app = useApp();
  const follow = useFollow(target);
  return {
    follow,
    toggleFollow() {
      app.services.device.playHaptic();
      void (follow ? removeFollowWithUndo(app, follow) : addFollowWithFeedback(app, target));
    },
  };
}
