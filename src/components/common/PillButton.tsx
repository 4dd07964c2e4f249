import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-primary', color: 'onPrimary' },
  secondary: { background: 'bg-card', color: 'primary' },
  tinted: { background: 'bg-tint', color: 'primary' },
} as const;

type Props = Omit<TouchableProps, 'label'> & {
  text: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
};

/** Its label is its text, so that a voice command can name it. */
export function PillButton({
  text,
  icon,
  variant = 'primary',
  className = '',
  ...props
}: Props): ReactElement {
  const { background, color } = VARIANTS[variant];
  return (
    <Touchable
      label={text}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-3xl px-4 py-3 ${background} ${className}`}
      {...props}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="label" color={color} className="shrink text-center">
        {text}
      </AppText>
    </Touchable>
  );
}
