import { View } from 'react-native';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** One of a row of equal shortcuts. */
export function ActionTile({
  icon,
  label,
  onPress,
}: {
  icon: IconName;
  label: string;
  onPress: () => void;
}) {
  return (
    <View className="flex-1">
      <Card className="items-center gap-0.5 py-2" onPress={onPress}>
        <Icon name={icon} color="link" />
        <Text variant="caption" color="link" isStrong align="center">
          {label}
        </Text>
      </Card>
    </View>
  );
}
