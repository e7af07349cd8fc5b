import { useLookup } from '@/api/moderation';
import { RowCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { ScreenScroll } from '@/components/ScreenScroll';
import { ListSkeleton } from '@/components/Skeleton';
import { t } from '@/i18n';

import { AccountRow, ListingRow, PurchaseRow } from './RecordRows';

export function LookupResults({ query }: { query: string }) {
  const lookupQuery = useLookup(query);
  return (
    <QueryView query={lookupQuery} skeleton={<ListSkeleton count={2} />}>
      {({ accounts, purchases, listings }) => {
        const rows = [
          ...accounts.map((account) => <AccountRow key={account.id} account={account} />),
          ...purchases.map((purchase) => <PurchaseRow key={purchase.id} purchase={purchase} />),
          ...listings.map((listing) => <ListingRow key={listing.id} listing={listing} />),
        ];
        return (
          <ScreenScroll onRefresh={lookupQuery.refetch}>
            {rows.length > 0 ? (
              <RowCard>{rows}</RowCard>
            ) : (
              <EmptyState
                illustration="magnifier"
                title={t('moderation.lookup.emptyTitle')}
                message={t('moderation.lookup.emptyMessage')}
              />
            )}
          </ScreenScroll>
        );
      }}
    </QueryView>
  );
}
