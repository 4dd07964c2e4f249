import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { PALETTES } from '~/theme/colors';
import { useColors } from '~/theme/ThemeProvider';

import { RowLabel, type RowLabelProps } from './RowLabel';

type Props = RowLabelProps & { label?: string; isOn: boolean; onToggle(): void };

export function SwitchRow({ label, isOn, onToggle, ...labelProps }: Props): ReactElement {
  const colors = useColors();
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-3 py-2">
      <RowLabel {...labelProps} />
      <Switch
        // The native Switch ignores aria-label.
        accessibilityLabel={label ?? labelProps.title}
        value={isOn}
        onValueChange={onToggle}
        hitSlop={12}
        trackColor={{ false: colors.muted, true: colors.primary }}
        thumbColor={PALETTES.light.card}
      />
    </View>
  );
}
