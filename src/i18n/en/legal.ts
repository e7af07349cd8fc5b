export const legal = {
  terms: {
    title: 'Terms',
    service: {
      heading: 'What Rifqa does',
      text: 'Rifqa connects pet owners with independent clinics, shops, carers and couriers. Each provider is responsible for its own services and products. In an emergency, call a clinic directly.',
    },
    payments: {
      heading: 'Prices and payment',
      text: 'Prices include tax, and you see the full total before you pay. Card details go to the payment processor and never reach Rifqa.',
    },
    cancellation: {
      heading: 'Cancellation and refunds',
      text: 'You get a full refund if you cancel before the provider accepts or before the deadline shown on your booking, or if the provider declines or cancels. If something goes wrong, report a problem from the booking or order.',
    },
    content: {
      heading: 'What you post',
      text: 'Post only what you have the right to share. We may hide content, or suspend an account, for abuse, spam or cruelty to animals.',
    },
  },
  privacy: {
    title: 'Privacy notice',
    collected: {
      heading: 'What we keep',
      text: 'Your name and contact details, your pets, addresses, bookings, orders, payments and messages, and what you post. Your location is used to find providers near you. We remove location tags from photos and videos.',
    },
    shared: {
      heading: 'Who sees it',
      text: 'A provider sees your name and your pet’s details when you book, and its medical notes only while that booking is active. A courier sees your address and phone only during your trip. Reels, comments and reviews are public. Crash reports carry only your account number.',
    },
    retention: {
      heading: 'Deleting your account',
      text: 'You can delete your account in Settings. Your pets, photos, messages and reels are removed within 30 days. Bookings and payments are kept without your name, for accounting.',
    },
    contact: { heading: 'Questions', text: 'Write to %{supportEmail}.' },
  },
};
