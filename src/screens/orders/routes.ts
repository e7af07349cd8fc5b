export type Params = {
  Order: { id: string };
};

export const stackScreens = {};
