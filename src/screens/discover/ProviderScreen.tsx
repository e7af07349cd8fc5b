import { useState } from 'react';
import { View } from 'react-native';

import { isCommunityMember, useProfile } from '@/api/profile';
import { useProvider } from '@/api/providers';
import { ActionTile } from '@/components/ActionTile';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { computeDistanceKm } from '@/format/geography';
import { t } from '@/i18n';
import { callPhone, openDirections } from '@/navigation/externalLinks';
import type { ScreenProps } from '@/navigation/routes';
import { useOpenChat } from '@/screens/chat/useOpenChat';
import { MediaViewer } from '@/screens/media/MediaViewer';
import { ProviderReviews } from '@/screens/ratings/ProviderReviews';
import { CartButton, ViewCartButton } from '@/screens/shop/CartButton';
import { ProviderCatalog } from '@/screens/shop/ProviderCatalog';
import { useCartItemCount } from '@/stores/cart';
import { useLocation } from '@/stores/location';

import { AddressCard } from './components/AddressCard';
import { FavoriteButton } from './components/FavoriteButton';
import { OpeningHours } from './components/OpeningHours';
import { PendingPhotoFrame } from './components/PendingPhotoFrame';
import { PhotoFrame } from './components/PhotoFrame';
import { ProviderGallery } from './components/ProviderGallery';
import { ProviderHeading } from './components/ProviderHeading';
import { ServiceRow } from './components/ServiceRow';

export function ProviderScreen({ route, navigation }: ScreenProps<'Provider'>) {
  const providerId = route.params.id;
  const providerQuery = useProvider(providerId);
  const { role, premiumDiscountPercent } = useProfile();
  const place = useLocation((state) => state.place);
  const { openChat, isOpening } = useOpenChat();
  const [photoIndex, setPhotoIndex] = useState<number | null>(null);
  const hasCartItems = useCartItemCount(providerId) > 0;
  const detail = providerQuery.data;
  if (!detail) return <PendingPhotoFrame query={providerQuery} />;

  const { provider, services, gallery } = detail;
  const { phone } = provider;
  const isOwner = role === 'owner';
  const openBookingForm = (serviceId?: string) =>
    navigation.navigate('BookingForm', { providerId, serviceId });

  return (
    <PhotoFrame
      title={provider.name}
      gallery={<ProviderGallery provider={provider} photos={gallery} onOpenPhoto={setPhotoIndex} />}
      actions={
        isOwner && (
          <>
            <CartButton variant="surface" />
            <FavoriteButton
              providerId={providerId}
              isStoredFavorite={detail.isFavorite}
              variant="surface"
            />
          </>
        )
      }
      footer={
        isOwner && (
          <View className="flex-row gap-2">
            <Button
              variant="outline"
              icon="chatbubble-outline"
              label={t('common.message')}
              isLoading={isOpening}
              onPress={() => openChat({ providerId })}
              className={hasCartItems || services.length > 0 ? '' : 'flex-1'}
            />
            {hasCartItems && <ViewCartButton providerId={providerId} className="flex-1" />}
            {!hasCartItems && services.length > 0 && (
              <Button
                label={t('common.book')}
                onPress={() => openBookingForm()}
                className="flex-1"
              />
            )}
          </View>
        )
      }
    >
      <View className="gap-3">
        <ProviderHeading
          detail={detail}
          distanceKm={place ? computeDistanceKm(place, provider) : undefined}
        />
        <View className="flex-row gap-2">
          {phone && (
            <ActionTile
              icon="call-outline"
              label={t('common.call')}
              onPress={() => callPhone(phone)}
            />
          )}
          <ActionTile
            icon="navigate-outline"
            label={t('common.directions')}
            onPress={() => openDirections(provider)}
          />
          {isCommunityMember(role) && (
            <ActionTile
              icon="play-circle-outline"
              label={t('common.tabs.Reels')}
              onPress={() => navigation.navigate('ProviderReels', { providerId })}
            />
          )}
        </View>
      </View>
      {services.length > 0 && (
        <Section title={t('discover.services')}>
          <RowCard>
            {services.map((service) => (
              <ServiceRow
                key={service.id}
                service={service}
                discountPercent={premiumDiscountPercent}
                onBook={isOwner ? () => openBookingForm(service.id) : undefined}
              />
            ))}
          </RowCard>
        </Section>
      )}
      {detail.hasProducts && <ProviderCatalog providerId={providerId} />}
      {provider.description && (
        <Section title={t('discover.about')}>
          <Text color="secondaryText" className="-mt-2">
            {provider.description}
          </Text>
        </Section>
      )}
      <ProviderReviews providerId={providerId} />
      <Section title={t('discover.hours')}>
        <OpeningHours hours={provider.hours} />
      </Section>
      <Section title={t('discover.address')}>
        <AddressCard provider={provider} onPress={() => openDirections(provider)} />
      </Section>
      {photoIndex !== null && (
        <MediaViewer
          items={gallery}
          initialIndex={photoIndex}
          onClose={() => setPhotoIndex(null)}
        />
      )}
    </PhotoFrame>
  );
}
