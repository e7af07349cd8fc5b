import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" className="flex-row rounded-2xl bg-track p-1">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: 4, bottom: 4 }}
            onPress={() => onChange(option.value)}
            className={`min-h-10 flex-auto justify-center rounded-xl px-1 ${isSelected ? 'bg-surface' : 'bg-transparent'}`}
          >
            <Text
              numberOfLines={1}
              adjustsFontSizeToFit
              align="center"
              color={isSelected ? 'link' : 'secondaryText'}
              isStrong={isSelected}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
