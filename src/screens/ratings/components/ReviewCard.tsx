import { View } from 'react-native';

import type { Review } from '@/api/generated';
import { isCommunityMember, useProfile } from '@/api/profile';
import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatFullDate } from '@/format/dates';
import { getPersonName, joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { Stars } from './Stars';

export function ReviewCard({ review, onReport }: { review: Review; onReport: () => void }) {
  const name = getPersonName(review.author);
  const { id, role } = useProfile();
  const canReport = isCommunityMember(role) && id !== review.author.id;
  return (
    <Card className="gap-2 p-4">
      <View className="flex-row items-center gap-3">
        <Avatar person={review.author} />
        <View className="flex-1">
          <Text isStrong numberOfLines={1}>
            {joinFacts([name])}
          </Text>
          <Text variant="caption" color="secondaryText">
            {review.serviceTitle ?? t('ratings.shopOrder')}
          </Text>
        </View>
        {canReport && (
          <IconButton
            icon="flag-outline"
            label={t('ratings.reportReview', { name })}
            onPress={onReport}
            className="-my-1 -me-2"
          />
        )}
      </View>
      <View className="flex-row items-center gap-2">
        <Stars value={review.stars} />
        <Text variant="caption" color="secondaryText" className="flex-1">
          {joinFacts([formatFullDate(review.createdAt), review.editedAt && t('ratings.edited')])}
        </Text>
      </View>
      {review.text ? <Text>{review.text}</Text> : null}
    </Card>
  );
}
