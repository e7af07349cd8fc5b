import type { Vaccination } from '@/api/generated';
import type { Tone } from '@/components/tones';
import { countDaysFromToday } from '@/format/dates';
import { t } from '@/i18n';
import type { Species } from '@/theme/illustrations';

const DUE_SOON_DAYS = 30;
const CAT_VACCINES = ['rabies', 'fvrcp', 'leukaemia'] as const;
const DOG_VACCINES = ['rabies', 'dhpp', 'leptospirosis', 'kennelCough'] as const;

interface DueStatus {
  label: string;
  tone: Tone;
  needsVisit: boolean;
}

/** Returns null for a vaccine with no next dose. */
export function getDueStatus({ givenOn, dueOn }: Vaccination): DueStatus | null {
  if (!dueOn) return null;
  const dayCount = countDaysFromToday(dueOn);
  if (dayCount < 0) {
    return { label: t('pets.vaccinations.overdue'), tone: 'danger', needsVisit: true };
  }
  if (dayCount <= DUE_SOON_DAYS) {
    const label =
      dayCount === 0
        ? t('pets.vaccinations.dueToday')
        : t('pets.vaccinations.dueIn', { count: dayCount });
    return { label, tone: 'warning', needsVisit: true };
  }
  return givenOn
    ? { label: t('pets.vaccinations.upToDate'), tone: 'success', needsVisit: false }
    : { label: t('pets.vaccinations.planned'), tone: 'neutral', needsVisit: false };
}

/** Returns the status of the first vaccine that needs a visit. The API sorts by due date. */
export function findUrgentStatus(vaccinations: Vaccination[]) {
  for (const vaccination of vaccinations) {
    const status = getDueStatus(vaccination);
    if (status?.needsVisit) return { ...status, vaccine: vaccination.name };
  }
  return null;
}

export function listCommonVaccines(species: Species): string[] {
  if (species !== 'cat' && species !== 'dog') return [];
  const vaccines = species === 'cat' ? CAT_VACCINES : DOG_VACCINES;
  return vaccines.map((vaccine) => t(`pets.vaccinations.common.${vaccine}`));
}
