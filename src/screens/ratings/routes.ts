import { ReviewsScreen } from './ReviewsScreen';

export type Params = {
  Reviews: { providerId: string };
};

export const stackScreens = { Reviews: ReviewsScreen };
