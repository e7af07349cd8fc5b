import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';

import { RADIUS_OPTIONS_KM } from '../filters';

interface NoResultsProps {
  radiusKm: number;
  isFiltered: boolean;
  onRadiusChange: (radiusKm: number) => void;
  onClearFilters: () => void;
  onChangePlace: () => void;
}

export function NoResults({
  radiusKm,
  isFiltered,
  onRadiusChange,
  onClearFilters,
  onChangePlace,
}: NoResultsProps) {
  const widerRadiusKm = RADIUS_OPTIONS_KM.find((option) => option > radiusKm);
  return (
    <EmptyState
      illustration="dog"
      accent="magnifier"
      title={t('discover.emptyTitle', { radiusKm })}
      message={t(isFiltered ? 'discover.emptyFilteredMessage' : 'discover.emptyMessage')}
      action={
        widerRadiusKm
          ? {
              label: t('discover.widen', { radiusKm: widerRadiusKm }),
              onPress: () => onRadiusChange(widerRadiusKm),
            }
          : { label: t('location.title'), onPress: onChangePlace }
      }
    >
      {isFiltered && (
        <Button variant="text" label={t('discover.clearFilters')} onPress={onClearFilters} />
      )}
    </EmptyState>
  );
}
