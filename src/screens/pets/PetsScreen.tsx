import { useNavigation } from '@react-navigation/native';

import { usePets } from '@/api/pets';
import { IconButton } from '@/components/IconButton';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { ListSkeleton } from '@/components/Skeleton';
import { t } from '@/i18n';

import { PetList } from './components/PetList';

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
        {({ items }) => (
          <ScreenScroll onRefresh={petsQuery.refetch}>
            <PetList
              pets={items}
              onOpen={(id) => navigation.navigate('Pet', { id })}
              onAdd={addPet}
            />
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
