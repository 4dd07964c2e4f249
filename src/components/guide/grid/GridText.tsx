import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

/** One line of text whose style already has the system text size applied. */
export function GridText(props: TextProps): ReactElement {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}
