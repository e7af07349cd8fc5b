export const setup = {
  title: 'Set up your business',
  invitation: 'Five short steps, and pet owners nearby can find you and book.',
  start: 'Get started',
  stepNumber: 'Step %{number} of %{total}',
  previous: 'Previous',
  publish: 'Publish',
  steps: {
    details: 'Tell owners who you are',
    location: 'Where do they find you?',
    photos: 'Show them around',
    hours: 'When are you open?',
    offer: 'What do you offer?',
  },
  addProduct: 'Add a product',
  firstProductTitle: 'Add your first product',
  firstProductMessage: 'Your shop appears in search as soon as it has one product for sale.',
  liveTitle: 'You’re live!',
  liveMessage: 'Pet owners nearby can now find %{name}. We’ll tell you when one needs you.',
  teamHint: 'Each person or room takes its own bookings',
  previewHint: 'See your page as an owner does',
  checklist: {
    title: {
      one: 'One step left to appear in search',
      other: '%{count} steps to appear in search',
    },
    location: 'Add your map pin and address',
    hours: 'Set your opening hours',
    offer: 'Add a service or product',
  },
  errors: {
    listing_exists: 'You already have a listing. Open Business to edit it.',
  },
};
