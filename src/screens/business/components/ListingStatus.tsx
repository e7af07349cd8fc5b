import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useUpdateListing } from '@/api/business';
import type { Business } from '@/api/generated';
import { useMarket } from '@/api/profile';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { showErrorToast } from '@/components/Toast';
import { isolateLeftToRight } from '@/format/text';
import { t } from '@/i18n';

import { StepBar } from './StepBar';

const REQUIREMENTS = ['location', 'hours', 'offer'] as const;

/** Says what keeps the listing out of search. Renders nothing while it is listed. */
export function ListingStatus({ business }: { business: Business }) {
  const { supportEmail } = useMarket();
  if (business.listing.suspendedAt) {
    const message = t('business.status.suspendedMessage', {
      email: isolateLeftToRight(supportEmail),
    });
    return <Notice tone="danger" icon="ban-outline" message={message} />;
  }
  if (business.missingRequirements.length > 0) return <Checklist business={business} />;
  return business.listing.isActive ? null : <PausedNotice />;
}

function PausedNotice() {
  const updateListing = useUpdateListing();
  return (
    <Notice
      icon="pause-circle-outline"
      message={t('business.status.pausedMessage')}
      action={
        <Button
          variant="text"
          size="small"
          label={t('business.status.resume')}
          isLoading={updateListing.isPending}
          onPress={() =>
            updateListing.mutate({ body: { isActive: true } }, { onError: showErrorToast })
          }
        />
      }
    />
  );
}

function Checklist({ business }: { business: Business }) {
  const navigation = useNavigation();
  const missingCount = business.missingRequirements.length;
  return (
    <Card className="gap-2 p-4 pb-1">
      <Text role="heading" variant="cardTitle">
        {t('setup.checklist.title', { count: missingCount })}
      </Text>
      <StepBar stepCount={REQUIREMENTS.length} filledCount={REQUIREMENTS.length - missingCount} />
      <View>
        {REQUIREMENTS.map((step) =>
          business.missingRequirements.includes(step) ? (
            <Row
              key={step}
              leading={<Icon name="ellipse-outline" size={26} color="placeholder" />}
              title={t(`setup.checklist.${step}`)}
              onPress={() => navigation.navigate('BusinessSetup', { step })}
            />
          ) : (
            <Row
              key={step}
              leading={<Icon name="checkmark-circle" size={26} color="link" />}
              title={t(`setup.checklist.${step}`)}
              trailing={<Text color="link">{t('common.done')}</Text>}
            />
          ),
        )}
      </View>
    </Card>
  );
}
