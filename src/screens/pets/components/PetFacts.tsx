import { View } from 'react-native';

import type { Pet } from '@/api/generated';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { formatAge, formatPattern } from '@/format/dates';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

/** The pet's name and breed, above a tile for each of its age, weight and birth date. */
export function PetFacts({ pet }: { pet: Pet }) {
  const { birthDate, weightKg } = pet;
  return (
    <View className="gap-3">
      <View>
        <Text role="heading" variant="title">
          {pet.name}
        </Text>
        <Text color="secondaryText">
          {joinFacts([t(`common.species.${pet.species}`), pet.breed])}
        </Text>
      </View>
      <View className="flex-row gap-2">
        <FactTile label={t('pets.age')} value={birthDate && formatAge(birthDate)} />
        <FactTile
          label={t('pets.weight')}
          value={weightKg === null ? null : t('common.kilograms', { number: weightKg })}
        />
        <FactTile
          label={t('pets.birthday')}
          value={birthDate && formatPattern(birthDate, 'd MMM')}
        />
      </View>
    </View>
  );
}

function FactTile({ label, value }: { label: string; value: string | null }) {
  return (
    <Card className="min-w-[28%] shrink grow gap-0.5 p-3">
      <Text variant="caption" color="secondaryText">
        {label}
      </Text>
      <Text isStrong={value !== null} color={value === null ? 'secondaryText' : 'primaryText'}>
        {value ?? t('pets.notAdded')}
      </Text>
    </Card>
  );
}
