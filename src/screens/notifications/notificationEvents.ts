import { focusManager, type QueryClient } from '@tanstack/react-query';

import { getAdapters } from '@/adapters/registry';
import type { NotificationEvent } from '@/api/generated';
import { invalidateTags } from '@/api/queryClient';
import type { AppSocket } from '@/api/socket';
import { useVisibleConversation } from '@/stores/chatActivity';
import { createUserStore } from '@/stores/userStorage';

const usePermissionPrompt = createUserStore('notificationPrompt', { wasShown: false });

export function listenForNotifications(socket: AppSocket, queryClient: QueryClient): void {
  socket.on('notification.created', (notification) => {
    void invalidateTags(queryClient, ['notifications']);
    const { id: visibleId } = useVisibleConversation.getState();
    if (!visibleId || notification.targetId !== visibleId) void showNotification(notification);
  });
}

/** The first notification asks for the permission, since the reason is then evident. */
async function showNotification(notification: NotificationEvent): Promise<void> {
  const { localNotifications } = getAdapters();
  let permission = await localNotifications.getPermission();
  const canPrompt = focusManager.isFocused() && !usePermissionPrompt.getState().wasShown;
  if (permission !== 'granted' && canPrompt) {
    usePermissionPrompt.setState({ wasShown: true });
    permission = await localNotifications.requestPermission();
  }
  if (permission === 'granted') await localNotifications.show(notification);
}
