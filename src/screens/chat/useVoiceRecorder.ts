import { useFocusEffect } from '@react-navigation/native';
import {
  type AudioRecorder,
  RecordingPresets,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { impactAsync } from 'expo-haptics';
import { useCallback, useRef, useState } from 'react';

import { showToast } from '@/components/Toast';
import { t } from '@/i18n';
import { ensurePermission } from '@/screens/media/permissions';

import { pauseVoice, PLAYBACK_MODE, useIsRecording } from './voicePlayback';

export const MAX_RECORDING_SECONDS = 120;
const MIN_RECORDING_MS = 700;
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** A held recording ends when the finger lifts; a hands-free one has Send and Delete buttons. */
export type RecordingMode = 'hold' | 'handsFree';

export function useVoiceRecorder(onRecorded: (uri: string) => void) {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  const [mode, setMode] = useState<RecordingMode | null>(null);
  // Resolves to true once the microphone is on. A finger can lift before that.
  const pendingStart = useRef<Promise<boolean> | null>(null);

  const endRecording = useCallback(async () => {
    const start = pendingStart.current;
    pendingStart.current = null;
    setMode(null);
    useIsRecording.setState(false);
    return (await start) ? stopRecorder(recorder) : null;
  }, [recorder]);

  const startRecording = async (newMode: RecordingMode) => {
    if (pendingStart.current) return;
    setMode(newMode);
    useIsRecording.setState(true);
    pendingStart.current = startRecorder(recorder);
    if (!(await pendingStart.current)) await endRecording();
  };

  const sendRecording = async () => {
    const recording = await endRecording();
    if (!recording) return;
    if (recording.durationMs < MIN_RECORDING_MS) showToast(t('chat.voice.tooShort'), 'error');
    else onRecorded(recording.uri);
  };

  useFocusEffect(useCallback(() => () => void endRecording(), [endRecording]));

  return { recorder, mode, startRecording, sendRecording, discardRecording: endRecording };
}

async function startRecorder(recorder: AudioRecorder): Promise<boolean> {
  if (!(await ensurePermission('microphone'))) return false;
  try {
    pauseVoice();
    // iOS suppresses haptics while the microphone is on.
    void impactAsync();
    await setAudioModeAsync({ ...PLAYBACK_MODE, allowsRecording: true });
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
    return true;
  } catch {
    showToast(t('chat.voice.recordFailed'), 'error');
    await setAudioModeAsync(PLAYBACK_MODE);
    return false;
  }
}

async function stopRecorder(recorder: AudioRecorder) {
  try {
    const durationMs = recorder.getStatus().durationMillis;
    await recorder.stop();
    return recorder.uri ? { uri: recorder.uri, durationMs } : null;
  } catch {
    // The native recorder is already released when the screen has unmounted.
    return null;
  } finally {
    await setAudioModeAsync(PLAYBACK_MODE);
  }
}
