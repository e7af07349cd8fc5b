import { View } from 'react-native';

import type { OwnPet } from '@/api/generated';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { PetPicture } from '@/components/PetPicture';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { listPetFacts } from '@/format/pets';
import { joinFacts } from '@/format/text';

import { findUrgentStatus } from '../vaccinations';

export function PetCard({ pet, onPress }: { pet: OwnPet; onPress: () => void }) {
  const status = findUrgentStatus(pet.vaccinations);
  return (
    <Card className="gap-3 p-3" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <PetPicture pet={pet} size={64} />
        <View className="flex-1 gap-0.5">
          <Text variant="cardTitle" numberOfLines={2}>
            {pet.name}
          </Text>
          <Text variant="caption" color="secondaryText">
            {joinFacts(listPetFacts(pet))}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} color="secondaryText" />
      </View>
      {status && (
        <Pill
          icon="medkit-outline"
          tone={status.tone}
          label={joinFacts([status.vaccine, status.label])}
        />
      )}
    </Card>
  );
}
