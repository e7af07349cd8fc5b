import { findFocusedRoute } from '@react-navigation/native';

import { createLinking } from './linking';

const ID = '00000000-0000-4000-8000-000000000007';

function resolveLink(path, role) {
  const { getStateFromPath, config } = createLinking(role);
  return getStateFromPath(path, config);
}

test('a link opens its screen above the tabs', () => {
  expect(resolveLink(`booking?id=${ID}`, 'owner').routes).toMatchObject([
    { name: 'Tabs' },
    { name: 'Booking', params: { id: ID } },
  ]);
});

test.each([
  'booking',
  'booking?id=',
  'booking?id=..',
  'booking?id=%',
  `booking?id=${ID}&id=${ID}`,
  'change-contact?method=fax',
  'add-resource?kind=constructor',
])('%s lacks a valid required parameter, and is ignored', (path) => {
  expect(resolveLink(path, 'provider')).toBeUndefined();
});

test.each([
  ['add-time-off?date=2027-02-31', {}],
  ['add-time-off?date=2027-2-3', {}],
  ['add-time-off?date=2027-02-28', { date: '2027-02-28' }],
  ['business-setup?step=last', {}],
  [`booking?id=${ID}&isNew=false&total=1`, { id: ID }],
])('%s keeps only its valid parameters', (path, expected) => {
  expect(findFocusedRoute(resolveLink(path, 'provider')).params).toEqual(expected);
});

test.each([
  ['add-service', 'owner'],
  ['today', 'owner'],
  ['audit-log', 'provider'],
  ['add-pet', 'courier'],
  ['settings', undefined],
])('%s is ignored for the role %s', (path, role) => {
  expect(resolveLink(path, role)).toBeUndefined();
});

test('the return link of the payment page leaves the current screen open', () => {
  expect(resolveLink('payment-return', 'owner')).toBeUndefined();
});
