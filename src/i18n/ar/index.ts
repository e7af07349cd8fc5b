import { auth } from './auth';
import { bookings } from './bookings';
import { business } from './business';
import { calendar } from './calendar';
import { chat } from './chat';
import { common } from './common';
import { discover } from './discover';
import { disputes } from './disputes';
import { legal } from './legal';
import { listing } from './listing';
import { location } from './location';
import { media } from './media';
import { moderation } from './moderation';
import { notifications } from './notifications';
import { orders } from './orders';
import { payments } from './payments';
import { pets } from './pets';
import { premium } from './premium';
import { profile } from './profile';
import { ratings } from './ratings';
import { reels } from './reels';
import { reports } from './reports';
import { services } from './services';
import { setup } from './setup';
import { shop } from './shop';
import { team } from './team';
import { timeOff } from './timeOff';
import { today } from './today';
import { trips } from './trips';
import { wallet } from './wallet';

export const ar = {
  auth,
  bookings,
  business,
  calendar,
  chat,
  common,
  discover,
  disputes,
  legal,
  listing,
  location,
  media,
  moderation,
  notifications,
  orders,
  payments,
  pets,
  premium,
  profile,
  ratings,
  reels,
  reports,
  services,
  setup,
  shop,
  team,
  timeOff,
  today,
  trips,
  wallet,
};
