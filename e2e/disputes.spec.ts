import { createCompletedVisit, submitProblemReport } from './support/money';
import { expect, fillField, findText, test } from './support/test';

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

test('closing the report keeps its text', async ({ openApp }) => {
  const { owner, booking } = await createCompletedVisit();
  const page = await openApp(owner, `/booking?id=${booking.id}`);
  await findText(page, 'Report a problem').click();
  await fillField(page, 'Tell us what happened', 'We waited an hour.');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await findText(page, 'Report a problem').click();

  await expect(page.getByRole('textbox', { name: 'Tell us what happened' })).toHaveValue(
    'We waited an hour.',
  );
});
