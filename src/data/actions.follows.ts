import { createFollow, listFollowAirings } from '~/domain/follows';
import { replaceReminder } from '~/domain/reminders';
import type { Follow, FollowTarget, Reminder } from '~/domain/types';

import type { ActionContext } from './actionContext';
import type { NotificationActions } from './actions.notifications';
import type { ReminderSync } from './reminderSync';

/** With `noAiring` and `limitReached` the follow is stored, but has no reminder for a next airing. */
type AddFollowResult = 'added' | 'noAiring' | 'limitReached' | 'denied';

export type FollowActions = {
  addFollow(target: FollowTarget): Promise<AddFollowResult>;
  /** Inserts `follow`, or replaces the follow that has its id. */
  saveFollow(follow: Follow): Promise<void>;
  /** Resolves to the follow's fired reminders, for `restoreFollow`. */
  removeFollow(followId: string): Promise<Reminder[]>;
  /** Restores `firedReminders` too, so that they do not notify again. */
  restoreFollow(follow: Follow, firedReminders: readonly Reminder[]): Promise<void>;
};

export function createFollowActions(
  { stores: { follows$, reminders$, guideStore } }: ActionContext,
  { reconcileAll, runTransaction }: ReminderSync,
  { ensureNotificationPermission }: NotificationActions
): FollowActions {
  const hasFollow = (followId: string): boolean =>
    follows$.peek().some(({ id }) => id === followId);

  function storeFollow(follow: Follow): void {
    follows$.set((follows) =>
      hasFollow(follow.id)
        ? follows.map((existing) => (existing.id === follow.id ? follow : existing))
        : [...follows, follow]
    );
  }

  function getAddResult(follow: Follow): AddFollowResult {
    const reminders = reminders$.peek();
    const [airing] = listFollowAirings(guideStore.getGuide(), follow, reminders, Date.now());
    if (!airing) return 'noAiring';
    return reminders.some(({ programmeId }) => programmeId === airing.id)
      ? 'added'
      : 'limitReached';
  }

  return {
    async addFollow(target) {
      if (!(await ensureNotificationPermission())) return 'denied';
      const follow = createFollow(guideStore.getGuide(), target, Date.now());
      if (!hasFollow(follow.id)) storeFollow(follow);
      await reconcileAll();
      return getAddResult(follow);
    },
    saveFollow(follow) {
      storeFollow(follow);
      return reconcileAll();
    },
    removeFollow: (followId) =>
      runTransaction(async ({ reminders, commitReminders }) => {
        follows$.set((follows) => follows.filter(({ id }) => id !== followId));
        await commitReminders(reminders);
        return reminders.filter(
          (reminder) => reminder.followId === followId && reminder.state === 'fired'
        );
      }),
    restoreFollow: (follow, firedReminders) =>
      runTransaction(async ({ reminders, commitReminders }) => {
        if (hasFollow(follow.id)) return;
        storeFollow(follow);
        await commitReminders(firedReminders.reduce(replaceReminder, reminders));
      }),
  };
}
