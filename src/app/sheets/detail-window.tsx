import type { ReactElement } from 'react';

import { SettingSheet } from '~/components/settings/SettingSheet';

export default function DetailWindowRoute(): ReactElement {
  return <SettingSheet setting="detailWindowHours" />;
}
