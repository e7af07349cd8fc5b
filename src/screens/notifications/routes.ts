export type Params = {
  Notifications: undefined;
};

export const stackScreens = {};
