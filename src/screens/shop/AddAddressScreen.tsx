import { useCreateAddress } from '@/api/addresses';
import { useProfile } from '@/api/profile';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { AddressForm } from './components/AddressForm';

export function AddAddressScreen({ navigation }: ScreenProps<'AddAddress'>) {
  const createAddress = useCreateAddress();
  return (
    <AddressForm
      title={t('shop.addresses.add')}
      defaultPhone={useProfile().phone}
      onSave={(body) => createAddress.mutateAsync({ body }).then(() => navigation.goBack())}
    />
  );
}
