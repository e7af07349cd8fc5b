import { type PropsWithChildren, type ReactNode, useState } from 'react';

import type { Account } from '@/api/generated';
import { useCouriers } from '@/api/moderation';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Pill } from '@/components/Pill';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { ListSkeleton } from '@/components/Skeleton';
import { useDebouncedValue } from '@/forms/useDebouncedValue';
import { t } from '@/i18n';

import { formatContact, getAccountName } from '../labels';
import { AccountStatePill } from './AccountCard';

interface CourierDirectoryProps extends PropsWithChildren {
  title: string;
  /** Omits the couriers who are suspended or have not signed up. */
  isAssignable?: boolean;
  footer?: ReactNode;
  onSelect: (courier: Account) => void;
}

/** A whole screen that lists and searches couriers. */
export function CourierDirectory({
  title,
  isAssignable = false,
  footer,
  onSelect,
  children,
}: CourierDirectoryProps) {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const couriersQuery = useCouriers(query, isAssignable);
  return (
    <Screen
      title={title}
      footer={footer}
      offlineMessage={t('moderation.offline')}
      header={
        <SearchField
          label={t('moderation.couriers.search')}
          placeholder={t('moderation.couriers.search')}
          value={searchText}
          onChange={setSearchText}
        />
      }
    >
      <PagedList
        query={couriersQuery}
        skeleton={<ListSkeleton pictureClassName="h-10 w-10" />}
        empty={
          <EmptyState
            illustration="scooter"
            title={t(query ? 'moderation.lookup.emptyTitle' : 'moderation.couriers.emptyTitle')}
            message={t(query ? 'moderation.couriers.noMatch' : 'moderation.couriers.emptyMessage')}
          />
        }
        renderItem={({ account, activeTripCount }) => (
          <Card className="px-3">
            <Row
              leading={<Avatar person={account} />}
              title={getAccountName(account)}
              subtitle={
                account.name ? formatContact(account) : t('moderation.couriers.notSignedIn')
              }
              trailing={<AvailabilityPill account={account} activeTripCount={activeTripCount} />}
              onPress={() => onSelect(account)}
            />
          </Card>
        )}
      />
      {children}
    </Screen>
  );
}

function AvailabilityPill({
  account,
  activeTripCount,
}: {
  account: Account;
  activeTripCount: number;
}) {
  if (account.suspendedAt || !account.name) return <AccountStatePill account={account} />;
  return activeTripCount === 0 ? (
    <Pill label={t('moderation.couriers.free')} />
  ) : (
    <Pill label={t('moderation.couriers.trips', { count: activeTripCount })} tone="warning" />
  );
}
