import type { ReactElement } from 'react';

import type { ColorToken } from '~/theme/colors';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type Props = TouchableProps & { icon: IconName; color?: ColorToken };

export function IconButton({ icon, color, ...props }: Props): ReactElement {
  return (
    <Touchable className="items-center justify-center" {...props}>
      <Icon name={icon} size={23} color={color} />
    </Touchable>
  );
}
