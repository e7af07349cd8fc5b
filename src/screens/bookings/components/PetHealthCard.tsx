import { View } from 'react-native';

import type { PetHealth, PetSummary } from '@/api/generated';
import { RowCard } from '@/components/Card';
import { PetPicture } from '@/components/PetPicture';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { listPetFacts } from '@/format/pets';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { VaccinationRow } from '../../pets/components/VaccinationRow';

interface PetHealthCardProps {
  pet: PetSummary;
  /** Null unless the booking is pending or confirmed. */
  health: PetHealth | null;
}

/** The pet as its provider sees it. */
export function PetHealthCard({ pet, health }: PetHealthCardProps) {
  return (
    <RowCard>
      <Row
        leading={<PetPicture pet={pet} size={48} />}
        title={pet.name}
        subtitle={joinFacts(listPetFacts(pet))}
      />
      {health && (
        <View accessible className="px-1 py-3">
          <Text variant="caption" color="secondaryText">
            {t('bookings.detail.medicalNotes')}
          </Text>
          <Text color={health.notes ? 'primaryText' : 'secondaryText'}>
            {health.notes ?? t('bookings.detail.noMedicalNotes')}
          </Text>
        </View>
      )}
      {health && health.vaccinations.length > 0 && (
        <View className="px-1 pt-3">
          <Text variant="caption" color="secondaryText">
            {t('bookings.detail.vaccinations')}
          </Text>
          {health.vaccinations.map((vaccination) => (
            <VaccinationRow key={vaccination.id} vaccination={vaccination} />
          ))}
        </View>
      )}
    </RowCard>
  );
}
