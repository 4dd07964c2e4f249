import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorToken } from '~/theme/colors';
import { useColors } from '~/theme/ThemeProvider';

import { ShuttlecockIcon } from './ShuttlecockIcon';

export type IconName = keyof typeof Ionicons.glyphMap | 'shuttlecock';

type Props = { name: IconName; size?: number; color?: ColorToken };

/** A decorative icon. The control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'muted' }: Props): ReactElement {
  const colors = useColors();
  if (name === 'shuttlecock') return <ShuttlecockIcon size={size} color={colors[color]} />;
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
