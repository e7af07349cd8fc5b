import { useAddresses, useDeleteAddress, useUpdateAddress } from '@/api/addresses';
import { Button } from '@/components/Button';
import { askConfirmation } from '@/components/Dialog';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { AddressForm } from './components/AddressForm';

export function EditAddressScreen({ route, navigation }: ScreenProps<'EditAddress'>) {
  const path = { id: route.params.id };
  const addressesQuery = useAddresses();
  const updateAddress = useUpdateAddress();
  const deleteAddress = useDeleteAddress();
  const address = addressesQuery.data?.items.find(({ id }) => id === path.id);
  if (!address) {
    return (
      <Screen title={t('shop.addresses.edit')}>
        <QueryView query={addressesQuery}>
          {() => (
            <ScreenScroll>
              <EmptyState illustration="magnifier" title={t('common.notFoundTitle')} />
            </ScreenScroll>
          )}
        </QueryView>
      </Screen>
    );
  }

  const confirmDeletion = async () => {
    const isConfirmed = await askConfirmation({
      title: t('shop.addresses.deleteTitle'),
      message: t('shop.addresses.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteAddress.mutate({ path }, { onSuccess: () => navigation.goBack() });
  };

  return (
    <AddressForm
      title={t('shop.addresses.edit')}
      address={address}
      isDeleted={deleteAddress.isPending || deleteAddress.isSuccess}
      onSave={(body) => updateAddress.mutateAsync({ path, body }).then(() => navigation.goBack())}
    >
      <Button
        variant="dangerText"
        label={t('shop.addresses.delete')}
        isLoading={deleteAddress.isPending}
        onPress={confirmDeletion}
      />
    </AddressForm>
  );
}
