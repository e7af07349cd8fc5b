import { useNavigation } from '@react-navigation/native';

import { IconButton } from '@/components/IconButton';
import { t } from '@/i18n';
import { useUnreadCounts } from '@/stores/unreadCounts';

/** The header button that opens the inbox. */
export function NotificationBell() {
  const navigation = useNavigation();
  const count = useUnreadCounts((counts) => counts.notifications);
  return (
    <IconButton
      icon="notifications-outline"
      variant="header"
      label={count > 0 ? t('notifications.unreadLabel', { count }) : t('notifications.title')}
      badgeCount={count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
