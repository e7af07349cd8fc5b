import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Rating } from '@/api/generated';
import { useProfile } from '@/api/profile';
import { Card } from '@/components/Card';
import { Notice } from '@/components/Notice';
import { Pill } from '@/components/Pill';
import { Text } from '@/components/Text';
import { t } from '@/i18n';

interface SavedRatingCardProps {
  rating: Rating;
  stars: ReactNode;
  footer?: ReactNode;
}

/** A rating as its author or the rated provider sees it on a booking or an order. */
export function SavedRatingCard({ rating, stars, footer }: SavedRatingCardProps) {
  const isAuthor = useProfile().role === 'owner';
  return (
    <Card>
      <View className="flex-row items-center justify-between gap-2">
        <Text role="heading" variant="cardTitle" className="shrink">
          {t(isAuthor ? 'ratings.yourRating' : 'ratings.customerRating')}
        </Text>
        {rating.editedAt ? <Pill tone="neutral" label={t('ratings.edited')} /> : null}
      </View>
      {stars}
      {rating.text ? <Text>{rating.text}</Text> : null}
      {rating.hiddenAt ? <Notice message={t('ratings.hidden')} /> : null}
      {footer}
    </Card>
  );
}
