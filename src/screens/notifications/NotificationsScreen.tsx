import { useNotifications, useReadAllNotifications } from '@/api/notifications';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { t } from '@/i18n';
import { useUnreadCounts } from '@/stores/unreadCounts';

import { NotificationRow } from './components/NotificationRow';
import { PermissionNotice } from './components/PermissionNotice';
import { useOpenNotification } from './useOpenNotification';

export function NotificationsScreen() {
  const notificationsQuery = useNotifications();
  const readAll = useReadAllNotifications();
  const openNotification = useOpenNotification();
  const hasUnread = useUnreadCounts((counts) => counts.notifications > 0);
  return (
    <Screen
      title={t('notifications.title')}
      headerAction={
        hasUnread && (
          <IconButton
            icon="checkmark-done"
            variant="header"
            label={t('notifications.readAll')}
            onPress={() => readAll.mutate({})}
          />
        )
      }
    >
      <PermissionNotice />
      <PagedList
        query={notificationsQuery}
        skeleton={<ListSkeleton count={6} pictureClassName="h-10 w-10" />}
        renderItem={(notification) => (
          <NotificationRow
            notification={notification}
            onPress={() => openNotification(notification)}
          />
        )}
        empty={
          <EmptyState
            illustration="bell"
            accent="sparkles"
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
