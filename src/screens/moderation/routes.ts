import { PetsScreen } from '../pets/PetsScreen';

export type Params = {
  AuditLog: undefined;
  ModerationAccount: { id: string };
};

export const stackScreens = {};
export const tabScreens = { Operations: PetsScreen };
