import type { ReactElement } from 'react';

import { SystemSettingSheet } from '~/components/reminders/SystemSettingSheet';

export default function ExactAlarmRoute(): ReactElement {
  return <SystemSettingSheet screen="exactAlarms" />;
}
