import type { Vaccination } from '@/api/generated';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { formatFullDate } from '@/format/dates';
import { t } from '@/i18n';

import { getDueStatus } from '../vaccinations';

interface VaccinationRowProps {
  vaccination: Vaccination;
  onPress?: () => void;
}

export function VaccinationRow({ vaccination, onPress }: VaccinationRowProps) {
  const { name, givenOn, dueOn } = vaccination;
  const status = getDueStatus(vaccination);
  const lines = [
    dueOn && t('pets.vaccinations.dueLine', { date: formatFullDate(dueOn) }),
    givenOn && t('pets.vaccinations.givenLine', { date: formatFullDate(givenOn) }),
  ];
  return (
    <Row
      title={name}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={status && <Pill label={status.label} tone={status.tone} />}
      onPress={onPress}
    />
  );
}
