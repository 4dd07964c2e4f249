import type { ReactElement } from 'react';

import { SettingSheet } from '~/components/settings/SettingSheet';

export default function LanguageRoute(): ReactElement {
  return <SettingSheet setting="language" />;
}
