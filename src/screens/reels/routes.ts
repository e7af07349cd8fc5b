import { PostReelScreen } from './PostReelScreen';
import { ReelScreen } from './ReelScreen';
import { ProviderReelsScreen, ReelsScreen } from './ReelsScreen';

export type Params = {
  ProviderReels: { providerId: string };
  Reel: { id: string };
  PostReel: undefined;
};

export const stackScreens = {
  ProviderReels: ProviderReelsScreen,
  Reel: ReelScreen,
  PostReel: PostReelScreen,
};
export const tabScreens = { Reels: ReelsScreen };
