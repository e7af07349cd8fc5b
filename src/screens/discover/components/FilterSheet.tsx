import { View } from 'react-native';

import { Button } from '@/components/Button';
import { ChipField } from '@/components/ChipField';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { convertToMinor, formatPrice } from '@/format/money';
import { isolateLeftToRight } from '@/format/text';
import { t } from '@/i18n';

import { type Filters, RADIUS_OPTIONS_KM } from '../filters';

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
  const anyOption = { value: null, label: t('discover.any') };
  const ratingOptions = RATING_OPTIONS.map((value) => ({
    value,
    label: isolateLeftToRight(`${value}+`),
    leading: <Icon name="star" size={14} color="star" />,
  }));
  const priceOptions = PRICE_OPTIONS.map(convertToMinor).map((value) => ({
    value,
    label: formatPrice(value),
  }));
  return (
    <Sheet title={t('discover.filters')} onClose={onClose}>
      <ChipField
        label={t('discover.distance')}
        options={RADIUS_OPTIONS_KM.map((value) => ({
          value,
          label: t('common.kilometres', { number: value }),
        }))}
        value={filters.radiusKm}
        onChange={(radiusKm) => onChange({ radiusKm })}
      />
      <ChipField
        label={t('discover.minRating')}
        options={[anyOption, ...ratingOptions]}
        value={filters.minRating ?? null}
        onChange={(value) => onChange({ minRating: value ?? undefined })}
      />
      <ChipField
        label={t('discover.maxPrice')}
        options={[anyOption, ...priceOptions]}
        value={filters.maxPriceMinor ?? null}
        onChange={(value) => onChange({ maxPriceMinor: value ?? undefined })}
      />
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
