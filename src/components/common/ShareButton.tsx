import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from './PillButton';
import { showToast } from './toast';

export function ShareButton({ onShare }: { onShare(): Promise<void> }): ReactElement {
  const { t } = useTranslation();
  return (
    <PillButton
      variant="secondary"
      icon="share-social-outline"
      text={t('common.share')}
      className="grow"
      onPress={() => void onShare().catch(() => showToast(t('common.shareFailed')))}
    />
  );
}
