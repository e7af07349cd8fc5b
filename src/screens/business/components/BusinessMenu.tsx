import { useNavigation } from '@react-navigation/native';

import type { Business } from '@/api/generated';
import { selectTranslation } from '@/components/BilingualField';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { formatNumber } from '@/format/numbers';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { countOpenDays } from '../weeklyHours';

export function BusinessMenu({ business }: { business: Business }) {
  const navigation = useNavigation();
  const { listing, staffCount, roomCount } = business;
  const describeCount = (count: number, text: string) =>
    count > 0 ? text : t('business.menu.noneYet');
  const openDayCount = countOpenDays(listing.hours);
  return (
    <>
      <Section title={t('business.menu.offers')}>
        <RowCard>
          <Row
            icon="paw-outline"
            title={t('services.title')}
            subtitle={describeCount(
              business.serviceCount,
              t('business.menu.serviceCount', { count: business.serviceCount }),
            )}
            onPress={() => navigation.navigate('Services')}
          />
          <Row
            icon="bag-handle-outline"
            title={t('business.menu.products')}
            subtitle={describeCount(
              business.productCount,
              t('business.menu.productCount', { count: business.productCount }),
            )}
            onPress={() => navigation.navigate('ManageProducts')}
          />
          <Row
            icon="receipt-outline"
            title={t('orders.title')}
            subtitle={t('business.menu.ordersHint')}
            onPress={() => navigation.navigate('Orders')}
          />
        </RowCard>
      </Section>
      <Section title={t('business.menu.schedule')}>
        <RowCard>
          <Row
            icon="time-outline"
            title={t('listing.hours.title')}
            subtitle={describeCount(
              openDayCount,
              t('business.menu.openDays', { count: openDayCount }),
            )}
            onPress={() => navigation.navigate('EditHours')}
          />
          <Row
            icon="people-outline"
            title={t('team.title')}
            subtitle={joinFacts([
              t('business.menu.staffCount', { count: staffCount }),
              roomCount > 0 && t('business.menu.roomCount', { count: roomCount }),
            ])}
            onPress={() => navigation.navigate('Team')}
          />
          <Row
            icon="calendar-clear-outline"
            title={t('timeOff.title')}
            subtitle={t('business.menu.timeOffHint')}
            onPress={() => navigation.navigate('TimeOff')}
          />
          <Row
            icon="options-outline"
            title={t('listing.settings.title')}
            subtitle={t('business.menu.bookingSettingsHint')}
            onPress={() => navigation.navigate('BookingSettings')}
          />
        </RowCard>
      </Section>
      <Section title={t('business.menu.listing')}>
        <RowCard>
          <Row
            icon="storefront-outline"
            title={t('listing.details.title')}
            subtitle={t('business.menu.detailsHint')}
            onPress={() => navigation.navigate('EditListing')}
          />
          <Row
            icon="location-outline"
            title={t('listing.location.title')}
            subtitle={
              listing.address ? selectTranslation(listing.address) : t('business.menu.noneYet')
            }
            onPress={() => navigation.navigate('EditLocation')}
          />
          <Row
            icon="images-outline"
            title={t('listing.gallery.title')}
            subtitle={describeCount(
              business.gallery.length,
              t('business.menu.photoCount', { count: business.gallery.length }),
            )}
            onPress={() => navigation.navigate('EditGallery')}
          />
          <Row
            icon="star-outline"
            title={t('business.menu.reviews')}
            subtitle={describeCount(
              listing.ratingCount,
              joinFacts([
                formatNumber(listing.ratingAverage ?? 0, 1),
                t('business.menu.reviewCount', { count: listing.ratingCount }),
              ]),
            )}
            onPress={() => navigation.navigate('Reviews', { providerId: listing.id })}
          />
        </RowCard>
      </Section>
      <RowCard>
        <Row
          icon="settings-outline"
          title={t('business.menu.settings')}
          subtitle={t('business.menu.settingsHint')}
          onPress={() => navigation.navigate('Settings')}
        />
      </RowCard>
    </>
  );
}
