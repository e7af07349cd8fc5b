import { useNavigation } from '@react-navigation/native';

import { usePets } from '@/api/pets';
import { RowCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PetPicture } from '@/components/PetPicture';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { ListSkeleton } from '@/components/Skeleton';
import { listPetFacts } from '@/format/pets';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

export function PetsScreen() {
  const navigation = useNavigation();
  const petsQuery = usePets();
  const addPet = () => navigation.navigate('AddPet');
  return (
    <Screen
      title={t('pets.title')}
      headerAction={
        <IconButton icon="add" variant="header" label={t('pets.add')} onPress={addPet} />
      }
    >
      <QueryView query={petsQuery} skeleton={<ListSkeleton count={2} />}>
        {({ items: pets }) => (
          <ScreenScroll onRefresh={petsQuery.refetch}>
            {pets.length === 0 ? (
              <EmptyState
                illustration="cat"
                accent="yarn"
                title={t('pets.emptyTitle')}
                message={t('pets.emptyMessage')}
                action={{ label: t('pets.add'), onPress: addPet }}
              />
            ) : (
              <RowCard>
                {pets.map((pet) => (
                  <Row
                    key={pet.id}
                    leading={<PetPicture pet={pet} size={56} />}
                    title={pet.name}
                    subtitle={joinFacts(listPetFacts(pet))}
                    onPress={() => navigation.navigate('EditPet', { id: pet.id })}
                  />
                ))}
              </RowCard>
            )}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
