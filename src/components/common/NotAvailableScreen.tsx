import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { LoadStatus } from '~/data/query.cache';

import { LoadStatusView } from './LoadStatusView';
import { MessageView } from './MessageView';
import { goHome } from './navigation';
import { PillButton } from './PillButton';
import { DetailScreen } from './Screen';

type Props = {
  title: string;
  body: string;
  /** The message waits until the data that could hold the missing item has loaded. */
  status?: LoadStatus;
};

export function NotAvailableScreen({ title, body, status = 'ready' }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <DetailScreen>
      {status === 'ready' ? (
        <MessageView icon="tv-outline" title={title} body={body}>
          <PillButton text={t('common.goHome')} onPress={goHome} />
        </MessageView>
      ) : (
        <LoadStatusView status={status} />
      )}
    </DetailScreen>
  );
}
