import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DataSettings } from './DataSettings';
import { DisplaySettings } from './DisplaySettings';
import { ReminderSettings } from './ReminderSettings';
import { AppText } from '../common/AppText';
import { Screen, ScreenScrollView, ScreenTitle } from '../common/Screen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen hasTabBar>
      <ScreenTitle text={t('tabs.settings')} />
      <ScreenScrollView>
        <ReminderSettings />
        <DisplaySettings />
        <DataSettings />
        <AppText variant="caption" color="muted" className="px-3 pt-4">
          {t('settings.disclaimer')}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}
