import { ActivityIndicator, View } from 'react-native';

import { type ColorName, useColors } from '@/theme/useColors';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { classes: 'bg-button px-4', color: 'onButton' },
  outline: { classes: 'border border-link bg-surface px-4', color: 'link' },
  danger: { classes: 'border border-danger bg-surface px-4', color: 'danger' },
  accent: { classes: 'bg-accent px-4', color: 'onAccent' },
  onHeader: { classes: 'bg-surface px-4', color: 'link' },
  text: { classes: '', color: 'link' },
  dangerText: { classes: '', color: 'danger' },
} as const satisfies Record<string, { classes: string; color: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'large' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  /** Disables the button, and is shown below it. */
  disabledReason?: string | false | null;
  /** The accessible name, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  disabledReason,
  accessibilityLabel,
  className = '',
}: ButtonProps) {
  const colors = useColors();
  const { classes, color } = VARIANTS[variant];
  const sizeClasses = size === 'large' ? 'min-h-[52px] rounded-2xl' : 'min-h-11 rounded-xl';
  return (
    <View className={`gap-2 ${className}`}>
      <Touchable
        label={accessibilityLabel ?? label}
        aria-busy={isLoading}
        disabled={isLoading || Boolean(disabledReason)}
        onPress={() => onPress()}
        className={`min-w-11 flex-row items-center justify-center gap-2 py-1 ${sizeClasses} ${classes}`}
      >
        {isLoading ? (
          <ActivityIndicator aria-hidden color={colors[color]} />
        ) : (
          icon && <Icon name={icon} color={color} />
        )}
        <Text
          variant={size === 'large' ? 'cardTitle' : 'body'}
          isStrong
          color={color}
          align="center"
          className="shrink"
        >
          {label}
        </Text>
      </Touchable>
      {disabledReason ? (
        <Text variant="caption" color="secondaryText" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}
