import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '~/data/appContext';
import { useFollows } from '~/data/query.follows';
import { useSystemValue } from '~/data/query.settings';

import { ButtonRow, SettingsSection } from './SettingsRows';
import { useSettingChoice } from './useSettingChoice';
import { openFollows, openSheet } from '../common/navigation';
import { showToast } from '../common/toast';

export function ReminderSettings(): ReactElement {
  const { t } = useTranslation();
  const { actions } = useApp();
  const leadTime = useSettingChoice('leadMinutes');
  const permission = useSystemValue('notificationPermission');
  const restrictions = useSystemValue('deliveryRestrictions');
  const followCount = useFollows().length;

  async function sendTestNotification(): Promise<void> {
    const result = await actions.sendTestNotification();
    if (result === 'denied') openSheet('notification-permission');
    else showToast(t(`notification.test.${result}`));
  }

  return (
    <SettingsSection title={t('settings.groups.reminders')}>
      <ButtonRow
        icon="alarm-outline"
        title={leadTime.title}
        value={leadTime.selectedLabel}
        onPress={() => openSheet('lead-time')}
      />
      <ButtonRow
        icon="heart-outline"
        title={t('follow.title')}
        value={String(followCount)}
        onPress={openFollows}
      />
      <ButtonRow
        icon="notifications-outline"
        title={t('settings.permission')}
        value={permission ? t(`settings.permissionStatus.${permission}`) : undefined}
        onPress={() => void actions.openSystemSettings('notifications')}
      />
      {restrictions && (
        <ButtonRow
          icon="stopwatch-outline"
          title={t('settings.exactAlarms')}
          subtitle={restrictions.isExactAlarmDenied ? t('settings.mayBeLate') : undefined}
          value={t(
            `settings.permissionStatus.${restrictions.isExactAlarmDenied ? 'denied' : 'granted'}`
          )}
          onPress={() => void actions.openSystemSettings('exactAlarms')}
        />
      )}
      {restrictions && (
        <ButtonRow
          icon="battery-half-outline"
          title={t('settings.battery')}
          subtitle={restrictions.isBatteryRestricted ? t('settings.mayBeLate') : undefined}
          value={t(
            restrictions.isBatteryRestricted
              ? 'settings.batteryRestricted'
              : 'settings.batteryUnrestricted'
          )}
          onPress={() => void actions.openSystemSettings('battery')}
        />
      )}
      <ButtonRow
        icon="paper-plane-outline"
        title={t('settings.sendTest')}
        hasChevron={false}
        onPress={() => void sendTestNotification()}
      />
    </SettingsSection>
  );
}
