import { onlineManager, type QueryClient, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { invalidateTags } from '@/api/queryClient';
import { type AppSocket, createSocket } from '@/api/socket';
import { listenForNotifications } from '@/screens/notifications/notificationEvents';
import { useOpenNotification } from '@/screens/notifications/useOpenNotification';
import { useSession } from '@/stores/session';
import { useUnreadCounts } from '@/stores/unreadCounts';

import { startChat } from './chatEvents';

/** Keeps the signed-in user's socket open, and applies its events. It renders nothing. */
export function RealtimeConnection() {
  const queryClient = useQueryClient();
  const session = useSession((state) => state.session);
  const openNotification = useOpenNotification();

  useEffect(() => {
    if (!session) return;
    const { socket, closeSocket } = createSocket(session.token);
    listenForChanges(socket, queryClient);
    listenForNotifications(socket, queryClient);
    const stopChat = startChat(socket, queryClient, session.userId);
    const stopFollowingNetwork = followNetwork(socket);
    return () => {
      stopFollowingNetwork();
      stopChat();
      closeSocket();
      // The tray must not show this user's messages after sign-out.
      if (!useSession.getState().session) void getAdapters().localNotifications.clear();
    };
  }, [queryClient, session]);

  useEffect(
    () => getAdapters().localNotifications.listenForTaps(openNotification),
    [openNotification],
  );

  return null;
}

function listenForChanges(socket: AppSocket, queryClient: QueryClient): void {
  let hasMissedEvents = false;
  socket.on('disconnect', () => (hasMissedEvents = true));
  socket.on('connect_error', () => (hasMissedEvents = true));
  socket.on('connect', () => {
    if (hasMissedEvents) void queryClient.invalidateQueries();
    else void invalidateTags(queryClient, ['conversations', 'messages', 'notifications']);
  });
  socket.on('resource.changed', ({ tags }) => void invalidateTags(queryClient, tags));
  socket.on('unread.changed', ({ kind, count }) => useUnreadCounts.setState({ [kind]: count }));
}

/** Disconnects while offline, and skips the backoff when the network or the app returns. */
function followNetwork(socket: AppSocket): () => void {
  const updateConnection = () => {
    if (!onlineManager.isOnline()) socket.disconnect();
    else if (!socket.connected) socket.disconnect().connect();
  };
  updateConnection();
  const unsubscribe = onlineManager.subscribe(updateConnection);
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') updateConnection();
  });
  return () => {
    unsubscribe();
    subscription.remove();
  };
}
