// The app's one socket. Its payload types are generated from the OpenAPI components.
import { io, type Socket } from 'socket.io-client';
import { create } from 'zustand';

import { endSession } from '@/stores/session';

import { getApiUrl } from './client';
import type {
  DeliveryRequest,
  ErrorBody,
  Handshake,
  Message,
  MessageAcknowledgement,
  MessageRequest,
  NotificationEvent,
  ReadRequest,
  Receipt,
  ResourceChange,
  Typing,
  UnreadCount,
} from './generated';

interface ServerEvents {
  'message.created': (message: Message) => void;
  'message.delivered': (receipt: Receipt) => void;
  'message.read': (receipt: Receipt) => void;
  typing: (typing: Typing) => void;
  'notification.created': (notification: NotificationEvent) => void;
  'resource.changed': (change: ResourceChange) => void;
  'unread.changed': (unread: UnreadCount) => void;
}

interface ClientEvents {
  'message.send': (
    request: MessageRequest,
    acknowledge: (reply: MessageAcknowledgement) => void,
  ) => void;
  'message.delivered': (request: DeliveryRequest) => void;
  'message.read': (request: ReadRequest) => void;
  typing: (typing: Typing) => void;
}

export type AppSocket = Socket<ServerEvents, ClientEvents>;

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const REFUSAL_RETRY_DELAY_MS = 10_000;

const useSocketStore = create<{ socket: AppSocket | null }>(() => ({ socket: null }));

/** Returns the socket while it is connected, and null otherwise. */
export function useConnectedSocket(): AppSocket | null {
  return useSocketStore((state) => state.socket);
}

export function getConnectedSocket(): AppSocket | null {
  return useSocketStore.getState().socket;
}

/** Creates a disconnected socket. Once connected, it reconnects with exponential backoff. */
export function createSocket(token: string): { socket: AppSocket; closeSocket: () => void } {
  const socket: AppSocket = io(getApiUrl(), {
    auth: { token } satisfies Handshake,
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  socket.on('connect', () => useSocketStore.setState({ socket }));
  socket.on('disconnect', (reason) => {
    useSocketStore.setState({ socket: null });
    // The next handshake reports whether the session was revoked.
    if (reason === 'io server disconnect') retryTimer = setTimeout(() => socket.connect());
  });
  socket.on('connect_error', (error: Error & { data?: ErrorBody }) => {
    if (error.data?.code === 'invalid_token') void endSession();
    // The library retries a failed transport, but not a handshake that the server refused.
    else if (!socket.active)
      retryTimer = setTimeout(() => socket.connect(), REFUSAL_RETRY_DELAY_MS);
  });

  const closeSocket = () => {
    clearTimeout(retryTimer);
    socket.disconnect().removeAllListeners();
  };
  return { socket, closeSocket };
}
