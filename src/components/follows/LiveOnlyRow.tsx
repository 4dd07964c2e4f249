import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useApp } from '~/data/appContext';
import type { Follow } from '~/domain/types';

import { SwitchRow } from '../common/SwitchRow';

export function LiveOnlyRow({ follow }: { follow: Follow }): ReactElement {
  const { t } = useTranslation();
  const { actions } = useApp();
  return (
    <SwitchRow
      icon="radio-outline"
      title={t('follow.liveOnly')}
      label={t('follow.liveOnlyLabel', { text: follow.text })}
      isOn={follow.liveOnly}
      onToggle={() => void actions.saveFollow({ ...follow, liveOnly: !follow.liveOnly })}
    />
  );
}
