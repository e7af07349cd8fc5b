// Sends the stored outgoing messages. The server de-duplicates by client id, so resending is safe.
import { getErrorMessage } from '@/api/errors';
import type { Message } from '@/api/generated';
import type { AppSocket } from '@/api/socket';
import { findCodeText, t } from '@/i18n';
import { isFileRejected, type LocalFile, uploadMedia } from '@/screens/media/uploadMedia';
import {
  type OutgoingMessage,
  updateOutgoingMessage,
  useOutgoingMessages,
  useUploadProgress,
} from '@/stores/outgoingMessages';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const RESEND_DELAY_MS = 3000;
const TRANSIENT_ERROR_CODES = ['too_many_requests', 'service_unavailable', 'invalid_token'];

const listMessages = () => useOutgoingMessages.getState().messages;
const needsUpload = ({ file, mediaId }: OutgoingMessage) => Boolean(file) && !mediaId;

/**
 * Sends one message at a time, oldest first. A file joins that order once it is uploaded, so a
 * long video holds no text back. `onSent` must remove the message from the store.
 */
export function startSending(socket: AppSocket, onSent: (message: Message) => void): () => void {
  let isSending = false;
  let resendTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendNextMessage(): Promise<void> {
    const message = listMessages().find((item) => !item.failure && !needsUpload(item));
    if (!message || isSending || !socket.connected) return;
    isSending = true;
    const isSettled = await sendMessage(socket, message, onSent);
    isSending = false;
    if (isSettled) void sendNextMessage();
    else if (socket.connected) resendTimer = setTimeout(sendNextMessage, RESEND_DELAY_MS);
  }

  socket.on('connect', sendNextMessage);
  const unsubscribe = useOutgoingMessages.subscribe(sendNextMessage);
  return () => {
    unsubscribe();
    clearTimeout(resendTimer);
  };
}

/** Returns false when the message must be sent again. */
async function sendMessage(
  socket: AppSocket,
  { clientId, conversationId, body, mediaId }: OutgoingMessage,
  onSent: (message: Message) => void,
): Promise<boolean> {
  const reply = await socket
    .timeout(ACKNOWLEDGEMENT_TIMEOUT_MS)
    .emitWithAck('message.send', { clientId, conversationId, body, mediaId })
    .catch(() => undefined);
  if (reply?.result) {
    onSent(reply.result);
    return true;
  }
  if (!reply?.error || TRANSIENT_ERROR_CODES.includes(reply.error.code)) return false;
  const failure = findCodeText('errors', reply.error.code) ?? t('common.errors.unknown');
  // The server deletes unreferenced media after a day, so Retry uploads the file again.
  updateOutgoingMessage(clientId, { failure, mediaId: undefined });
  return true;
}

/** Uploads one file at a time while connected. Removing a message aborts its upload. */
export function startUploading(socket: AppSocket): () => void {
  let activeUpload: { clientId: string; controller: AbortController } | undefined;

  async function uploadNextFile(): Promise<void> {
    if (activeUpload) {
      const { clientId, controller } = activeUpload;
      if (!listMessages().some((item) => item.clientId === clientId)) controller.abort();
      return;
    }
    const message = listMessages().find((item) => !item.failure && needsUpload(item));
    if (!message?.file || !socket.connected) return;
    activeUpload = { clientId: message.clientId, controller: new AbortController() };
    await uploadFile(message.clientId, message.file, activeUpload.controller.signal);
    activeUpload = undefined;
    void uploadNextFile();
  }

  socket.on('connect', uploadNextFile);
  const unsubscribe = useOutgoingMessages.subscribe(uploadNextFile);
  return () => {
    unsubscribe();
    activeUpload?.controller.abort();
  };
}

async function uploadFile(clientId: string, file: LocalFile, signal: AbortSignal): Promise<void> {
  try {
    const onProgress = (fraction: number) => useUploadProgress.setState({ [clientId]: fraction });
    const media = await uploadMedia(file, { onProgress, signal });
    updateOutgoingMessage(clientId, { mediaId: media.id });
  } catch (error) {
    if (signal.aborted) return;
    updateOutgoingMessage(clientId, {
      failure: getErrorMessage(error),
      isFileRejected: isFileRejected(error),
    });
  }
}
