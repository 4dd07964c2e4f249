import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useSystemValue } from '~/data/query.settings';
import { useColors } from '~/theme/ThemeProvider';
import { FONT_FAMILIES, LIMITED_FONT_SCALE } from '~/theme/typography';

import type { ChoiceProps } from './ChipRow';

declare module '@react-native-segmented-control/segmented-control' {
  // The library implements these props and omits them from its TypeScript types.
  interface SegmentedControlProps {
    testIDS?: string[];
    accessibilityHintSeperator?: string;
  }
}

const FONT_SIZE = 13;

export function SegmentedChoice<Value>({
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const systemScale = useSystemValue('fontScale');
  // Only the Android control follows the system text size by itself, and it has no limit.
  const isSelfScaling = Platform.OS === 'android';
  const fontScale = isSelfScaling ? systemScale : Math.min(systemScale, LIMITED_FONT_SCALE);
  const fontSize = isSelfScaling ? FONT_SIZE : FONT_SIZE * fontScale;
  const labels = options.map((option) => option.label);
  return (
    <SegmentedControl
      values={labels}
      // On Android the library uses each test id as the segment's screen reader label.
      testIDS={labels}
      accessibilityHintSeperator={t('guide.segmentSeparator')}
      selectedIndex={options.findIndex((option) => option.value === selectedValue)}
      onChange={({ nativeEvent }) => {
        const option = options[nativeEvent.selectedSegmentIndex];
        if (option) onSelect(option.value);
      }}
      backgroundColor={colors.tint}
      tintColor={colors.card}
      fontStyle={{ color: colors.muted, fontFamily: FONT_FAMILIES.regular, fontSize }}
      // Android drops a custom font family when the weight is bold.
      activeFontStyle={{
        color: colors.text,
        fontFamily: FONT_FAMILIES.semibold,
        fontSize,
        fontWeight: 'normal',
      }}
      style={{
        width: options.length * (24 + 60 * fontScale),
        maxWidth: '100%',
        height: Math.max(44, 26 * fontScale),
      }}
    />
  );
}
