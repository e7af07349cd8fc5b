import { PastTripsScreen } from './PastTripsScreen';
import { TripScreen } from './TripScreen';
import { TripsScreen } from './TripsScreen';

export type Params = {
  Trip: { id: string };
  PastTrips: undefined;
};

export const stackScreens = { Trip: TripScreen, PastTrips: PastTripsScreen };
export const tabScreens = { Trips: TripsScreen };
