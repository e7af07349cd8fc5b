import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setCurrency } from '@/format/money';
import { mockApi } from '@/testing/api';
import { renderScreen } from '@/testing/render';

import { EditServiceScreen } from './ServiceEditorScreens';

const SERVICE_REQUEST = {
  kind: 'visit',
  title: { ar: 'فحص', en: 'Check-up' },
  priceMinor: 19999,
  durationMinutes: 30,
  species: ['cat'],
  isPremiumEligible: true,
  cancelWindowHours: 36,
  isActive: true,
};
const EARNING_QUOTE = {
  earningMinor: 19999,
  premiumEarningMinor: 17999,
  premiumDiscountPercent: 10,
  courierShareMinor: 0,
  ownerFeeMinor: 500,
};

beforeEach(() => setCurrency('SAR', 2));

/** Opens the editor, and returns the body of each save. A save stays pending. */
async function openEditor() {
  const savedBodies = [];
  mockApi({
    'GET /business/services': () => [200, { items: [{ id: 'one', ...SERVICE_REQUEST }] }],
    'GET /business/earning-quote': () => [200, EARNING_QUOTE],
    'PUT /business/services/one': ({ body }) => new Promise(() => savedBodies.push(body)),
  });
  renderScreen(EditServiceScreen, { params: { id: 'one' } });
  await screen.findByText('You earn');
  return savedBodies;
}

const pressSave = () =>
  act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

async function savePrice(text) {
  fireEvent.changeText(screen.getByLabelText('Price'), text);
  await pressSave();
}

test('a discounted service saved unchanged sends its stored values', async () => {
  const savedBodies = await openEditor();

  await pressSave();

  await waitFor(() => expect(savedBodies).toEqual([SERVICE_REQUEST]));
});

test('the earning from a premium member is the figure that the server returns', async () => {
  await openEditor();

  expect(screen.getByText('SAR 179.99')).toBeOnTheScreen();
});

test.each([
  ['١٬٢٥٠٫٥', 125050],
  ['19.99', 1999],
])('typed price %s is sent as %i minor units', async (text, expectedMinor) => {
  const savedBodies = await openEditor();

  await savePrice(text);

  await waitFor(() => expect(savedBodies[0]?.priceMinor).toBe(expectedMinor));
});

test('a price with three decimals shows an error that names the limit', async () => {
  const savedBodies = await openEditor();

  await savePrice('50.005');

  expect(await screen.findByText('Use at most 2 decimals.')).toBeOnTheScreen();
  expect(savedBodies).toEqual([]);
});
