export type Params = {
  Wallet: undefined;
};

export const stackScreens = {};
export const tabScreens = {};
