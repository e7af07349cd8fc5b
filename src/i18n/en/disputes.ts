export const disputes = {
  report: 'Report a problem',
  deadline: 'Until %{time}',
  explanation:
    'We hold the money while our team looks into it. If we agree, you get a full refund.',
  category: 'What went wrong?',
  categories: {
    not_provided: 'I didn’t get it',
    not_as_described: 'Not as described',
    pet_safety: 'My pet’s safety',
    other: 'Something else',
  },
  text: 'Tell us what happened',
  textHint: 'Our team and the provider will read this.',
  send: 'Send report',
  sent: 'We’ve got your report.',
  loadFailed: 'We couldn’t load problem reports.',
  reported: 'Problem reported',
  statuses: { open: 'Being reviewed', refunded: 'Accepted', rejected: 'Not accepted' },
  outcomes: {
    owner: {
      open: 'We’re holding the money, and will let you know what we decide.',
      refunded: 'You get a full refund.',
      rejected: 'We looked into it and can’t offer a refund.',
    },
    provider: {
      open: 'Your earning is on hold until our team decides.',
      refunded: 'The customer gets a full refund, so this earns nothing.',
      rejected: 'We closed the report, and your earning is no longer on hold.',
    },
  },
  decision: 'From our team: %{reason}',
  errors: {
    already_disputed: 'You’ve already reported a problem with this.',
    dispute_window_closed: 'A problem can no longer be reported for this.',
  },
  fieldErrors: { problem_required: 'Choose the closest one.' },
};
