// An in-process Socket.IO client and server. Use it in place of the library:
// jest.mock('socket.io-client', () => require('@/testing/fakeSocket'));
import { EventEmitter } from 'node:events';

import { buildMessage } from './messages';

class FakeSocket {
  connected = false;
  active = false;
  listeners = new EventEmitter();

  on(event, listener) {
    this.listeners.on(event, listener);
    return this;
  }

  removeAllListeners() {
    this.listeners.removeAllListeners();
    return this;
  }

  connect() {
    this.active = true;
    void Promise.resolve().then(() => {
      if (!this.active) return;
      if (fakeServer.refusal) {
        this.active = false;
        this.listeners.emit('connect_error', { data: fakeServer.refusal });
      } else {
        this.connected = true;
        this.listeners.emit('connect');
      }
    });
    return this;
  }

  disconnect(reason = 'io client disconnect') {
    const wasConnected = this.connected;
    this.connected = this.active = false;
    if (wasConnected) this.listeners.emit('disconnect', reason);
    return this;
  }

  emit(event, payload) {
    fakeServer.received.push({ event, payload });
  }

  timeout(timeoutMs) {
    return {
      emitWithAck: (event, payload) =>
        new Promise((resolve, reject) => {
          this.emit(event, payload);
          const reply = fakeServer.reply(payload);
          if (reply) resolve(reply);
          else setTimeout(() => reject(new Error('operation has timed out')), timeoutMs);
        }),
    };
  }
}

export const fakeServer = {
  socket: new FakeSocket(),
  /** Every event from the app, as `{event, payload}`. */
  received: [],
  /** The stored messages, oldest first. */
  messages: [],
  /** The error body with which the handshake is refused. */
  refusal: null,
  /** Answers `message.send`. Returning undefined loses the acknowledgement. */
  reply: jest.fn(),

  reset() {
    Object.assign(this, { received: [], messages: [], refusal: null });
    this.reply.mockReset().mockImplementation((request) => ({ result: this.store(request) }));
  },

  /** Stores a message, unless its client id is already stored. */
  store({ clientId, body = null, ...attributes }) {
    const stored = this.messages.find((message) => message.clientId === clientId);
    if (stored) return stored;
    this.messages.push(buildMessage(this.messages.length + 1, { clientId, body, ...attributes }));
    return this.messages.at(-1);
  },

  send(event, payload) {
    this.socket.listeners.emit(event, payload);
  },

  listReceived(event) {
    return this.received.filter((item) => item.event === event).map((item) => item.payload);
  },
};

export function io() {
  fakeServer.socket = new FakeSocket();
  return fakeServer.socket;
}
