import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useSystemValue } from '~/data/query.settings';
import { LIMITED_FONT_SCALE, TEXT_SIZES } from '~/theme/typography';

const VARIANTS = {
  title: { classes: 'font-extrabold text-title', sizes: TEXT_SIZES.title },
  heading: { classes: 'font-extrabold text-heading', sizes: TEXT_SIZES.heading },
  subheading: { classes: 'font-semibold text-subheading', sizes: TEXT_SIZES.subheading },
  label: { classes: 'font-semibold text-body', sizes: TEXT_SIZES.body },
  body: { classes: 'font-regular text-body', sizes: TEXT_SIZES.body },
  smallLabel: { classes: 'font-semibold text-caption', sizes: TEXT_SIZES.caption },
  caption: { classes: 'font-regular text-caption', sizes: TEXT_SIZES.caption },
  badge: { classes: 'font-extrabold text-badge', sizes: TEXT_SIZES.badge },
};

const COLOR_CLASSES = {
  text: 'text-text',
  muted: 'text-muted',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  live: 'text-live',
};

export type TextColor = keyof typeof COLOR_CLASSES;

function ScaleLimitedText({
  sizes: [fontSize, lineHeight],
  ...props
}: TextProps & { sizes: readonly [number, number] }): ReactElement {
  const scale = Math.min(useSystemValue('fontScale'), LIMITED_FONT_SCALE);
  return (
    <Text
      allowFontScaling={false}
      style={{ fontSize: fontSize * scale, lineHeight: lineHeight * scale }}
      {...props}
    />
  );
}

type Props = Omit<TextProps, 'style'> & {
  variant?: keyof typeof VARIANTS;
  color?: TextColor;
  isScaleLimited?: boolean;
};

export function AppText({
  variant = 'body',
  color = 'text',
  isScaleLimited,
  className = '',
  ...props
}: Props): ReactElement {
  const { classes, sizes } = VARIANTS[variant];
  const textProps = { className: `${classes} ${COLOR_CLASSES[color]} ${className}`, ...props };
  if (variant === 'title' || variant === 'heading')
    return <ScaleLimitedText role="heading" sizes={sizes} {...textProps} />;
  return isScaleLimited ? (
    <ScaleLimitedText sizes={sizes} {...textProps} />
  ) : (
    <Text {...textProps} />
  );
}
