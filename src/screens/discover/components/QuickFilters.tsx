import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { isolateLeftToRight } from '@/format/text';
import { t } from '@/i18n';
import { useIsNarrow } from '@/theme/useIsNarrow';

import type { Filters } from '../filters';

const QUICK_MIN_RATING = 4;

interface QuickFiltersProps {
  filters: Filters;
  isMapShown: boolean;
  onChange: (change: Partial<Filters>) => void;
  onOpenFilters: () => void;
  /** Omitted when no map is available. */
  onToggleMap?: () => void;
}

function MapToggle({ isMapShown, onPress }: { isMapShown: boolean; onPress: () => void }) {
  const icon = isMapShown ? 'list' : 'map-outline';
  const label = t(isMapShown ? 'discover.list' : 'discover.map');
  return useIsNarrow() ? (
    <IconButton
      variant="surface"
      icon={icon}
      label={label}
      onPress={onPress}
      className="border-[1.5px] border-border"
    />
  ) : (
    <Chip icon={icon} label={label} onPress={onPress} />
  );
}

export function QuickFilters({
  filters,
  isMapShown,
  onChange,
  onOpenFilters,
  onToggleMap,
}: QuickFiltersProps) {
  const rating = filters.minRating ?? QUICK_MIN_RATING;
  return (
    <ChipRow>
      <Chip
        label={t('common.kilometres', { number: filters.radiusKm })}
        trailingIcon="chevron-down"
        onPress={onOpenFilters}
      />
      <Chip
        isMultiple
        label={t('discover.openNow')}
        isSelected={Boolean(filters.openNow)}
        onPress={() => onChange({ openNow: filters.openNow ? undefined : true })}
      />
      <Chip
        isMultiple
        label={isolateLeftToRight(`${rating}+`)}
        accessibilityLabel={t('discover.ratedAtLeast', { rating })}
        leading={<Icon name="star" size={14} color="star" />}
        isSelected={Boolean(filters.minRating)}
        onPress={() => onChange({ minRating: filters.minRating ? undefined : QUICK_MIN_RATING })}
      />
      {onToggleMap && (
        <View className="ms-auto justify-center">
          <MapToggle isMapShown={isMapShown} onPress={onToggleMap} />
        </View>
      )}
    </ChipRow>
  );
}
