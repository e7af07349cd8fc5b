import { type AudioRecorder, useAudioRecorderState } from 'expo-audio';
import { useEffect } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { formatClockDuration } from '@/screens/media/duration';

import { MAX_RECORDING_SECONDS, type RecordingMode } from '../useVoiceRecorder';
import { CANCEL_DISTANCE } from './RecordButton';

const POLL_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -60;

interface RecordingBarProps {
  recorder: AudioRecorder;
  mode: RecordingMode;
  slideDistance: number;
  onDiscard: () => void;
  onLimit: () => void;
}

/** Covers the text input during a recording. */
export function RecordingBar({
  recorder,
  mode,
  slideDistance,
  onDiscard,
  onLimit,
}: RecordingBarProps) {
  const { durationMillis, isRecording, metering } = useAudioRecorderState(
    recorder,
    POLL_INTERVAL_MS,
  );
  const seconds = isRecording ? Math.floor(durationMillis / 1000) : 0;
  const loudness = Math.max(0, 1 - (metering ?? SILENCE_DECIBELS) / SILENCE_DECIBELS);

  useEffect(() => {
    if (seconds >= MAX_RECORDING_SECONDS) onLimit();
  }, [seconds, onLimit]);

  return (
    <View className="absolute inset-y-0 -start-2 end-0 flex-row items-end gap-1 bg-surface">
      {mode === 'handsFree' && (
        <IconButton
          icon="trash-outline"
          color="danger"
          label={t('chat.voice.discard')}
          onPress={() => onDiscard()}
        />
      )}
      <View className="ms-2 h-11 flex-1 flex-row items-center gap-3 rounded-3xl bg-screen px-4">
        <View
          className="h-2.5 w-2.5 rounded-full bg-danger"
          style={{ transform: [{ scale: 1 + loudness * 0.8 }] }}
        />
        <Text role="timer" variant="chat" isStrong>
          {formatClockDuration(seconds)}
        </Text>
        <View
          className="flex-1 flex-row items-center justify-end gap-1"
          style={{ marginEnd: slideDistance / 2, opacity: 1 - slideDistance / CANCEL_DISTANCE }}
        >
          {mode === 'hold' && <Icon name="chevron-back" size={16} color="secondaryText" />}
          <Text color="secondaryText" numberOfLines={1} className="shrink">
            {mode === 'hold'
              ? t('chat.voice.slideToCancel')
              : t('chat.voice.limit', { duration: formatClockDuration(MAX_RECORDING_SECONDS) })}
          </Text>
        </View>
      </View>
    </View>
  );
}
