import { PetsScreen } from '../pets/PetsScreen';

export type Params = {
  AuditLog: undefined;
};

export const stackScreens = {};
export const tabScreens = { Operations: PetsScreen };
