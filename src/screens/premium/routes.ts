import { PremiumScreen } from './PremiumScreen';

export type Params = {
  Premium: undefined;
};

export const stackScreens = { Premium: PremiumScreen };
