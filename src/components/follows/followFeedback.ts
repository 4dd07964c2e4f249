import type { App } from '~/data/createApp';
import type { Follow, FollowTarget } from '~/domain/types';

import { openFollows, openSheet } from '../common/navigation';
import { showToast } from '../common/toast';

export async function addFollowWithFeedback(
  { actions, localization }: App,
  target: FollowTarget
): Promise<void> {
  const { t } = localization.i18n;
  if ((await actions.addFollow(target)) === 'denied') return openSheet('notification-permission');
  if (actions.claimExactAlarmNotice()) return openSheet('exact-alarm');
  showToast(t('follow.added', { text: target.text }), {
    text: t('follow.manage'),
    onPress: openFollows,
  });
}

export async function removeFollowWithUndo(
  { actions, localization }: App,
  follow: Follow
): Promise<void> {
  const { t } = localization.i18n;
  await actions.removeFollow(follow.id);
  showToast(t('follow.removed', { text: follow.text }), {
    text: t('common.undo'),
    onPress: () => void actions.saveFollow(follow),
  });
}
