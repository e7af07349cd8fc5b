export type Params = {
  BlockedUsers: undefined;
};

export const stackScreens = {};
export const tabScreens = {};
