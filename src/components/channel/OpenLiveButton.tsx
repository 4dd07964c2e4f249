import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Channel } from '~/domain/types';

import { openLiveSite } from '../common/navigation';
import { PillButton } from '../common/PillButton';

export function OpenLiveButton({ channel }: { channel: Channel }): ReactElement {
  const { t } = useTranslation();
  return (
    <PillButton
      icon="open-outline"
      text={t('channel.openLive')}
      className="grow"
      disabled={channel.liveUrl === null}
      onPress={() => openLiveSite(channel.id)}
    />
  );
}
