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
    <Card className="flex-row items-center gap-3 p-3" onPress={onPress}>
      <PetPicture pet={pet} size={72} />
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle" numberOfLines={1}>
          {pet.name}
        </Text>
        <Text variant="caption" color="secondaryText">
          {joinFacts(listPetFacts(pet))}
        </Text>
        {status && (
          <View className="mt-1 flex-row">
            <Pill
              icon="medkit-outline"
              tone={status.tone}
              label={joinFacts([status.vaccine, status.label])}
            />
          </View>
        )}
      </View>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </Card>
  );
}
