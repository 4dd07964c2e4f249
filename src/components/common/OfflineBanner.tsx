import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline, useLastSuccessText } from '~/data/query.cache';
import type { WibDate } from '~/domain/types';

import { Notice } from './Notice';

export function OfflineBanner({
  date,
  className,
}: {
  date: WibDate;
  className?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline(date);
  const time = useLastSuccessText(date);
  if (!isOffline) return null;

  const text = time ? t('status.offline', { time }) : t('status.offlineWithoutCache');
  return <Notice icon="cloud-offline-outline" text={text} className={className} />;
}
