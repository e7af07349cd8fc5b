import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useAddresses } from '@/api/addresses';
import { RowCard } from '@/components/Card';
import { Field } from '@/components/Field';
import { MenuSheet } from '@/components/MenuSheet';
import { QueryFallback } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

import { ADDRESS_ICONS, formatAddress } from './addressFormat';

interface AddressPickerProps {
  label: string;
  /** The id of a saved address. */
  value: string | null;
  onChange: (addressId: string) => void;
  error?: string;
}

/** Chooses one of the owner's addresses. An address added from here is chosen at once. */
export function AddressPicker({ label, value, onChange, error }: AddressPickerProps) {
  const navigation = useNavigation();
  const addressesQuery = useAddresses();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const addresses = addressesQuery.data?.items ?? [];
  const selected = addresses.find(({ id }) => id === value);

  function addAddress() {
    const knownIds = new Set(addresses.map(({ id }) => id));
    const unsubscribe = navigation.addListener('focus', async () => {
      unsubscribe();
      const { data } = await addressesQuery.refetch();
      const added = data?.items.find(({ id }) => !knownIds.has(id));
      if (added) onChange(added.id);
    });
    navigation.navigate('AddAddress');
  }

  function renderChoice() {
    const openMenu = () => setIsMenuOpen(true);
    if (addresses.length === 0)
      return <Row icon="add" title={t('shop.addresses.add')} onPress={addAddress} />;
    if (!selected)
      return <Row icon="location-outline" title={t('shop.addresses.choose')} onPress={openMenu} />;
    return (
      <Row
        icon={ADDRESS_ICONS[selected.label]}
        title={t(`shop.addresses.labels.${selected.label}`)}
        subtitle={formatAddress(selected)}
        trailing={
          <Text color="link" isStrong>
            {t('common.change')}
          </Text>
        }
        onPress={openMenu}
      />
    );
  }

  return (
    <Field label={label} error={error}>
      {addressesQuery.data ? (
        <RowCard>{renderChoice()}</RowCard>
      ) : (
        <QueryFallback
          query={addressesQuery}
          isInline
          skeleton={<ListSkeleton count={1} pictureClassName="h-10 w-10" />}
        />
      )}
      {isMenuOpen && (
        <MenuSheet
          title={label}
          onClose={() => setIsMenuOpen(false)}
          options={[
            ...addresses.map((address) => ({
              icon: ADDRESS_ICONS[address.label],
              label: t(`shop.addresses.labels.${address.label}`),
              description: formatAddress(address),
              isSelected: address.id === value,
              onPress: () => onChange(address.id),
            })),
            { icon: 'add', label: t('shop.addresses.add'), onPress: addAddress },
          ]}
        />
      )}
    </Field>
  );
}
