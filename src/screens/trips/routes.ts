import { PetsScreen } from '../pets/PetsScreen';

export type Params = {
  Trip: { id: string };
};

export const stackScreens = {};
export const tabScreens = { Trips: PetsScreen };
