import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle: a radio by default, or a checkbox with `isMultiple`. */
  isSelected?: boolean;
  isMultiple?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
}

/** Returns the border and fill of any selectable tile. */
export function getSelectionClasses(isSelected: boolean): string {
  return isSelected
    ? 'border-[1.5px] border-link bg-selected'
    : 'border-[1.5px] border-border bg-surface';
}

export function Chip({
  label,
  onPress,
  isSelected,
  isMultiple = false,
  icon,
  leading,
  trailingIcon,
  accessibilityLabel,
}: ChipProps) {
  const color = isSelected ? 'link' : 'primaryText';
  const toggleRole = isMultiple ? 'checkbox' : 'radio';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : toggleRole}
      aria-checked={isSelected}
      label={accessibilityLabel ?? label}
      onPress={onPress}
      className="min-h-11 max-w-full justify-center py-1"
    >
      <View
        className={`min-h-9 flex-row items-center gap-1 rounded-full px-2.5 py-1 ${getSelectionClasses(Boolean(isSelected))}`}
      >
        {icon ? <Icon name={icon} size={16} color={color} /> : leading}
        <Text color={color} isStrong={isSelected} numberOfLines={1} className="shrink">
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** One line of chips that scrolls to the screen's edges. Its parent has the 16 px gutter. */
export function ChipRow({ children }: PropsWithChildren) {
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow gap-1.5 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

/** Chips that wrap onto several lines. */
export function ChipGroup({ children }: PropsWithChildren) {
  return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
}
