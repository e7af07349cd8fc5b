import { usePet, useUpdatePet } from '@/api/pets';
import { PendingScreen } from '@/components/PendingScreen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { PetForm } from './components/PetForm';

export function EditPetScreen({ route, navigation }: ScreenProps<'EditPet'>) {
  const path = { id: route.params.id };
  const petQuery = usePet(path.id);
  const updatePet = useUpdatePet();
  if (!petQuery.data) return <PendingScreen title={t('pets.edit')} query={petQuery} />;
  return (
    <PetForm
      title={t('pets.edit')}
      pet={petQuery.data}
      onSave={(body) => updatePet.mutateAsync({ path, body }).then(() => navigation.goBack())}
    />
  );
}
