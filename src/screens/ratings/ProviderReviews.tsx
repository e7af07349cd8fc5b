import { useNavigation } from '@react-navigation/native';

import { useProviderRating, useReviews } from '@/api/ratings';
import { Button } from '@/components/Button';
import { usePagedItems } from '@/components/PagedList';
import { RetryNotice } from '@/components/RetryNotice';
import { Section } from '@/components/Section';
import { t } from '@/i18n';

import { RatingBreakdown } from './components/RatingBreakdown';
import { ReviewCard } from './components/ReviewCard';
import { useReviewReport } from './useReviewReport';

const PREVIEW_COUNT = 3;

/** The star breakdown and the latest reviews. Renders nothing for a provider without reviews. */
export function ProviderReviews({ providerId }: { providerId: string }) {
  const navigation = useNavigation();
  const summaryQuery = useProviderRating(providerId);
  const reviewsQuery = useReviews(providerId);
  const reviews = usePagedItems(reviewsQuery.data);
  const { reportReview, reportSheet } = useReviewReport();
  const summary = summaryQuery.data;
  if (!summary) return <RetryNotice query={summaryQuery} message={t('ratings.reviewsFailed')} />;
  if (summary.count === 0) return null;
  return (
    <Section
      title={t('ratings.reviews')}
      action={
        <Button
          variant="text"
          size="small"
          label={t('common.seeAll')}
          accessibilityLabel={t('ratings.seeAllReviews')}
          onPress={() => navigation.navigate('Reviews', { providerId })}
        />
      }
    >
      <RatingBreakdown summary={summary} />
      {!reviewsQuery.data && (
        <RetryNotice query={reviewsQuery} message={t('ratings.reviewsFailed')} />
      )}
      {reviews.slice(0, PREVIEW_COUNT).map((review) => (
        <ReviewCard key={review.id} review={review} onReport={() => reportReview(review.id)} />
      ))}
      {reportSheet}
    </Section>
  );
}
