export const premium = {
  title: 'Rifqa Premium',
  headline: 'Save %{percent} on your pet’s care',
  activeHeadline: 'You’re saving %{percent} with Premium',
  tagline: 'Check-ups, grooming, stays and more, for all your pets.',
  activeUntil: 'Active until %{date}',
  endedOn: 'Your Premium ended on %{date}.',
  period: '%{duration} of Premium',
  extension: 'Add %{duration}',
  periodEnd: 'Until %{date}',
  howItWorks: 'How it works',
  benefits: {
    discount: {
      title: 'Taken off at checkout',
      detail: 'On every service marked Premium, as often as you book. Shop orders aren’t included.',
    },
    kept: {
      title: 'Book ahead and keep it',
      detail: 'A booking keeps its discount even if Premium ends before the visit.',
    },
    noRenewal: {
      title: 'Never renews by itself',
      detail: 'You pay once. Extend early, and the new days are added to the ones you have.',
    },
  },
  grantedNote: 'This larger discount is a gift from Rifqa. You can buy Premium once it ends.',
  paidTitle: 'You’re all set',
  paidMessage: 'Your discount applies to your next booking.',
  findServices: 'Find a service',
  errors: {
    premium_granted: 'You already have a larger discount. You can buy Premium once it ends.',
    payment_under_review: 'Your bank is still confirming your last payment.',
  },
};
