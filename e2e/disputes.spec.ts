import { createCompletedVisit, submitProblemReport } from './support/money';
import { expect, findText, test } from './support/test';

test('a reported problem holds the provider’s earning', async ({ openApp }) => {
  const { owner, provider, booking } = await createCompletedVisit();
  const providerPage = await openApp(provider, '/wallet');
  await expect(findText(providerPage, 'General check-up')).toBeVisible();
  const page = await openApp(owner, `/booking?id=${booking.id}`);

  await findText(page, 'Report a problem').click();
  await submitProblemReport(page);

  await expect(findText(page, 'Being reviewed')).toBeVisible();
  await expect(findText(providerPage, 'On hold: problem reported')).toBeVisible();
});
