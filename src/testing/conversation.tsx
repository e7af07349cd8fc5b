import { onlineManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { ConversationScreen } from '@/screens/chat/ConversationScreen';
import { RealtimeConnection } from '@/screens/chat/RealtimeConnection';
import { useSession } from '@/stores/session';
import { eraseUserData, loadUserData } from '@/stores/userStorage';

import { mockApi } from './api';
import { fakeServer } from './fakeSocket';
import { CONVERSATION_ID, PEER_ID } from './messages';
import { PROFILE, renderScreen } from './render';

const DETAIL = {
  conversation: {
    id: CONVERSATION_ID,
    owner: PROFILE,
    provider: { id: 'provider', name: 'Whiskers Hotel', category: 'boarding', cover: null },
  },
  peerId: PEER_ID,
  currentBooking: null,
  isPeerBlocked: false,
  restriction: null,
};

function ConnectedConversation(props) {
  return (
    <>
      <RealtimeConnection />
      <ConversationScreen {...props} />
    </>
  );
}

/** Signs in with empty stores, an empty fake server and fake timers. */
export async function resetConversation() {
  jest.useFakeTimers();
  fakeServer.reset();
  onlineManager.setOnline(true);
  await eraseUserData(PROFILE.id);
  await loadUserData(PROFILE.id);
  useSession.setState({ session: { token: 'token', userId: PROFILE.id } });
}

/** Renders the thread against `fakeServer`, and waits until it has loaded. */
export async function renderConversation({ pageSize = 50, detail = {}, adapters = {} } = {}) {
  const requests = mockApi({
    [`GET /conversations/${CONVERSATION_ID}`]: () => [200, { ...DETAIL, ...detail }],
    [`GET /conversations/${CONVERSATION_ID}/messages`]: ({ query }) => {
      const cursor = Number(query.cursor ?? Infinity);
      const older = fakeServer.messages.filter(({ sequence }) => sequence < cursor).reverse();
      const nextCursor = older.length > pageSize ? String(older[pageSize - 1].sequence) : null;
      return [200, { items: older.slice(0, pageSize), nextCursor }];
    },
  });
  const { queryClient } = renderScreen(ConnectedConversation, {
    params: { id: CONVERSATION_ID },
    adapters,
  });
  await advanceTime();
  await advanceTime();
  return { queryClient, requests };
}

export function advanceTime(milliseconds = 200) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
  await advanceTime();
}

export async function receiveEvent(event, payload) {
  act(() => fakeServer.send(event, payload));
  await advanceTime();
}
