import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { PetSummary } from '@/api/generated';

export type PetSelection = ReturnType<typeof usePetSelection>;

/** Selects a pet that was just added, else the tapped one, else the only one of `species`. */
export function usePetSelection(
  pets: PetSummary[],
  species: PetSummary['species'][],
  initialPetId?: string,
) {
  const navigation = useNavigation();
  const [tappedId, setTappedId] = useState(initialPetId);
  // The pets that existed when the user left to add one.
  const [knownIds, setKnownIds] = useState<string[] | null>(null);

  const eligiblePets = pets.filter((pet) => species.includes(pet.species));
  const selectedPet =
    eligiblePets.find(({ id }) => knownIds && !knownIds.includes(id)) ??
    eligiblePets.find(({ id }) => id === tappedId) ??
    (eligiblePets.length === 1 ? eligiblePets[0] : undefined);

  return {
    eligiblePets,
    selectedPet,
    hasIneligiblePets: eligiblePets.length < pets.length,
    selectPet: (id: string) => {
      setTappedId(id);
      setKnownIds(null);
    },
    addPet: () => {
      setTappedId(selectedPet?.id);
      setKnownIds(pets.map(({ id }) => id));
      navigation.navigate('AddPet');
    },
  };
}
