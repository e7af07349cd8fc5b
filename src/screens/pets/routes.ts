import { AddPetScreen } from './AddPetScreen';
import { EditPetScreen } from './EditPetScreen';
import { PetsScreen } from './PetsScreen';

export type Params = {
  Pets: undefined;
  Pet: { id: string };
  AddPet: undefined;
  EditPet: { id: string };
};

export const stackScreens = { Pets: PetsScreen, AddPet: AddPetScreen, EditPet: EditPetScreen };
