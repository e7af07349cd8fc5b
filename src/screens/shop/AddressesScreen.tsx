import { useAddresses } from '@/api/addresses';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { ListSkeleton } from '@/components/Skeleton';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { ADDRESS_ICONS, formatAddress } from './addressFormat';

export function AddressesScreen({ navigation }: ScreenProps<'Addresses'>) {
  const addressesQuery = useAddresses();
  const hasAddresses = Boolean(addressesQuery.data?.items.length);
  const addAction = {
    label: t('shop.addresses.add'),
    onPress: () => navigation.navigate('AddAddress'),
  };
  return (
    <Screen
      title={t('shop.addresses.title')}
      footer={hasAddresses && <Button icon="add" {...addAction} />}
    >
      <QueryView
        query={addressesQuery}
        skeleton={<ListSkeleton count={2} pictureClassName="h-10 w-10" />}
      >
        {({ items }) => (
          <ScreenScroll onRefresh={addressesQuery.refetch}>
            {hasAddresses ? (
              <RowCard>
                {items.map((address) => (
                  <Row
                    key={address.id}
                    icon={ADDRESS_ICONS[address.label]}
                    title={t(`shop.addresses.labels.${address.label}`)}
                    subtitle={formatAddress(address)}
                    onPress={() => navigation.navigate('EditAddress', { id: address.id })}
                  />
                ))}
              </RowCard>
            ) : (
              <EmptyState
                illustration="house"
                accent="pin"
                title={t('shop.addresses.emptyTitle')}
                message={t('shop.addresses.emptyMessage')}
                action={addAction}
              />
            )}
          </ScreenScroll>
        )}
      </QueryView>
    </Screen>
  );
}
