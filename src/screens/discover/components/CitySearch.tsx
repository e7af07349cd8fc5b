import { useState } from 'react';

import { useCitySearch } from '@/api/cities';
import type { City } from '@/api/generated';
import { RowCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryFallback } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { SearchField } from '@/components/SearchField';
import { ListSkeleton } from '@/components/Skeleton';
import { useDebouncedValue } from '@/forms/useDebouncedValue';
import { t } from '@/i18n';
import { getPlaceName } from '@/stores/location';

const MAX_CITY_COUNT = 8;

export function CitySearch({ onSelect }: { onSelect: (city: City) => void }) {
  const [text, setText] = useState('');
  const citiesQuery = useCitySearch(useDebouncedValue(text));
  const cities = citiesQuery.data?.items.slice(0, MAX_CITY_COUNT);
  return (
    <>
      <SearchField
        label={t('location.searchLabel')}
        placeholder={t('location.searchLabel')}
        value={text}
        onChange={setText}
      />
      {!cities && (
        <QueryFallback
          isInline
          query={citiesQuery}
          skeleton={<ListSkeleton pictureClassName="h-10 w-10" />}
        />
      )}
      {cities?.length === 0 && (
        <EmptyState
          illustration="worldMap"
          title={t('location.noCityTitle')}
          message={t('location.noCityMessage')}
        />
      )}
      {cities && cities.length > 0 && (
        <RowCard>
          {cities.map((city) => (
            <Row
              key={city.id}
              icon="business-outline"
              title={getPlaceName(city)}
              subtitle={city.countryName}
              onPress={() => onSelect(city)}
            />
          ))}
        </RowCard>
      )}
    </>
  );
}
