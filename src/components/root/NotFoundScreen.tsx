import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotAvailableScreen } from '../common/NotAvailableScreen';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <NotAvailableScreen title={t('status.pageNotFound')} body={t('status.pageNotFoundBody')} />
  );
}
