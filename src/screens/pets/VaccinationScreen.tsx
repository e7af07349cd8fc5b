import type { VaccinationRequest } from '@/api/generated';
import {
  useCreateVaccination,
  useDeleteVaccination,
  usePet,
  useUpdateVaccination,
} from '@/api/pets';
import { askConfirmation } from '@/components/Dialog';
import { PendingScreen } from '@/components/PendingScreen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { VaccinationForm } from './components/VaccinationForm';

export function VaccinationScreen({ route, navigation }: ScreenProps<'Vaccination'>) {
  const { petId, id } = route.params;
  const petQuery = usePet(petId);
  const createVaccination = useCreateVaccination();
  const updateVaccination = useUpdateVaccination();
  const deleteVaccination = useDeleteVaccination();
  const title = t(id ? 'pets.vaccinations.edit' : 'pets.vaccinations.add');
  const pet = petQuery.data;
  if (!pet) return <PendingScreen title={title} query={petQuery} />;

  const vaccination = pet.vaccinations.find((item) => item.id === id);
  const path = vaccination && { id: petId, vaccination_id: vaccination.id };

  const save = async (body: VaccinationRequest) => {
    await (path
      ? updateVaccination.mutateAsync({ path, body })
      : createVaccination.mutateAsync({ path: { id: petId }, body }));
    navigation.goBack();
  };

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('pets.deleteTitle', { name: vaccination?.name }),
      message: t('pets.vaccinations.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && path)
      deleteVaccination.mutate({ path }, { onSuccess: () => navigation.goBack() });
  };

  return (
    <VaccinationForm
      title={title}
      species={pet.species}
      vaccination={vaccination}
      isDeleting={!deleteVaccination.isIdle && !deleteVaccination.isError}
      onSave={save}
      onDelete={confirmDeletion}
    />
  );
}
