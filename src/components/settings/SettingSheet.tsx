import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ChoiceSetting, useSettingChoice } from './useSettingChoice';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { goBack } from '../common/navigation';
import { Sheet } from '../common/Sheet';
import { Touchable } from '../common/Touchable';

export function SettingSheet({ setting }: { setting: ChoiceSetting }): ReactElement {
  const { title, options, selectedValue, onSelect } = useSettingChoice(setting);
  return (
    <Sheet title={title}>
      <View role="radiogroup">
        <Card>
          {options.map(({ value, label }) => (
            <Touchable
              key={label}
              role="radio"
              aria-checked={value === selectedValue}
              label={label}
              className="flex-row items-center gap-3 px-4 py-3.5"
              onPress={() => {
                goBack();
                onSelect(value);
              }}>
              <AppText variant={value === selectedValue ? 'label' : 'body'} className="flex-1">
                {label}
              </AppText>
              {value === selectedValue && <Icon name="checkmark" size={20} color="primary" />}
            </Touchable>
          ))}
        </Card>
      </View>
    </Sheet>
  );
}
