import type { App } from '~/data/createApp';
import type { Follow, FollowTarget } from '~/domain/types';

import { openFollows, openSheet } from '../common/navigation';
import { showToast } from '../common/toast';

export async function addFollowWithFeedback(
  { actions, localization }: App,
  target: FollowTarget
): Promise<void> {
  const { t } = localization.i18n;
  const result = await actions.addFollow(target);
  if (result === 'denied') return openSheet('notification-permission');
  if (result === 'added' && actions.claimExactAlarmNotice()) return openSheet('exact-alarm');
  const key = result === 'noAiring' ? (`addedWithoutAiring.${target.kind}` as const) : result;
  showToast(t(`follow.${key}`, { text: target.text }), {
    text: t('follow.manage'),
    onPress: openFollows,
  });
}

export async function removeFollowWithUndo(
  { actions, localization }: App,
  follow: Follow
): Promise<void> {
  const { t } = localization.i18n;
  const firedReminders = await actions.removeFollow(follow.id);
  showToast(t('follow.removed', { text: follow.text }), {
    text: t('common.undo'),
    onPress: () => void actions.restoreFollow(follow, firedReminders),
  });
}
