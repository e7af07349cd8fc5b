import { useDeletePet, usePet, useUpdatePet } from '@/api/pets';
import { Button } from '@/components/Button';
import { askConfirmation } from '@/components/Dialog';
import { PendingScreen } from '@/components/PendingScreen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { PetForm } from './components/PetForm';

export function EditPetScreen({ route, navigation }: ScreenProps<'EditPet'>) {
  const path = { id: route.params.id };
  const petQuery = usePet(path.id);
  const updatePet = useUpdatePet();
  const deletePet = useDeletePet();
  const pet = petQuery.data;
  if (!pet) return <PendingScreen title={t('pets.edit')} query={petQuery} />;

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('pets.deleteTitle', { name: pet.name }),
      message: t('pets.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletePet.mutate({ path }, { onSuccess: () => navigation.goBack() });
  };

  return (
    <PetForm
      title={t('pets.edit')}
      pet={pet}
      onSave={(body) => updatePet.mutateAsync({ path, body }).then(() => navigation.goBack())}
    >
      <Button
        variant="dangerText"
        label={t('pets.delete')}
        isLoading={deletePet.isPending}
        onPress={confirmDeletion}
      />
    </PetForm>
  );
}
