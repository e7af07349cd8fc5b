import type { OwnResource } from '@/api/generated';

import { AddTimeOffScreen } from './AddTimeOffScreen';
import { BusinessScreen } from './BusinessScreen';
import { BusinessSetupScreen } from './BusinessSetupScreen';
import { CalendarScreen } from './CalendarScreen';
import {
  BookingSettingsScreen,
  EditGalleryScreen,
  EditHoursScreen,
  EditListingScreen,
  EditLocationScreen,
} from './ListingEditorScreens';
import { AddResourceScreen, EditResourceScreen } from './ResourceEditorScreens';
import { AddServiceScreen, EditServiceScreen } from './ServiceEditorScreens';
import { ServicesScreen } from './ServicesScreen';
import type { SetupStep } from './setupSteps';
import { TeamScreen } from './TeamScreen';
import { TimeOffScreen } from './TimeOffScreen';
import { TodayScreen } from './TodayScreen';

export type Params = {
  BusinessSetup: { step?: SetupStep } | undefined;
  EditListing: undefined;
  EditLocation: undefined;
  EditGallery: undefined;
  EditHours: undefined;
  BookingSettings: undefined;
  Services: undefined;
  AddService: undefined;
  EditService: { id: string };
  Team: undefined;
  AddResource: { kind: OwnResource['kind'] };
  EditResource: { id: string };
  TimeOff: undefined;
  AddTimeOff: { date?: string } | undefined;
};

export const stackScreens = {
  BusinessSetup: BusinessSetupScreen,
  EditListing: EditListingScreen,
  EditLocation: EditLocationScreen,
  EditGallery: EditGalleryScreen,
  EditHours: EditHoursScreen,
  BookingSettings: BookingSettingsScreen,
  Services: ServicesScreen,
  AddService: AddServiceScreen,
  EditService: EditServiceScreen,
  Team: TeamScreen,
  AddResource: AddResourceScreen,
  EditResource: EditResourceScreen,
  TimeOff: TimeOffScreen,
  AddTimeOff: AddTimeOffScreen,
};

export const tabScreens = {
  Today: TodayScreen,
  Calendar: CalendarScreen,
  Business: BusinessScreen,
};
