import { AddPetScreen } from './AddPetScreen';
import { EditPetScreen } from './EditPetScreen';
import { PetScreen } from './PetScreen';
import { PetsScreen } from './PetsScreen';
import { VaccinationScreen } from './VaccinationScreen';

export type Params = {
  Pets: undefined;
  Pet: { id: string };
  AddPet: undefined;
  EditPet: { id: string };
  Vaccination: { petId: string; id?: string };
};

export const stackScreens = {
  Pets: PetsScreen,
  Pet: PetScreen,
  AddPet: AddPetScreen,
  EditPet: EditPetScreen,
  Vaccination: VaccinationScreen,
};
