export type Params = {
  ProviderReels: { providerId: string };
  Reel: { id: string };
  PostReel: undefined;
};

export const stackScreens = {};
export const tabScreens = {};
