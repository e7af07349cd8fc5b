export type Params = {
  Reviews: { providerId: string };
};

export const stackScreens = {};
