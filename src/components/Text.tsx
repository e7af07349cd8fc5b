import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, useColors } from '@/theme/useColors';

// Arabic needs taller lines, or the dots below a final yeh are clipped.
const VARIANT_CLASSES = {
  caption: 'text-xs is-rtl:leading-5',
  body: 'text-sm is-rtl:leading-6',
  chat: 'text-[15px] leading-5 is-rtl:leading-[25px]',
  lead: 'text-base is-rtl:leading-7',
  cardTitle: 'text-base is-rtl:leading-7',
  header: 'text-lg is-rtl:leading-[30px]',
  title: 'text-2xl is-rtl:leading-10',
  display: 'text-4xl leading-[48px] is-rtl:leading-[56px]',
};
const FONT_CLASSES: Partial<Record<TextVariant, string>> = {
  cardTitle: 'font-strong',
  header: 'font-strong',
  title: 'font-heavy',
  display: 'font-heavy',
};
// Native Text mirrors left and right in a right-to-left layout.
const ALIGN_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

type TextVariant = keyof typeof VARIANT_CLASSES;

interface TextProps extends NativeTextProps {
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
