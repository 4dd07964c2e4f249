import type { ReactElement } from 'react';

import { AppText, type TextColor } from './AppText';
import { Touchable } from './Touchable';

type Props = { text: string; color?: TextColor; onPress(): void };

/** The action of a toast or a notice. */
export function TextButton({ text, color = 'primary', onPress }: Props): ReactElement {
  return (
    <Touchable
      // Otherwise the toast's swipe takes over a press that moves by 2 dp.
      cancelable={false}
      label={text}
      className="ml-auto justify-center px-1"
      onPress={onPress}>
      <AppText variant="label" color={color} className="underline">
        {text}
      </AppText>
    </Touchable>
  );
}
