import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

const VARIANT_CLASSES = {
  title: 'font-extrabold text-title',
  heading: 'font-extrabold text-heading',
  subheading: 'font-semibold text-subheading',
  label: 'font-semibold text-body',
  body: 'font-regular text-body',
  smallLabel: 'font-semibold text-caption',
  caption: 'font-regular text-caption',
  badge: 'font-extrabold text-badge',
};

const COLOR_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  live: 'text-live',
};

/** Headings are large already, and at twice their size one word is wider than a small phone. */
const HEADING_MAX_SCALE = 1.4;

export type TextColor = keyof typeof COLOR_CLASSES;

type Props = TextProps & { variant?: keyof typeof VARIANT_CLASSES; color?: TextColor };

export function AppText({
  variant = 'body',
  color = 'text',
  className = '',
  ...props
}: Props): ReactElement {
  const isHeading = variant === 'title' || variant === 'heading';
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? HEADING_MAX_SCALE : undefined}
      className={`${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...props}
    />
  );
}
