import { auth } from './auth';
import { bookings } from './bookings';
import { business } from './business';
import { chat } from './chat';
import { common } from './common';
import { discover } from './discover';
import { disputes } from './disputes';
import { legal } from './legal';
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
import { shop } from './shop';
import { trips } from './trips';
import { wallet } from './wallet';

export const ar = {
  auth,
  bookings,
  business,
  chat,
  common,
  discover,
  disputes,
  legal,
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
  shop,
  trips,
  wallet,
};
