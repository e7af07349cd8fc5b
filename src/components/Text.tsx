import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, useColors } from '@/theme/useColors';

const VARIANT_CLASSES = {
  caption: 'text-xs',
  body: 'text-sm',
  chat: 'text-[15px] leading-5',
  lead: 'text-base',
  cardTitle: 'text-base',
  header: 'text-lg',
  title: 'text-2xl',
  display: 'text-4xl leading-[48px]',
};
const FONT_CLASSES: Partial<Record<TextVariant, string>> = {
  cardTitle: 'font-strong',
  header: 'font-strong',
  title: 'font-heavy',
  display: 'font-heavy',
};
// Native Text mirrors left and right in a right-to-left layout.
const ALIGN_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

export type TextVariant = keyof typeof VARIANT_CLASSES;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: keyof typeof ALIGN_CLASSES;
  isStrong?: boolean;
}

export function Text({
  variant = 'body',
  color = 'primaryText',
  align = 'start',
  isStrong = false,
  className = '',
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const fontClass = FONT_CLASSES[variant] ?? (isStrong ? 'font-strong' : 'font-regular');
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      className={`${VARIANT_CLASSES[variant]} ${fontClass} ${ALIGN_CLASSES[align]} ${className}`}
      style={[{ color: colors[color] }, style]}
      {...props}
    />
  );
}
