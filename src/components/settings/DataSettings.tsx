import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '~/data/appContext';
import { useLastSuccessText } from '~/data/query.cache';
import { useToday } from '~/data/query.clock';

import { ButtonRow, SettingsSection } from './SettingsRows';
import { openAbout } from '../common/navigation';
import { showToast } from '../common/toast';

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const { actions, services } = useApp();
  const time = useLastSuccessText(useToday());

  async function confirmAndClearCache(): Promise<void> {
    const isConfirmed = await services.dialogs.confirmAction({
      title: t('settings.clearCacheTitle'),
      message: t('settings.clearCacheBody'),
      confirmLabel: t('settings.clearCacheConfirm'),
      cancelLabel: t('common.cancel'),
    });
    if (!isConfirmed) return;
    void actions.clearGuideCache();
    showToast(t('settings.cacheCleared'));
  }

  return (
    <SettingsSection title={t('settings.groups.data')}>
      <ButtonRow
        isDestructive
        icon="trash-outline"
        title={t('settings.clearCache')}
        subtitle={time ? t('settings.updatedAt', { time }) : t('settings.notSaved')}
        hasChevron={false}
        onPress={() => void confirmAndClearCache()}
      />
      <ButtonRow icon="information-circle-outline" title={t('about.title')} onPress={openAbout} />
    </SettingsSection>
  );
}
