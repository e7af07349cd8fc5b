import { View } from 'react-native';

import { Row } from './Row';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it a full-size touch target. */
export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  return (
    <Touchable
      role="switch"
      label={title}
      accessibilityHint={subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row
        title={title}
        subtitle={subtitle}
        trailing={
          <View
            className={`h-7 w-12 justify-center rounded-full px-1 ${value ? 'items-end bg-button' : 'items-start bg-placeholder'}`}
          >
            <View className="h-5 w-5 rounded-full bg-white" />
          </View>
        }
      />
    </Touchable>
  );
}
