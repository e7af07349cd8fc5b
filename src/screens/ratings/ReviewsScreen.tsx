import { useState } from 'react';

import { useProviderRating, useReviews } from '@/api/ratings';
import { Chip, ChipRow } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { t } from '@/i18n';
import type { ScreenProps } from '@/navigation/routes';

import { RatingBreakdown } from './components/RatingBreakdown';
import { ReviewCard } from './components/ReviewCard';
import { useReviewReport } from './useReviewReport';

export function ReviewsScreen({ route }: ScreenProps<'Reviews'>) {
  const { providerId } = route.params;
  const [selectedStars, setSelectedStars] = useState<number>();
  const summaryQuery = useProviderRating(providerId);
  const reviewsQuery = useReviews(providerId, selectedStars);
  const { reportReview, reportSheet } = useReviewReport();
  const summary = summaryQuery.data;
  const refetch = () => Promise.all([summaryQuery.refetch(), reviewsQuery.refetch()]);

  const header = summary && summary.count > 0 && (
    <>
      <RatingBreakdown summary={summary} />
      <ChipRow>
        <Chip
          label={t('ratings.all')}
          isSelected={selectedStars === undefined}
          onPress={() => setSelectedStars(undefined)}
        />
        {summary.breakdown
          .filter(({ stars, count }) => count > 0 || stars === selectedStars)
          .map(({ stars }) => (
            <Chip
              key={stars}
              label={String(stars)}
              accessibilityLabel={t('common.stars', { count: stars })}
              leading={<Icon name="star" size={14} color="star" />}
              isSelected={stars === selectedStars}
              onPress={() => setSelectedStars(stars)}
            />
          ))}
      </ChipRow>
    </>
  );

  return (
    <Screen title={t('ratings.reviews')}>
      <PagedList
        query={{ ...reviewsQuery, refetch }}
        header={header}
        renderItem={(review) => (
          <ReviewCard review={review} onReport={() => reportReview(review.id)} />
        )}
        empty={
          <EmptyState
            illustration="star"
            accent="speech"
            title={t('ratings.emptyTitle')}
            message={t('ratings.emptyMessage')}
          />
        }
      />
      {reportSheet}
    </Screen>
  );
}
