import type { Vaccination } from '@/api/generated';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Section } from '@/components/Section';
import { t } from '@/i18n';

import { findUrgentStatus } from '../vaccinations';
import { EmptySection } from './EmptySection';
import { VaccinationRow } from './VaccinationRow';

interface VaccinationSectionProps {
  vaccinations: Vaccination[];
  onAdd: () => void;
  onEdit: (id: string) => void;
  onFindClinic: () => void;
}

export function VaccinationSection({
  vaccinations,
  onAdd,
  onEdit,
  onFindClinic,
}: VaccinationSectionProps) {
  return (
    <Section
      title={t('pets.vaccinations.title')}
      action={
        <Button
          variant="text"
          size="small"
          icon="add"
          label={t('pets.vaccinations.addShort')}
          accessibilityLabel={t('pets.vaccinations.add')}
          onPress={onAdd}
        />
      }
    >
      {vaccinations.length === 0 ? (
        <EmptySection illustration="syringe" message={t('pets.vaccinations.empty')} />
      ) : (
        <RowCard>
          {vaccinations.map((vaccination) => (
            <VaccinationRow
              key={vaccination.id}
              vaccination={vaccination}
              onPress={() => onEdit(vaccination.id)}
            />
          ))}
        </RowCard>
      )}
      {findUrgentStatus(vaccinations) && (
        <Button
          icon="medkit-outline"
          label={t('pets.vaccinations.findClinic')}
          onPress={onFindClinic}
        />
      )}
    </Section>
  );
}
