import { View } from 'react-native';

import type { PetSummary } from '@/api/generated';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip, ChipGroup } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { PetPicture } from '@/components/PetPicture';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

import type { PetSelection } from '../usePetSelection';

interface PetChooserProps {
  selection: PetSelection;
  /** The species that the service accepts. */
  species: PetSummary['species'][];
}

export function PetChooser({ selection, species }: PetChooserProps) {
  const { eligiblePets, selectedPet, hasIneligiblePets, selectPet, addPet } = selection;
  if (eligiblePets.length === 0 && !hasIneligiblePets) return <FirstPetCard onAdd={addPet} />;
  const speciesNames = species.map((name) => t(`common.species.${name}`));
  return (
    <View>
      <ChipGroup>
        {eligiblePets.map((pet) => (
          <Chip
            key={pet.id}
            label={pet.name}
            leading={
              <View className="-ms-2">
                <PetPicture pet={pet} size={28} isRound />
              </View>
            }
            isSelected={pet.id === selectedPet?.id}
            onPress={() => selectPet(pet.id)}
          />
        ))}
        <Chip
          label={t('bookings.form.addPet')}
          leading={<Icon name="add" size={18} color="link" />}
          onPress={addPet}
        />
      </ChipGroup>
      {hasIneligiblePets && (
        <Text variant="caption" color="secondaryText">
          {t('bookings.form.acceptedSpecies', {
            species: speciesNames.join(t('bookings.form.listSeparator')),
          })}
        </Text>
      )}
    </View>
  );
}

function FirstPetCard({ onAdd }: { onAdd: () => void }) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Illustration name="catFace" size={48} />
        <View className="flex-1">
          <Text variant="cardTitle">{t('bookings.form.firstPetTitle')}</Text>
          <Text color="secondaryText">{t('bookings.form.firstPetMessage')}</Text>
        </View>
      </View>
      <Button
        label={t('bookings.form.addPet')}
        icon="add"
        variant="outline"
        size="small"
        onPress={onAdd}
      />
    </Card>
  );
}
