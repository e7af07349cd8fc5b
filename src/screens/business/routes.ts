import { PetsScreen } from '../pets/PetsScreen';

export type Params = {
  BusinessSetup: undefined;
};

export const stackScreens = {};
export const tabScreens = { Today: PetsScreen };
