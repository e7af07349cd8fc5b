import { PetsScreen } from '../pets/PetsScreen';

export type Params = {
  Provider: { id: string };
  Favorites: undefined;
  Location: undefined;
};

export const stackScreens = {};
export const tabScreens = { Discover: PetsScreen };
