import { useNavigation } from '@react-navigation/native';

import type { Business } from '@/api/generated';
import { selectTranslation } from '@/components/BilingualField';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { ScreenScroll } from '@/components/ScreenScroll';
import { t } from '@/i18n';

import { ListingStatus } from './ListingStatus';

export function SetupSummary({ business }: { business: Business }) {
  const navigation = useNavigation();
  const { listing } = business;
  return (
    <Screen
      title={t('setup.title')}
      footer={<Button label={t('common.done')} onPress={() => navigation.goBack()} />}
    >
      <ScreenScroll>
        <ListingStatus business={business} />
        {listing.isListed && (
          <>
            <EmptyState
              illustration="party"
              title={t('setup.liveTitle')}
              message={t('setup.liveMessage', { name: selectTranslation(listing.name) })}
            />
            <RowCard>
              {listing.category !== 'shop' && (
                <Row
                  icon="people-outline"
                  title={t('team.title')}
                  subtitle={t('setup.teamHint')}
                  onPress={() => navigation.navigate('Team')}
                />
              )}
              <Row
                icon="eye-outline"
                title={t('business.menu.preview')}
                subtitle={t('setup.previewHint')}
                onPress={() => navigation.navigate('Provider', { id: listing.id })}
              />
            </RowCard>
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
