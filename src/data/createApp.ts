import type { Unsubscribe } from '~/services/common';
import type { Services } from '~/services/services';
import { createStores } from '~/store/stores';

import type { ActionContext } from './actionContext';
import { type CalendarActions, createCalendarActions } from './actions.calendar';
import { createFavouriteActions, type FavouriteActions } from './actions.favourites';
import { createFollowActions, type FollowActions } from './actions.follows';
import { createGuideActions, type GuideActions } from './actions.guide';
import { createNotificationActions, type NotificationActions } from './actions.notifications';
import { createReminderActions, type ReminderActions } from './actions.reminders';
import { createSettingsActions, type SettingsActions } from './actions.settings';
import { createShareActions, type ShareActions } from './actions.share';
import { createLifecycle } from './lifecycle';
import { createLocalization } from './localization';
import { createReminderSync } from './reminderSync';

type Actions = CalendarActions &
  FavouriteActions &
  FollowActions &
  GuideActions &
  NotificationActions &
  ReminderActions &
  SettingsActions &
  ShareActions;

export type App = ActionContext & { actions: Actions; startApp(): Unsubscribe };

/** Builds the stores and actions from `services`. It needs no React tree. */
export function createApp(services: Services): App {
  const stores = createStores(services);
  const context = { services, stores, localization: createLocalization(stores) };

  const reminderSync = createReminderSync(context);
  const notificationActions = createNotificationActions(context);
  const calendarActions = createCalendarActions(context);
  const actions: Actions = {
    ...notificationActions,
    ...calendarActions,
    ...createFavouriteActions(context),
    ...createShareActions(context),
    ...createSettingsActions(context, reminderSync),
    ...createReminderActions(context, reminderSync, notificationActions),
    ...createFollowActions(context, reminderSync, notificationActions),
    ...createGuideActions(context, async () => {
      await Promise.all([reminderSync.reconcileAll(), calendarActions.syncCalendarLinks()]);
    }),
  };
  const { startApp, refreshInBackground } = createLifecycle(context, reminderSync, actions);

  // The system can start the process for either of these and mount no screen.
  services.reminderScheduler.subscribe(actions.handleNotificationEvent);
  services.backgroundRefresh.defineTask(refreshInBackground);

  return { ...context, actions, startApp };
}
