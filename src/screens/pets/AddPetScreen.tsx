import { useNavigation } from '@react-navigation/native';

import { useCreatePet } from '@/api/pets';
import { t } from '@/i18n';

import { PetForm } from './components/PetForm';

export function AddPetScreen() {
  const navigation = useNavigation();
  const createPet = useCreatePet();
  return (
    <PetForm
      title={t('pets.add')}
      onSave={(body) => createPet.mutateAsync({ body }).then(() => navigation.goBack())}
    />
  );
}
