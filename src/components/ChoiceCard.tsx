import { View } from 'react-native';

import type { IllustrationName } from '@/theme/illustrations';

import { getSelectionClasses } from './Chip';
import { Icon } from './Icon';
import { Illustration } from './Illustration';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  title: string;
  description?: string;
  illustration?: IllustrationName;
  isSelected: boolean;
  onPress: () => void;
}

/** One of a few large, mutually exclusive options. */
export function ChoiceCard({
  title,
  description,
  illustration,
  isSelected,
  onPress,
}: ChoiceCardProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-2xl p-4 ${getSelectionClasses(isSelected)}`}
    >
      {illustration && <Illustration name={illustration} size={56} />}
      <View className="flex-1">
        <Text variant="cardTitle">{title}</Text>
        {description ? <Text color="secondaryText">{description}</Text> : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={isSelected ? 'link' : 'placeholder'}
      />
    </Touchable>
  );
}
