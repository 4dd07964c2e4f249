import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { ChoiceProps } from '../common/ChipRow';
import { Icon } from '../common/Icon';
import { RowLabel, type RowLabelProps } from '../common/RowLabel';
import { GroupHeading } from '../common/SectionHeading';
import { SegmentedChoice } from '../common/SegmentedChoice';
import { joinLabel, Touchable } from '../common/Touchable';
import { useIsCompact } from '../common/useIsCompact';

export function SettingsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      <GroupHeading text={title} />
      <Card>{children}</Card>
    </View>
  );
}

type ButtonRowProps = RowLabelProps & { value?: string; hasChevron?: boolean; onPress(): void };

export function ButtonRow({
  value,
  hasChevron = true,
  onPress,
  ...labelProps
}: ButtonRowProps): ReactElement {
  const isCompact = useIsCompact();
  return (
    <Touchable label={joinLabel(labelProps.title, value, labelProps.subtitle)} onPress={onPress}>
      <View className="min-h-14 flex-row items-center gap-2 px-3 py-2">
        <View className={`flex-1 gap-x-2 ${isCompact ? '' : 'flex-row items-center'}`}>
          <RowLabel {...labelProps} />
          {value !== undefined && (
            <AppText color="muted" className={isCompact ? 'pl-[34px]' : 'shrink-0'}>
              {value}
            </AppText>
          )}
        </View>
        {hasChevron && <Icon name="chevron-forward" size={18} />}
      </View>
    </Touchable>
  );
}

export function SegmentedRow<Value>({
  icon,
  title,
  ...choiceProps
}: RowLabelProps & ChoiceProps<Value>): ReactElement {
  return (
    <View className="min-h-14 flex-row flex-wrap items-center justify-end gap-2 px-3 py-2">
      <RowLabel icon={icon} title={title} />
      <SegmentedChoice {...choiceProps} />
    </View>
  );
}
