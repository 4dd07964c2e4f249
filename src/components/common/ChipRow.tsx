import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

const CHIP_STYLES = {
  filled: {
    selected: { background: 'bg-primary', color: 'onPrimary' },
    idle: { background: 'bg-card', color: 'text' },
  },
  plain: {
    selected: { background: 'border border-primary bg-tint', color: 'primary' },
    idle: { background: 'border border-background', color: 'muted' },
  },
} as const;

export type Option<Value> = { value: Value; label: string };

export type ChoiceProps<Value> = {
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
};

type Props<Value> = ChoiceProps<Value> & { label: string; variant: keyof typeof CHIP_STYLES };

export function ChipRow<Value extends string>({
  label,
  variant,
  options,
  selectedValue,
  onSelect,
}: Props<Value>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const animated = !useReducedMotion();
  const [rowWidth, setRowWidth] = useState(0);
  const [centresByValue, setCentresByValue] = useState<Partial<Record<Value, number>>>({});
  const selectedCentre = centresByValue[selectedValue];
  // The selected chip is the only thing that names the displayed date, so it is kept in view.
  useEffect(() => {
    if (selectedCentre === undefined || rowWidth === 0) return;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCentre - rowWidth / 2), animated });
  }, [selectedCentre, rowWidth, animated]);

  return (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={({ nativeEvent }) => setRowWidth(nativeEvent.layout.width)}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4">
        {options.map((option) => {
          const isSelected = option.value === selectedValue;
          const { background, color } = CHIP_STYLES[variant][isSelected ? 'selected' : 'idle'];
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              label={option.label}
              className="justify-center py-0.5"
              onLayout={({ nativeEvent: { layout } }) =>
                setCentresByValue((centres) => ({
                  ...centres,
                  [option.value]: layout.x + layout.width / 2,
                }))
              }
              onPress={() => onSelect(option.value)}>
              <View
                className={`rounded-full ${variant === 'filled' ? 'px-4 py-2' : 'px-3 py-1.5'} ${background}`}>
                <AppText
                  isScaleLimited
                  variant={variant === 'filled' ? 'label' : 'smallLabel'}
                  color={color}>
                  {option.label}
                </AppText>
              </View>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}
