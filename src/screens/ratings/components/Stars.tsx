import { selectionAsync } from 'expo-haptics';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';

const STAR_VALUES = [1, 2, 3, 4, 5] as const;

function getStarIcon(value: number, position: number): IconName {
  const fill = value - (position - 1);
  if (fill >= 0.75) return 'star';
  return fill >= 0.25 ? 'star-half' : 'star-outline';
}

/** Shows `value`, which may be an average, to the nearest half star. */
export function Stars({ value, size = 14 }: { value: number; size?: number }) {
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.stars', { count: Math.round(value) })}
      className="flex-row gap-0.5"
    >
      {STAR_VALUES.map((stars) => (
        <Icon key={stars} name={getStarIcon(value, stars)} size={size} color="star" />
      ))}
    </View>
  );
}

interface StarFieldProps {
  label: string;
  /** 0 until the user picks a star. */
  value: number;
  onChange: (stars: number) => void;
  error?: string;
}

export function StarField({ label, value, onChange, error }: StarFieldProps) {
  const selectedStars = STAR_VALUES.find((stars) => stars === value);
  return (
    <View className="gap-1">
      <Text variant="cardTitle" align="center">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row justify-center">
        {STAR_VALUES.map((stars) => {
          const isFilled = stars <= value;
          return (
            <Touchable
              key={stars}
              role="radio"
              aria-checked={stars === value}
              label={t('common.stars', { count: stars })}
              onPress={() => {
                void selectionAsync();
                onChange(stars);
              }}
              className="h-12 w-12 items-center justify-center"
            >
              <Icon
                name={isFilled ? 'star' : 'star-outline'}
                size={34}
                color={isFilled ? 'star' : 'placeholder'}
              />
            </Touchable>
          );
        })}
      </View>
      <Text
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'danger' : 'secondaryText'}
        align="center"
      >
        {error ?? t(selectedStars ? `ratings.meanings.${selectedStars}` : 'ratings.tapToRate')}
      </Text>
    </View>
  );
}
