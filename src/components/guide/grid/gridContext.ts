import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { AccessibilityActionInfo } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { useTimeFormatter } from '~/data/query.clock';
import type { TimeFormatter } from '~/i18n/timeFormatter';
import { useColors } from '~/theme/ThemeProvider';

import { createGridStyles, type GridStyles } from './gridStyles';

/** What every part of the grid needs. One prop costs less than four hooks in each block. */
export type GridContext = {
  t: TFunction;
  formatter: TimeFormatter;
  styles: GridStyles;
  fontScale: number;
  viewportWidth: number;
  scrollX: SharedValue<number>;
  /** The screen reader's equivalent of a long press. */
  blockActions: AccessibilityActionInfo[];
};

export function useGridContext(
  scrollX: SharedValue<number>,
  fontScale: number,
  viewportWidth: number
): GridContext {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const colors = useColors();
  return useMemo(
    () => ({
      t,
      formatter,
      styles: createGridStyles(colors, fontScale),
      fontScale,
      viewportWidth,
      scrollX,
      blockActions: [{ name: 'showActions', label: t('programme.actions') }],
    }),
    [t, formatter, colors, fontScale, viewportWidth, scrollX]
  );
}
