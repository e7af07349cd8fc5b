import { useNavigation } from '@react-navigation/native';

import { useOrderQueue } from '@/api/orders';
import { Button } from '@/components/Button';
import { RetryNotice } from '@/components/RetryNotice';
import { Section } from '@/components/Section';
import { t } from '@/i18n';

import { ShopOrderCard } from './components/ShopOrderCard';

/** The shop's active orders, new ones first. Renders nothing when it has none. */
export function OrderQueue() {
  const navigation = useNavigation();
  const query = useOrderQueue();
  const { data } = query;
  if (!data) return <RetryNotice query={query} message={t('orders.queueFailed')} />;
  if (data.items.length === 0) return null;

  const oldestFirst = [...data.items].reverse();
  const newViews = oldestFirst.filter(({ order }) => order.status === 'placed');
  const acceptedViews = oldestFirst.filter(({ order }) => order.status !== 'placed');
  return (
    <Section
      title={t('orders.title')}
      badgeCount={newViews.length}
      action={
        <Button
          variant="text"
          size="small"
          label={t('common.seeAll')}
          onPress={() => navigation.navigate('Orders')}
        />
      }
    >
      {[...newViews, ...acceptedViews].map((view) => (
        <ShopOrderCard key={view.order.id} {...view} />
      ))}
    </Section>
  );
}
