import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '~/data/appContext';

import { AppText } from '../common/AppText';
import { goBack } from '../common/navigation';
import { PillButton } from '../common/PillButton';
import { Sheet } from '../common/Sheet';

/** Explains a system setting that reminders need, and leads to it. */
export function SystemSettingSheet({
  screen,
}: {
  screen: 'notifications' | 'exactAlarms';
}): ReactElement {
  const { t } = useTranslation();
  const { actions } = useApp();
  return (
    <Sheet title={t(`notification.sheets.${screen}.title`)}>
      <AppText color="muted" className="pb-2">
        {t(`notification.sheets.${screen}.body`)}
      </AppText>
      <PillButton
        icon="settings-outline"
        text={t('common.openSettings')}
        onPress={() => {
          goBack();
          void actions.openSystemSettings(screen);
        }}
      />
      <PillButton variant="secondary" text={t('common.notNow')} onPress={goBack} />
    </Sheet>
  );
}
