import { DiscoverScreen } from './DiscoverScreen';
import { FavoritesScreen } from './FavoritesScreen';
import { LocationScreen } from './LocationScreen';
import { NearbyClinicsScreen } from './NearbyClinicsScreen';
import { ProviderScreen } from './ProviderScreen';

export type Params = {
  Provider: { id: string };
  Favorites: undefined;
  Location: undefined;
  NearbyClinics: undefined;
};

export const stackScreens = {
  Provider: ProviderScreen,
  Favorites: FavoritesScreen,
  Location: LocationScreen,
  NearbyClinics: NearbyClinicsScreen,
};
export const tabScreens = { Discover: DiscoverScreen };
