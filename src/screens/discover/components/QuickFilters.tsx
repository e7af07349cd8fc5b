import { View } from 'react-native';

import { Chip, ChipRow } from '@/components/Chip';
import { Icon } from '@/components/Icon';
import { isolateLeftToRight } from '@/format/text';
import { t } from '@/i18n';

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

export function RatingChip({
  rating,
  isSelected,
  onPress,
}: {
  rating: number;
  isSelected: boolean;
  onPress: () => void;
}) {
  return (
    <Chip
      isMultiple
      label={isolateLeftToRight(`${rating}+`)}
      accessibilityLabel={t('discover.ratedAtLeast', { rating })}
      leading={<Icon name="star" size={14} color="star" />}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

export function QuickFilters({
  filters,
  isMapShown,
  onChange,
  onOpenFilters,
  onToggleMap,
}: QuickFiltersProps) {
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
      <RatingChip
        rating={filters.minRating ?? QUICK_MIN_RATING}
        isSelected={Boolean(filters.minRating)}
        onPress={() => onChange({ minRating: filters.minRating ? undefined : QUICK_MIN_RATING })}
      />
      {onToggleMap && (
        <View className="ms-auto">
          <Chip
            icon={isMapShown ? 'list' : 'map-outline'}
            label={t(isMapShown ? 'discover.list' : 'discover.map')}
            onPress={onToggleMap}
          />
        </View>
      )}
    </ChipRow>
  );
}
