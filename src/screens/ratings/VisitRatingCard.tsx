import { useState } from 'react';

import type { Rating } from '@/api/generated';
import { useRateVisit, useVisitRating } from '@/api/ratings';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { RetryNotice } from '@/components/RetryNotice';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { formatFullDate } from '@/format/dates';
import { useApiForm } from '@/forms/useApiForm';
import { useDiscardGuard } from '@/forms/useDiscardGuard';
import { t } from '@/i18n';

import { ReviewField } from './components/ReviewField';
import { SavedRatingCard } from './components/SavedRatingCard';
import { StarField, Stars } from './components/Stars';

/** The rating of a completed booking, or its form. Renders nothing for any other booking. */
export function VisitRatingCard({ bookingId }: { bookingId: string }) {
  const query = useVisitRating(bookingId);
  const [isEditing, setIsEditing] = useState(false);
  if (!query.data) return <RetryNotice query={query} message={t('ratings.loadFailed')} />;

  const { rating, canRate } = query.data;
  if (canRate && (isEditing || !rating)) {
    return <RatingForm bookingId={bookingId} rating={rating} onClose={() => setIsEditing(false)} />;
  }
  if (!rating) return null;
  return (
    <SavedRatingCard
      rating={rating}
      stars={<Stars value={rating.stars} size={24} />}
      footer={
        canRate && (
          <>
            <Button
              variant="outline"
              size="small"
              label={t('ratings.edit')}
              onPress={() => setIsEditing(true)}
            />
            <Text variant="caption" color="secondaryText" align="center">
              {t('ratings.editableUntil', { date: formatFullDate(rating.editableUntil) })}
            </Text>
          </>
        )
      }
    />
  );
}

interface RatingFormProps {
  bookingId: string;
  rating: Rating | null;
  onClose: () => void;
}

function RatingForm({ bookingId, rating, onClose }: RatingFormProps) {
  const { mutateAsync: rateVisit } = useRateVisit();
  const { form, bindField, submit, isSubmitting, hasUnsavedChanges } = useApiForm({
    defaultValues: { stars: rating?.stars ?? 0, text: rating?.text ?? '' },
    onSubmit: async (body) => {
      await rateVisit({ path: { id: bookingId }, body });
      showToast(t('ratings.saved'));
      onClose();
    },
  });
  useDiscardGuard(hasUnsavedChanges);
  return (
    <Card>
      <form.Field name="stars">
        {(starsField) => (
          <>
            <StarField label={t('ratings.visitQuestion')} {...bindField(starsField)} />
            {starsField.state.value > 0 && (
              <>
                <form.Field name="text">
                  {(field) => <ReviewField {...bindField(field)} />}
                </form.Field>
                <Button label={t('ratings.send')} isLoading={isSubmitting} onPress={submit} />
              </>
            )}
          </>
        )}
      </form.Field>
      {rating && (
        <Button variant="text" size="small" label={t('common.cancel')} onPress={onClose} />
      )}
    </Card>
  );
}
