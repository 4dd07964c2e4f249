import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNow, useTimeFormatter } from '~/data/query.clock';
import type { Instant } from '~/domain/types';

import { AppText } from '../common/AppText';

export function RemainingTime({ end }: { end: Instant }): ReactElement {
  const { t } = useTranslation();
  const duration = useTimeFormatter().formatDuration(end - useNow());
  return (
    <AppText variant="caption" color="muted">
      {t('time.remaining', { duration })}
    </AppText>
  );
}
