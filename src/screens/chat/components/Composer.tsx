import { useRef, useState } from 'react';
import { View } from 'react-native';

import { getConnectedSocket } from '@/api/socket';
import { IconButton } from '@/components/IconButton';
import { Input } from '@/components/Input';
import { t } from '@/i18n';
import type { LocalFile } from '@/screens/media/uploadMedia';
import { useMediaPicker } from '@/screens/media/useMediaPicker';
import { TYPING_INTERVAL_MS, useDrafts } from '@/stores/chatActivity';
import { queueMessage } from '@/stores/outgoingMessages';

import { useVoiceRecorder } from '../useVoiceRecorder';
import { RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';

const MAX_BODY_LENGTH = 4000;
const MAX_PHOTO_COUNT = 10;

/** The draft is read only here, so a keystroke re-renders nothing else. */
export function Composer({ conversationId }: { conversationId: string }) {
  const draft = useDrafts((drafts) => drafts[conversationId] ?? '');
  const [slideDistance, setSlideDistance] = useState(0);
  const lastTypingTime = useRef(0);
  const voice = useVoiceRecorder((uri) => queueMessage(conversationId, '', { uri, kind: 'voice' }));

  const changeDraft = (text: string) => {
    useDrafts.setState({ [conversationId]: text });
    if (text && Date.now() - lastTypingTime.current >= TYPING_INTERVAL_MS) {
      lastTypingTime.current = Date.now();
      getConnectedSocket()?.emit('typing', { conversationId });
    }
  };

  /** Sends the draft alone, or as the caption of the first file. */
  const sendDraft = ([firstFile, ...otherFiles]: LocalFile[] = []) => {
    queueMessage(conversationId, draft, firstFile);
    otherFiles.forEach((file) => queueMessage(conversationId, '', file));
    changeDraft('');
    lastTypingTime.current = 0;
  };

  const photos = useMediaPicker({ kinds: ['photo'], maxCount: MAX_PHOTO_COUNT, onPick: sendDraft });
  const video = useMediaPicker({ kinds: ['video'], maxCount: 1, onPick: sendDraft });

  return (
    <View className="flex-row items-end gap-2">
      <View className="flex-1">
        {/* The input stays mounted during a recording, or the keyboard would close and move the held button. */}
        <View
          aria-hidden={voice.mode !== null}
          // Toggling aria-hidden on a flattened view reparents the input, which takes its focus.
          collapsable={false}
          className="flex-row items-end"
        >
          <IconButton
            icon="image-outline"
            color="link"
            label={t('chat.attachPhoto')}
            disabled={voice.mode !== null}
            onPress={photos.pickMedia}
            className="-ms-2"
          />
          <IconButton
            icon="videocam-outline"
            color="link"
            label={t('chat.attachVideo')}
            disabled={voice.mode !== null}
            onPress={video.pickMedia}
          />
          <View className="min-h-11 flex-1 flex-row rounded-3xl border border-border bg-input px-4">
            <Input
              multiline
              label={t('chat.message')}
              placeholder={t('chat.message')}
              value={draft}
              maxLength={MAX_BODY_LENGTH}
              tabIndex={voice.mode ? -1 : 0}
              onChangeText={changeDraft}
              className="max-h-32 leading-5"
            />
          </View>
        </View>
        {voice.mode && (
          <RecordingBar
            recorder={voice.recorder}
            mode={voice.mode}
            slideDistance={slideDistance}
            onDiscard={voice.discardRecording}
            onLimit={voice.sendRecording}
          />
        )}
      </View>
      {draft.trim() || voice.mode === 'handsFree' ? (
        <IconButton
          icon="send"
          variant="primary"
          label={t('chat.send')}
          onPress={() => (voice.mode ? voice.sendRecording() : sendDraft())}
        />
      ) : (
        <RecordButton
          isHeld={voice.mode === 'hold'}
          onStart={voice.startRecording}
          onSlide={setSlideDistance}
          onRelease={voice.sendRecording}
          onCancel={voice.discardRecording}
        />
      )}
      {photos.pickerSheet}
      {video.pickerSheet}
    </View>
  );
}
