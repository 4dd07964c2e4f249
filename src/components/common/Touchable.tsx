import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export type TouchableProps = PressableProps & { label: string };

/** Joins the parts of a screen reader label, without the absent ones. */
export function joinLabel(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(', ');
}

/** Guarantees a role, a label, a 44 dp target and pressed feedback. */
export function Touchable({
  label,
  className = '',
  disabled,
  ...props
}: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
