import type { ReactElement } from 'react';

import { SystemSettingSheet } from '~/components/reminders/SystemSettingSheet';

export default function NotificationPermissionRoute(): ReactElement {
  return <SystemSettingSheet screen="notifications" />;
}
