import type { BookingCard } from '@/api/generated';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { type PagedQuery, usePagedItems } from '@/components/PagedList';
import { ProviderCover } from '@/components/ProviderCover';
import { QueryFallback } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { ListSkeleton } from '@/components/Skeleton';
import { formatFullDate } from '@/format/dates';
import { joinLines } from '@/format/text';
import { t } from '@/i18n';

import { EmptySection } from './EmptySection';

interface VisitSectionProps {
  query: PagedQuery<BookingCard>;
  onOpen: (bookingId: string) => void;
}

export function VisitSection({ query, onOpen }: VisitSectionProps) {
  const visits = usePagedItems(query.data);
  return (
    <Section title={t('pets.visits')}>
      {!query.data && (
        <QueryFallback isInline query={query} skeleton={<ListSkeleton count={2} />} />
      )}
      {query.data && visits.length === 0 && (
        <EmptySection illustration="stethoscope" message={t('pets.visitsEmpty')} />
      )}
      {visits.length > 0 && (
        <RowCard>
          {visits.map((visit) => (
            <Row
              key={visit.id}
              leading={<ProviderCover provider={visit.provider} size={56} />}
              title={visit.title}
              subtitle={joinLines([visit.provider.name, formatFullDate(visit.startAt)])}
              onPress={() => onOpen(visit.id)}
            />
          ))}
        </RowCard>
      )}
      {query.hasNextPage && (
        <Button
          variant="outline"
          size="small"
          label={t('pets.moreVisits')}
          isLoading={query.isFetching}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
