import { useNavigation } from '@react-navigation/native';

import { useOrderQueue } from '@/api/orders';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Section } from '@/components/Section';
import { t } from '@/i18n';

import { ShopOrderCard } from './components/ShopOrderCard';

/** The shop's active orders, new ones first. Renders nothing when it has none. */
export function OrderQueue() {
  const navigation = useNavigation();
  const { data, error, refetch } = useOrderQueue();
  if (!data && error) {
    return (
      <Notice
        message={t('orders.queueFailed')}
        action={<Button variant="text" size="small" label={t('common.retry')} onPress={refetch} />}
      />
    );
  }
  if (!data?.items.length) return null;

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
