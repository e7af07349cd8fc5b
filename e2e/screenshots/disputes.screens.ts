import { t } from '@/i18n';

import { callApi, createUser } from '../support/api';
import { createCompletedVisit, submitProblemReport } from '../support/money';
import { test } from '../support/screenshots';
import { expect, findText, tapButton } from '../support/test';

test('problem report', async ({ openApp, capture }) => {
  const { owner, provider, booking } = await createCompletedVisit();
  const page = await openApp(owner, `/booking?id=${booking.id}`);
  await findText(page, t('disputes.report')).evaluate((element) => element.scrollIntoView());
  await capture(page, 'entry');

  await findText(page, t('disputes.report')).click();
  await tapButton(page, t('disputes.send'));
  await expect(findText(page, t('disputes.fieldErrors.problem_required'))).toBeVisible();
  await capture(page, 'form-invalid');

  await submitProblemReport(page);
  await findText(page, t('disputes.outcomes.owner.open')).scrollIntoViewIfNeeded();
  await capture(page, 'open');

  const providerPage = await openApp(provider, `/booking?id=${booking.id}`);
  await findText(providerPage, t('disputes.outcomes.provider.open')).scrollIntoViewIfNeeded();
  await capture(providerPage, 'provider');
});

for (const [action, status] of [
  ['refund_dispute', 'refunded'],
  ['reject_dispute', 'rejected'],
] as const) {
  test(`${status} report`, async ({ openApp, capture }) => {
    const { owner, provider, booking } = await createCompletedVisit();
    const { dispute } = await callApi(owner, 'POST', `/payments/${booking.paymentId}/dispute`, {
      category: 'not_as_described',
      text: 'The visit took five minutes.',
    });
    const moderator = await createUser({ role: 'moderator' });
    await callApi(moderator, 'POST', `/moderation/disputes/${dispute.id}/actions`, {
      action,
      reason: 'We spoke to the clinic.',
    });

    for (const [side, user] of [
      ['owner', owner],
      ['provider', provider],
    ] as const) {
      const page = await openApp(user, `/booking?id=${booking.id}`);
      await findText(page, t('disputes.reported')).evaluate((element) =>
        element.scrollIntoView({ block: 'center' }),
      );
      await capture(page, `${status}-${side}`);
    }
  });
}
