import type { ReactElement } from 'react';

import { SettingSheet } from '~/components/settings/SettingSheet';

export default function LeadTimeRoute(): ReactElement {
  return <SettingSheet setting="leadMinutes" />;
}
