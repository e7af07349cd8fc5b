import { useState } from 'react';
import { View } from 'react-native';

import { usePetVisits } from '@/api/bookings';
import { useDeletePet, usePet } from '@/api/pets';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { askConfirmation } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { PendingPhotoFrame } from '../discover/components/PendingPhotoFrame';
import { PhotoFrame } from '../discover/components/PhotoFrame';
import { MediaGrid, MediaGridCell, MediaTile } from '../media/MediaTile';
import { MediaViewer } from '../media/MediaViewer';
import { PetBanner } from './components/PetBanner';
import { PetFacts } from './components/PetFacts';
import { VaccinationSection } from './components/VaccinationSection';
import { VisitSection } from './components/VisitSection';

export function PetScreen({ route, navigation }: ScreenProps<'Pet'>) {
  const { id } = route.params;
  const deletePet = useDeletePet();
  // A refetch after the deletion would show the not-found state while the screen closes.
  const petQuery = usePet(id, { enabled: deletePet.isIdle || deletePet.isError });
  const visitsQuery = usePetVisits(id);
  const [viewerIndex, setViewerIndex] = useState<number | null>(null);
  const pet = petQuery.data;
  if (!pet) return <PendingPhotoFrame query={petQuery} />;

  const editPet = () => navigation.navigate('EditPet', { id });
  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('pets.deleteTitle', { name: pet.name }),
      message: t('pets.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletePet.mutate({ path: { id } }, { onSuccess: () => navigation.goBack() });
  };

  return (
    <PhotoFrame
      title={pet.name}
      gallery={<PetBanner pet={pet} onView={() => setViewerIndex(0)} onAddPhoto={editPet} />}
      actions={
        <IconButton
          icon="create-outline"
          variant="surface"
          label={t('pets.edit')}
          onPress={editPet}
        />
      }
    >
      <PetFacts pet={pet} />
      <VaccinationSection
        vaccinations={pet.vaccinations}
        onAdd={() => navigation.navigate('Vaccination', { petId: id })}
        onEdit={(vaccinationId) =>
          navigation.navigate('Vaccination', { petId: id, id: vaccinationId })
        }
        onFindClinic={() => navigation.navigate('NearbyClinics')}
      />
      {pet.notes && (
        <Section title={t('pets.notes')}>
          <Card className="gap-2 p-4">
            <Text>{pet.notes}</Text>
            <Text variant="caption" color="secondaryText">
              {t('pets.notesHint')}
            </Text>
          </Card>
        </Section>
      )}
      {pet.gallery.length > 1 && (
        <Section title={t('pets.gallery')}>
          <MediaGrid>
            {pet.gallery.map((media, index) => (
              <MediaGridCell key={media.id}>
                <MediaTile media={media} index={index} onPress={() => setViewerIndex(index)} />
              </MediaGridCell>
            ))}
          </MediaGrid>
        </Section>
      )}
      <VisitSection
        query={visitsQuery}
        onOpen={(bookingId) => navigation.navigate('Booking', { id: bookingId })}
      />
      <View>
        <Button
          variant="dangerText"
          label={t('pets.delete')}
          isLoading={deletePet.isPending}
          onPress={confirmDeletion}
        />
        {viewerIndex !== null && (
          <MediaViewer
            items={pet.gallery}
            initialIndex={viewerIndex}
            onClose={() => setViewerIndex(null)}
          />
        )}
      </View>
    </PhotoFrame>
  );
}
