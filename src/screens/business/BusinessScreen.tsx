import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useBusiness, useUpdateListing } from '@/api/business';
import type { Listing } from '@/api/generated';
import { ActionTile } from '@/components/ActionTile';
import { selectTranslation } from '@/components/BilingualField';
import { RowCard } from '@/components/Card';
import { askConfirmation } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ProviderCover } from '@/components/ProviderCover';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { ListSkeleton } from '@/components/Skeleton';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/Toast';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { BusinessGate } from './components/BusinessGate';
import { BusinessMenu } from './components/BusinessMenu';
import { ListingStatus } from './components/ListingStatus';

export function BusinessScreen() {
  const navigation = useNavigation();
  const { refetch } = useBusiness();
  const settingsButton = (
    <IconButton
      icon="settings-outline"
      variant="header"
      label={t('business.menu.settings')}
      onPress={() => navigation.navigate('Settings')}
    />
  );
  return (
    <BusinessGate
      title={t('common.tabs.Business')}
      headerAction={settingsButton}
      skeleton={<ListSkeleton count={6} pictureClassName="h-10 w-10" />}
    >
      {(business) => (
        <Screen
          header={
            <View className="flex-row items-center gap-3">
              <ListingHeading listing={business.listing} />
              {settingsButton}
            </View>
          }
        >
          <ScreenScroll onRefresh={refetch}>
            <ListingStatus business={business} />
            <Shortcuts listing={business.listing} />
            {!business.listing.suspendedAt && business.missingRequirements.length === 0 && (
              <VisibilitySwitch listing={business.listing} />
            )}
            <BusinessMenu business={business} />
          </ScreenScroll>
        </Screen>
      )}
    </BusinessGate>
  );
}

function getStatusLabel({ suspendedAt, isListed, isActive }: Listing): string {
  if (suspendedAt) return t('business.status.suspended');
  if (isListed) return t('business.status.live');
  return t(isActive ? 'business.status.draft' : 'business.status.paused');
}

function ListingHeading({ listing }: { listing: Listing }) {
  return (
    <>
      <ProviderCover provider={listing} size={56} />
      <View className="flex-1">
        <Text role="heading" variant="header" color="onHeader" numberOfLines={2}>
          {selectTranslation(listing.name)}
        </Text>
        <View className="flex-row items-center gap-1">
          {listing.isVerified && <Icon name="shield-checkmark" size={14} color="onHeader" />}
          <Text variant="caption" color="onHeader" className="shrink">
            {joinFacts([
              listing.isVerified && t('business.status.verified'),
              t(`common.categories.${listing.category}`),
              getStatusLabel(listing),
            ])}
          </Text>
        </View>
      </View>
    </>
  );
}

function Shortcuts({ listing }: { listing: Listing }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row gap-2">
      {listing.latitude !== null && (
        <ActionTile
          icon="eye-outline"
          label={t('business.menu.preview')}
          onPress={() => navigation.navigate('Provider', { id: listing.id })}
        />
      )}
      <ActionTile
        icon="videocam-outline"
        label={t('business.menu.postReel')}
        onPress={() => navigation.navigate('PostReel')}
      />
      <ActionTile
        icon="wallet-outline"
        label={t('business.menu.wallet')}
        onPress={() => navigation.navigate('Wallet')}
      />
    </View>
  );
}

function VisibilitySwitch({ listing }: { listing: Listing }) {
  const updateListing = useUpdateListing();

  async function changeVisibility(isActive: boolean) {
    const isConfirmed =
      isActive ||
      (await askConfirmation({
        title: t('business.status.pauseTitle'),
        message: t('business.status.pauseMessage'),
        confirmLabel: t('business.status.pause'),
      }));
    if (isConfirmed) updateListing.mutate({ body: { isActive } }, { onError: showErrorToast });
  }

  return (
    <RowCard>
      <SwitchRow
        title={t('business.status.visible')}
        subtitle={t('business.status.visibleHint')}
        value={listing.isActive}
        onChange={changeVisibility}
      />
    </RowCard>
  );
}
