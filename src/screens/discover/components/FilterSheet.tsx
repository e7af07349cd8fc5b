import { View } from 'react-native';

import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { Field } from '@/components/Field';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { convertToMinor, formatPrice } from '@/format/money';
import { t } from '@/i18n';

import { type Filters, RADIUS_OPTIONS_KM } from '../filters';
import { RatingChip } from './QuickFilters';

const RATING_OPTIONS = [3, 4, 4.5];
const PRICE_OPTIONS = [25, 50, 100, 150, 250];

interface FilterSheetProps {
  filters: Filters;
  onChange: (change: Partial<Filters>) => void;
  onReset: () => void;
  onClose: () => void;
}

/** Each choice applies at once, to the results behind the sheet. */
export function FilterSheet({ filters, onChange, onReset, onClose }: FilterSheetProps) {
  return (
    <Sheet title={t('discover.filters')} onClose={onClose}>
      <Field label={t('discover.distance')}>
        <ChipGroup>
          {RADIUS_OPTIONS_KM.map((radiusKm) => (
            <Chip
              key={radiusKm}
              label={t('common.kilometres', { number: radiusKm })}
              isSelected={filters.radiusKm === radiusKm}
              onPress={() => onChange({ radiusKm })}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label={t('discover.minRating')}>
        <ChipGroup>
          <Chip
            label={t('discover.any')}
            isSelected={!filters.minRating}
            onPress={() => onChange({ minRating: undefined })}
          />
          {RATING_OPTIONS.map((minRating) => (
            <RatingChip
              key={minRating}
              rating={minRating}
              isSelected={filters.minRating === minRating}
              onPress={() => onChange({ minRating })}
            />
          ))}
        </ChipGroup>
      </Field>
      <Field label={t('discover.maxPrice')}>
        <ChipGroup>
          <Chip
            label={t('discover.any')}
            isSelected={!filters.maxPriceMinor}
            onPress={() => onChange({ maxPriceMinor: undefined })}
          />
          {PRICE_OPTIONS.map(convertToMinor).map((maxPriceMinor) => (
            <Chip
              key={maxPriceMinor}
              label={formatPrice(maxPriceMinor)}
              isSelected={filters.maxPriceMinor === maxPriceMinor}
              onPress={() => onChange({ maxPriceMinor })}
            />
          ))}
        </ChipGroup>
      </Field>
      <SwitchRow
        title={t('discover.openNow')}
        value={Boolean(filters.openNow)}
        onChange={(isOn) => onChange({ openNow: isOn || undefined })}
      />
      <View className="flex-row gap-2">
        <Button variant="outline" label={t('discover.reset')} onPress={onReset} />
        <Button label={t('discover.showResults')} onPress={onClose} className="flex-1" />
      </View>
    </Sheet>
  );
}
