import { getOrderStage } from './orderStage';

test.each([
  ['preparing', 'assigned', 'preparing'],
  ['preparing', 'failed', 'delivery_failed'],
  ['out_for_delivery', 'picked_up', 'out_for_delivery'],
  ['out_for_delivery', 'failed', 'delivery_failed'],
  ['out_for_delivery', 'assigned', 'delivery_failed'],
])('order status %s with trip status %s is stage %s', (status, tripStatus, expectedStage) => {
  const order = { status, payment: { status: 'succeeded' }, trip: { status: tripStatus } };

  expect(getOrderStage(order)).toBe(expectedStage);
});
