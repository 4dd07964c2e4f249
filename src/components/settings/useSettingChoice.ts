import { useTranslation } from 'react-i18next';

import { useApp } from '~/data/appContext';
import { useSetting } from '~/data/query.settings';
import {
  DETAIL_WINDOW_OPTIONS,
  GUIDE_VIEWS,
  LANGUAGE_OPTIONS,
  LEAD_MINUTES_OPTIONS,
  type Settings,
} from '~/domain/settings';

import type { ChoiceProps, Option } from '../common/ChipRow';

export type ChoiceSetting =
  'leadMinutes' | 'clock24' | 'defaultView' | 'detailWindowHours' | 'language';

type SettingChoice<Value> = ChoiceProps<Value> & {
  title: string;
  selectedLabel: string | undefined;
};

/** Returns the title, options and present value of a setting, for its row and its sheet. */
export function useSettingChoice<Key extends ChoiceSetting>(
  key: Key
): SettingChoice<Settings[Key]> {
  const { t } = useTranslation();
  const { actions } = useApp();
  const selectedValue = useSetting(key);
  const optionsBySetting: { [Name in ChoiceSetting]: Option<Settings[Name]>[] } = {
    leadMinutes: LEAD_MINUTES_OPTIONS.map((minutes) => ({
      value: minutes,
      label: minutes === 0 ? t('settings.leadNone') : t('settings.leadMinutes', { minutes }),
    })),
    clock24: [
      { value: true, label: t('settings.clock24') },
      { value: false, label: t('settings.clock12') },
    ],
    defaultView: GUIDE_VIEWS.map((value) => ({ value, label: t(`guide.view.${value}`) })),
    detailWindowHours: DETAIL_WINDOW_OPTIONS.map((hours) => ({
      value: hours,
      label: t('settings.windowHours', { hours }),
    })),
    language: LANGUAGE_OPTIONS.map((value) => ({ value, label: t(`settings.languages.${value}`) })),
  };
  const options = optionsBySetting[key];
  return {
    title: t('settings.titles', { returnObjects: true })[key],
    options,
    selectedValue,
    selectedLabel: options.find((option) => option.value === selectedValue)?.label,
    onSelect: (value) => void actions.updateSettings({ [key]: value }),
  };
}
