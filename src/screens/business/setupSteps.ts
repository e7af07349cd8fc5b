import type { Business } from '@/api/generated';

/** The guided set-up's forms, in order. A summary follows the last. */
export const FORM_STEPS = ['details', 'location', 'photos', 'hours', 'offer'] as const;

type FormStep = (typeof FORM_STEPS)[number];
export type SetupStep = FormStep | 'summary';

/** The offer step only adds a service or product, so it is skipped when there already is one. */
export function getNextStep(
  step: FormStep,
  missingRequirements?: Business['missingRequirements'],
): SetupStep {
  const nextStep = FORM_STEPS[FORM_STEPS.indexOf(step) + 1] ?? 'summary';
  if (!missingRequirements) return nextStep;
  if (missingRequirements.length === 0) return 'summary';
  return nextStep === 'offer' && !missingRequirements.includes('offer') ? 'summary' : nextStep;
}
