import { View } from 'react-native';

import type { Pet } from '@/api/generated';
import { Button } from '@/components/Button';
import { Icon } from '@/components/Icon';
import { Illustration } from '@/components/Illustration';
import { MediaImage } from '@/components/MediaImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import { SPECIES_ILLUSTRATIONS } from '@/theme/illustrations';

import { GALLERY_HEIGHT } from '../../discover/components/ProviderGallery';
import { StatusBarScrim } from '../../discover/components/StatusBarScrim';

// A wide crop of a portrait photo keeps its upper part, where the face usually is.
const COVER_POSITION = { top: '15%', left: '50%' };

interface PetBannerProps {
  pet: Pet;
  onView: () => void;
  onAddPhoto: () => void;
}

/** The pet's cover, or the illustration of its species with an invitation to add one. */
export function PetBanner({ pet, onView, onAddPhoto }: PetBannerProps) {
  if (!pet.cover) {
    return (
      <View
        className="items-center justify-end gap-2 bg-header pb-9"
        style={{ height: GALLERY_HEIGHT }}
      >
        <View className="h-32 w-32 items-center justify-center rounded-full bg-accent">
          <Illustration name={SPECIES_ILLUSTRATIONS[pet.species]} size={100} />
        </View>
        <Button
          variant="onHeader"
          size="small"
          icon="camera-outline"
          label={t('media.add.photo')}
          onPress={onAddPhoto}
        />
      </View>
    );
  }
  return (
    <Touchable
      label={t('pets.viewGallery', { name: pet.name })}
      onPress={onView}
      className="bg-track"
      style={{ height: GALLERY_HEIGHT }}
    >
      <MediaImage media={pet.cover} size="display" contentPosition={COVER_POSITION} />
      <StatusBarScrim />
      <View className="absolute bottom-9 end-4 flex-row items-center gap-1.5 rounded-full bg-scrim px-2.5 py-1">
        <Icon name={pet.cover.kind === 'video' ? 'play' : 'images'} size={14} color="white" />
        <Text variant="caption" color="white" isStrong>
          {pet.gallery.length}
        </Text>
      </View>
    </Touchable>
  );
}
