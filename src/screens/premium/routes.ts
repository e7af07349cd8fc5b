export type Params = {
  Premium: undefined;
};

export const stackScreens = {};
