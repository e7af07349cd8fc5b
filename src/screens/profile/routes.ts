export type Params = {
  Settings: undefined;
};

export const stackScreens = {};
export const tabScreens = {};
