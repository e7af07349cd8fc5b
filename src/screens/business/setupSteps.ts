/** The guided set-up's forms, in order. A summary follows the last. */
export const FORM_STEPS = ['details', 'location', 'photos', 'hours', 'offer'] as const;

export type FormStep = (typeof FORM_STEPS)[number];
export type SetupStep = FormStep | 'summary';
