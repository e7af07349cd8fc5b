import { View } from 'react-native';

import type { PetSummary } from '@/api/generated';
import { SPECIES_ILLUSTRATIONS } from '@/theme/illustrations';

import { Illustration } from './Illustration';
import { MediaImage } from './MediaImage';

interface PetPictureProps {
  pet: Pick<PetSummary, 'species' | 'cover'>;
  size: number;
  isRound?: boolean;
}

/** A pet's photo, or the illustration of its species. */
export function PetPicture({ pet, size, isRound = false }: PetPictureProps) {
  return (
    <View
      className={`items-center justify-center overflow-hidden bg-warning-fill ${isRound ? 'rounded-full' : 'rounded-xl'}`}
      style={{ width: size, height: size }}
    >
      {pet.cover ? (
        <MediaImage media={pet.cover} />
      ) : (
        <Illustration name={SPECIES_ILLUSTRATIONS[pet.species]} size={size * 0.72} />
      )}
    </View>
  );
}
