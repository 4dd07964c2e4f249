import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ButtonRow, SegmentedRow, SettingsSection } from './SettingsRows';
import { useSettingChoice } from './useSettingChoice';
import { openSheet } from '../common/navigation';

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation();
  const clock = useSettingChoice('clock24');
  const defaultView = useSettingChoice('defaultView');
  const detailWindow = useSettingChoice('detailWindowHours');
  const language = useSettingChoice('language');
  return (
    <SettingsSection title={t('settings.groups.display')}>
      <SegmentedRow icon="time-outline" {...clock} />
      <SegmentedRow icon="list-outline" {...defaultView} />
      <ButtonRow
        icon="hourglass-outline"
        title={detailWindow.title}
        value={detailWindow.selectedLabel}
        onPress={() => openSheet('detail-window')}
      />
      <ButtonRow
        icon="language-outline"
        title={language.title}
        value={language.selectedLabel}
        onPress={() => openSheet('language')}
      />
    </SettingsSection>
  );
}
