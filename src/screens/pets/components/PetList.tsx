import { View } from 'react-native';

import type { OwnPet } from '@/api/generated';
import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';

import { PetCard } from './PetCard';

interface PetListProps {
  pets: OwnPet[];
  onOpen: (id: string) => void;
  onAdd: () => void;
}

export function PetList({ pets, onOpen, onAdd }: PetListProps) {
  if (pets.length === 0) {
    return (
      <EmptyState
        illustration="dogFace"
        accent="heart"
        title={t('pets.emptyTitle')}
        message={t('pets.emptyMessage')}
        action={{ label: t('pets.add'), onPress: onAdd }}
      />
    );
  }
  return (
    <View className="gap-3">
      {pets.map((pet) => (
        <PetCard key={pet.id} pet={pet} onPress={() => onOpen(pet.id)} />
      ))}
    </View>
  );
}
