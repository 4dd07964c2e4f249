import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useChannelsStatus } from '~/data/query.cache';

import { HomeList } from './HomeList';
import { LoadStatusView } from '../common/LoadStatusView';
import { Screen, ScreenTitle } from '../common/Screen';

export function HomeScreen(): ReactElement {
  const { t } = useTranslation();
  const status = useChannelsStatus();
  return (
    <Screen hasTabBar>
      <ScreenTitle text={t('appName')} />
      {status === 'ready' ? <HomeList /> : <LoadStatusView status={status} />}
    </Screen>
  );
}
