import { Text } from '@/components/Text';
import { formatPattern } from '@/format/dates';
import { isRightToLeft } from '@/i18n';
import type { ColorName } from '@/theme/useColors';

interface WeekdayLabelProps {
  date: string;
  color: ColorName;
  isStrong?: boolean;
}

/** Seven labels share 360 px, which limits their scale. The Arabic ones are wider. */
export function WeekdayLabel({ date, ...textProps }: WeekdayLabelProps) {
  return (
    <Text
      variant="caption"
      align="center"
      numberOfLines={1}
      maxFontSizeMultiplier={isRightToLeft() ? 1.1 : 1.3}
      {...textProps}
    >
      {formatPattern(date, 'EEE')}
    </Text>
  );
}
