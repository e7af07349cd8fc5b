export type Params = {
  Cart: undefined;
  Product: { id: string };
  ManageProducts: undefined;
  Addresses: undefined;
};

export const stackScreens = {};
