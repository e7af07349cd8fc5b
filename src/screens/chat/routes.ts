export type Params = {
  Conversation: { id: string };
};

export const stackScreens = {};
export const tabScreens = {};
