import { PROFILE } from './render';

export const CONVERSATION_ID = 'conversation';
export const PEER_ID = 'peer';

/** Returns a text message from the signed-in user. */
export function buildMessage(sequence, overrides = {}) {
  return {
    id: `message-${sequence}`,
    conversationId: CONVERSATION_ID,
    senderId: PROFILE.id,
    clientId: `client-${sequence}`,
    sequence,
    type: 'text',
    body: `Message ${sequence}`,
    media: null,
    isHidden: false,
    sentAt: '2027-01-10T09:00:00Z',
    deliveredAt: null,
    readAt: null,
    ...overrides,
  };
}

/** Returns a 10-second voice message from the peer. */
export function buildVoiceMessage(sequence) {
  const media = {
    kind: 'voice',
    url: `voice-${sequence}.m4a`,
    durationSeconds: 10,
    waveform: [50],
  };
  return buildMessage(sequence, { senderId: PEER_ID, type: 'voice', body: null, media });
}
