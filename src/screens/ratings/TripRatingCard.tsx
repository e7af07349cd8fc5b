import { View } from 'react-native';

import { useRateTrip, useTripRating } from '@/api/ratings';
import { Button } from '@/components/Button';
import { Card, Divider } from '@/components/Card';
import { RetryNotice } from '@/components/RetryNotice';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { useApiForm } from '@/forms/useApiForm';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import { t } from '@/i18n';

import { ReviewField } from './components/ReviewField';
import { SavedRatingCard } from './components/SavedRatingCard';
import { StarField, Stars } from './components/Stars';

/** The ratings of a delivered trip that the user may see, or the owner's form. */
export function TripRatingCard({ tripId }: { tripId: string }) {
  const query = useTripRating(tripId);
  if (!query.data) return <RetryNotice query={query} message={t('ratings.loadFailed')} />;

  const { tripRating, courierRating, canRate, isShopReview } = query.data;
  if (canRate) return <TripRatingForm tripId={tripId} isShopReview={isShopReview} />;
  if (!tripRating) return null;
  return (
    <SavedRatingCard
      rating={tripRating}
      stars={
        <>
          <StarsRow
            label={t(isShopReview ? 'ratings.order' : 'ratings.trip')}
            stars={tripRating.stars}
          />
          {courierRating && <StarsRow label={t('ratings.courier')} stars={courierRating.stars} />}
        </>
      }
    />
  );
}

function StarsRow({ label, stars }: { label: string; stars: number }) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <Text color="secondaryText">{label}</Text>
      <Stars value={stars} size={20} />
    </View>
  );
}

function TripRatingForm({ tripId, isShopReview }: { tripId: string; isShopReview: boolean }) {
  const { mutateAsync: rateTrip } = useRateTrip();
  const { form, bindField, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    defaultValues: { tripStars: 0, courierStars: 0, text: '' },
    onSubmit: async (body) => {
      await rateTrip({ path: { id: tripId }, body });
      showToast(t('ratings.saved'));
    },
  });
  useDiscardGuard(hasUnsavedChanges);
  const question = t(isShopReview ? 'ratings.orderQuestion' : 'ratings.tripQuestion');
  return (
    <Card>
      <form.Field name="tripStars">
        {(field) => <StarField label={question} {...bindField(field)} />}
      </form.Field>
      <Divider />
      <form.Field name="courierStars">
        {(field) => <StarField label={t('ratings.courierQuestion')} {...bindField(field)} />}
      </form.Field>
      <form.Subscribe selector={({ values }) => values.tripStars > 0 && values.courierStars > 0}>
        {(isComplete) => (
          <>
            {isComplete && isShopReview && (
              <form.Field name="text">
                {(field) => <ReviewField {...bindField(field)} />}
              </form.Field>
            )}
            <Button
              label={t('ratings.send')}
              isLoading={isSubmitting}
              disabledReason={!isComplete && t('ratings.pickBoth')}
              onPress={submit}
            />
          </>
        )}
      </form.Subscribe>
    </Card>
  );
}
