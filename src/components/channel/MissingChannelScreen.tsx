import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChannelsStatus } from '~/data/query.cache';

import { NotAvailableScreen } from '../common/NotAvailableScreen';

export function MissingChannelScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <NotAvailableScreen
      status={useChannelsStatus()}
      title={t('channel.notFound')}
      body={t('channel.notFoundBody')}
    />
  );
}
