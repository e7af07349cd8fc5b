import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { usePets } from '@/api/pets';
import { useProfile, useProfileQuery } from '@/api/profile';
import { useBalance } from '@/api/wallet';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { QueryFallback } from '@/components/QueryView';
import { Row } from '@/components/Row';
import { ScreenScroll } from '@/components/ScreenScroll';
import { Section } from '@/components/Section';
import { ListSkeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { formatMoney } from '@/format/money';
import { t } from '@/i18n';

import { PetList } from '../pets/components/PetList';
import { PremiumRow } from './components/PremiumRow';

const MAX_VISIBLE_PET_COUNT = 3;

export function OwnerMenu() {
  const { navigate } = useNavigation();
  const profile = useProfile();
  const profileQuery = useProfileQuery();
  const petsQuery = usePets();
  const balanceQuery = useBalance();
  const pets = petsQuery.data?.items;
  const addPet = () => navigate('AddPet');
  const refresh = () =>
    Promise.all([profileQuery.refetch(), petsQuery.refetch(), balanceQuery.refetch()]);

  return (
    <ScreenScroll onRefresh={refresh}>
      <Section
        title={t('pets.title')}
        action={
          Boolean(pets?.length) && (
            <Button variant="text" size="small" icon="add" label={t('pets.add')} onPress={addPet} />
          )
        }
      >
        {pets ? (
          <PetList
            pets={pets.slice(0, MAX_VISIBLE_PET_COUNT)}
            onOpen={(id) => navigate('Pet', { id })}
            onAdd={addPet}
          />
        ) : (
          <QueryFallback isInline query={petsQuery} skeleton={<ListSkeleton count={2} />} />
        )}
        {pets && pets.length > MAX_VISIBLE_PET_COUNT && (
          <Button
            variant="outline"
            size="small"
            label={t('common.seeAll')}
            onPress={() => navigate('Pets')}
          />
        )}
      </Section>
      <RowCard>
        <Row
          icon="wallet-outline"
          title={t('common.tabs.WalletTab')}
          trailing={
            balanceQuery.data && <BalanceValue amountMinor={balanceQuery.data.totalMinor} />
          }
          onPress={() => navigate('Wallet')}
        />
        <PremiumRow profile={profile} onPress={() => navigate('Premium')} />
        <Row
          icon="heart-outline"
          title={t('profile.favorites')}
          onPress={() => navigate('Favorites')}
        />
        <Row
          icon="location-outline"
          title={t('profile.addresses')}
          onPress={() => navigate('Addresses')}
        />
        <Row
          icon="settings-outline"
          tone="neutral"
          title={t('profile.settings')}
          onPress={() => navigate('Settings')}
        />
      </RowCard>
    </ScreenScroll>
  );
}

function BalanceValue({ amountMinor }: { amountMinor: number }) {
  return (
    <View className="flex-row items-center gap-2">
      <Text isStrong color="link">
        {formatMoney(amountMinor)}
      </Text>
      <Icon name="chevron-forward" size={18} color="secondaryText" />
    </View>
  );
}
