import { createFollow, getFollowId } from '~/domain/follows';
import type { Follow, FollowTarget } from '~/domain/types';

import type { ActionContext } from './actionContext';
import type { NotificationActions } from './actions.notifications';
import type { ReminderSync } from './reminderSync';

export type FollowActions = {
  addFollow(target: FollowTarget): Promise<'added' | 'denied'>;
  /** Inserts `follow`, or replaces the follow that has its id. */
  saveFollow(follow: Follow): Promise<void>;
  removeFollow(followId: string): Promise<void>;
};

export function createFollowActions(
  { stores: { follows$, guideStore } }: ActionContext,
  { reconcileAll }: ReminderSync,
  { ensureNotificationPermission }: NotificationActions
): FollowActions {
  const hasFollow = (followId: string): boolean =>
    follows$.peek().some(({ id }) => id === followId);

  function saveFollow(follow: Follow): Promise<void> {
    follows$.set((follows) =>
      hasFollow(follow.id)
        ? follows.map((existing) => (existing.id === follow.id ? follow : existing))
        : [...follows, follow]
    );
    return reconcileAll();
  }

  return {
    async addFollow(target) {
      if (!(await ensureNotificationPermission())) return 'denied';
      if (!hasFollow(getFollowId(target))) {
        await saveFollow(createFollow(guideStore.getGuide(), target, Date.now()));
      }
      return 'added';
    },
    saveFollow,
    removeFollow(followId) {
      follows$.set((follows) => follows.filter(({ id }) => id !== followId));
      return reconcileAll();
    },
  };
}
