import { View } from 'react-native';

import type { Notification } from '@/api/generated';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/Row';
import { Text } from '@/components/Text';
import type { Tone } from '@/components/tones';
import { formatElapsedTime } from '@/format/dates';
import { t } from '@/i18n';

const TILES: Record<Notification['target'], { icon: IconName; tone: Tone }> = {
  booking: { icon: 'calendar', tone: 'success' },
  order: { icon: 'bag-handle', tone: 'warning' },
  trip: { icon: 'car', tone: 'warning' },
  conversation: { icon: 'chatbubble', tone: 'info' },
  reel: { icon: 'play-circle', tone: 'info' },
  pet: { icon: 'paw', tone: 'success' },
  provider: { icon: 'storefront', tone: 'success' },
  clinics: { icon: 'medkit', tone: 'info' },
  wallet: { icon: 'wallet', tone: 'success' },
  premium: { icon: 'star', tone: 'warning' },
  business: { icon: 'storefront', tone: 'success' },
};

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps) {
  const isUnread = !notification.readAt;
  return (
    <Card className="flex-row gap-3 p-3" onPress={onPress}>
      <IconTile {...TILES[notification.target]} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-baseline gap-2">
          <Text isStrong={isUnread} className="flex-1">
            {notification.title}
          </Text>
          <Text variant="caption" color={isUnread ? 'link' : 'secondaryText'}>
            {formatElapsedTime(notification.createdAt)}
          </Text>
          {isUnread && (
            <View
              role="img"
              aria-label={t('notifications.unread')}
              className="h-2 w-2 rounded-full bg-button"
            />
          )}
        </View>
        <Text color="secondaryText" numberOfLines={4}>
          {notification.body}
        </Text>
      </View>
    </Card>
  );
}
