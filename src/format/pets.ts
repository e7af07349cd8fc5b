import type { PetSummary } from '@/api/generated';
import { t } from '@/i18n';

import { formatAge } from './dates';

/** Returns the breed or species, the age and the weight, where known. */
export function listPetFacts(pet: PetSummary): (string | null)[] {
  return [
    pet.breed ?? t(`common.species.${pet.species}`),
    pet.birthDate && formatAge(pet.birthDate),
    pet.weightKg === null ? null : t('common.kilograms', { number: pet.weightKg }),
  ];
}
