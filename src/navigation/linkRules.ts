// A link can come from any app or web page, so its route and query are checked before use.
import { isMatch } from 'date-fns/isMatch';

import * as business from '@/screens/business/routes';
import { FORM_STEPS } from '@/screens/business/setupSteps';
import * as moderation from '@/screens/moderation/routes';

import type { STACK_SCREENS, StackParams } from './routes';
import { type Role, TAB_ICONS, type TabName, TABS_BY_ROLE } from './tabs';

type RouteName = keyof typeof STACK_SCREENS;
type RouteNameWithParams = {
  [Name in RouteName]: undefined extends StackParams[Name] ? never : Name;
}[RouteName];

const REQUIRED_PARAMS: { [Name in RouteNameWithParams]: keyof StackParams[Name] } = {
  AddResource: 'kind',
  AssignTrip: 'id',
  Booking: 'id',
  BookingForm: 'providerId',
  Catalog: 'providerId',
  ChangeContact: 'method',
  Conversation: 'id',
  EditAddress: 'id',
  EditPet: 'id',
  EditProduct: 'id',
  EditResource: 'id',
  EditService: 'id',
  ModerationAccount: 'id',
  ModerationPurchase: 'id',
  Order: 'id',
  Pet: 'id',
  Product: 'id',
  Provider: 'id',
  ProviderReels: 'providerId',
  Reel: 'id',
  Reschedule: 'id',
  Reviews: 'providerId',
  Trip: 'id',
  Vaccination: 'petId',
};

const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;

/** A route that is not listed is open to every role, and the server authorises its record. */
const EXCLUSIVE_ROUTES: Record<Role, string[]> = {
  owner: [
    'AddAddress',
    'AddPet',
    'Addresses',
    'BookingForm',
    'Cart',
    'EditAddress',
    'EditPet',
    'Favorites',
    'Pets',
    'Premium',
    'Reschedule',
    'Vaccination',
  ] satisfies RouteName[],
  provider: [
    ...Object.keys(business.stackScreens),
    ...(['AddProduct', 'EditProduct', 'ManageProducts'] satisfies RouteName[]),
  ],
  courier: ['PastTrips'] satisfies RouteName[],
  moderator: Object.keys(moderation.stackScreens),
};

function isRouteAllowed(name: string, role: Role): boolean {
  if (name in TAB_ICONS) return TABS_BY_ROLE[role].includes(name as TabName);
  const isExclusive = Object.values(EXCLUSIVE_ROUTES).some((names) => names.includes(name));
  return !isExclusive || EXCLUSIVE_ROUTES[role].includes(name);
}

function isParamValid(name: string, value: unknown): boolean {
  if (typeof value !== 'string') return false;
  switch (name) {
    case 'date':
      return value.length === 'yyyy-MM-dd'.length && isMatch(value, 'yyyy-MM-dd');
    case 'isNew':
      return value === 'true';
    case 'kind':
      return ['staff', 'room'].includes(value);
    case 'method':
      return ['phone', 'email'].includes(value);
    case 'step':
      return [...FORM_STEPS, 'summary'].includes(value);
    default:
      return (name === 'id' || name.endsWith('Id')) && UUID_PATTERN.test(value);
  }
}

/** Returns the valid entries of `params`, or null when `role` cannot open the route with them. */
export function validateLink(name: string, params: object, role: Role): object | null {
  const validParams = Object.fromEntries(
    Object.entries(params).filter(([key, value]) => isParamValid(key, value)),
  );
  const requiredParam: string | undefined = REQUIRED_PARAMS[name as RouteNameWithParams];
  const isComplete = requiredParam === undefined || requiredParam in validParams;
  return isComplete && isRouteAllowed(name, role) ? validParams : null;
}
