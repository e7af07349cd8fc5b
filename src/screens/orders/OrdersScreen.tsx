import { useState } from 'react';

import { type OrderTab, useOrders } from '@/api/orders';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { t } from '@/i18n';

import { ShopOrderCard } from './components/ShopOrderCard';

const TABS: OrderTab[] = ['upcoming', 'past', 'cancelled'];

/** Every order of a shop. */
export function OrdersScreen() {
  const [tab, setTab] = useState<OrderTab>('upcoming');
  const options = TABS.map((value) => ({ value, label: t(`orders.tabs.${value}`) }));
  return (
    <Screen title={t('orders.title')}>
      <PagedList
        query={useOrders(tab)}
        header={<SegmentedControl options={options} value={tab} onChange={setTab} />}
        renderItem={(view) => <ShopOrderCard {...view} />}
        empty={
          <EmptyState
            illustration="package"
            accent="sparkles"
            title={t(`orders.emptyTitles.${tab}`)}
            message={t('orders.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
