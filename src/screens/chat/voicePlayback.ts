// The one voice player. It lives outside the rows, which are recycled while a message plays.
import { useFocusEffect } from '@react-navigation/native';
import { type AudioMode, type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { showToast } from '@/components/Toast';
import { t } from '@/i18n';
import { claimPlayback } from '@/screens/media/playback';

/** On iOS, a mode that allows recording lowers the volume of everything played afterwards. */
export const PLAYBACK_MODE: Partial<AudioMode> = {
  allowsRecording: false,
  playsInSilentMode: true,
  interruptionMode: 'doNotMix',
};

const STATUS_INTERVAL_MS = 100;

interface VoicePlayback {
  messageId: string | null;
  isPlaying: boolean;
  positionSeconds: number;
}

const STOPPED: VoicePlayback = { messageId: null, isPlaying: false, positionSeconds: 0 };

export const useVoicePlayback = create(() => STOPPED);

/** The ids of the messages whose audio has started since the app was launched. */
export const usePlayedMessages = create<Record<string, boolean>>(() => ({}));

/** True during a recording, which the playback mode would stop on iOS. */
export const useIsRecording = create(() => false);

let player: AudioPlayer | undefined;
let releasePlayback: (() => void) | undefined;

export function playVoice(messageId: string, url: string): void {
  if (useVoicePlayback.getState().messageId !== messageId) stopVoice();
  if (!player) {
    player = createVoicePlayer(messageId, url);
    const { positionSeconds } = useVoicePlayback.getState();
    if (positionSeconds > 0) seekVoice(positionSeconds);
  }
  releasePlayback = claimPlayback(pauseVoice);
  useVoicePlayback.setState({ messageId, isPlaying: true });
  void setAudioModeAsync(PLAYBACK_MODE);
  player.play();
}

export function pauseVoice(): void {
  player?.pause();
  releasePlayback?.();
  releasePlayback = undefined;
  useVoicePlayback.setState({ isPlaying: false });
}

export function seekVoice(positionSeconds: number): void {
  // On iOS both tolerances default to infinity, which allows any position.
  void player?.seekTo(positionSeconds, 0, 0);
  useVoicePlayback.setState({ positionSeconds });
}

/** Stops the player when the screen loses focus, and pauses it in the background. */
export function useVoicePlayerCleanup(): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (state) => {
        // expo-audio would resume a merely paused player as soon as the app returns.
        if (state === 'background') releasePlayer();
      });
      return () => {
        subscription.remove();
        stopVoice();
      };
    }, []),
  );
}

function stopVoice(): void {
  releasePlayer();
  useVoicePlayback.setState(STOPPED);
}

/** Frees the native player, and keeps the position for the next `playVoice`. */
function releasePlayer(): void {
  pauseVoice();
  player?.removeAllListeners('playbackStatusUpdate');
  player?.remove();
  // `remove` only unregisters the player, and keeps its decoder until garbage collection.
  player?.release();
  player = undefined;
}

function createVoicePlayer(messageId: string, url: string): AudioPlayer {
  const newPlayer = createAudioPlayer(url, {
    updateInterval: STATUS_INTERVAL_MS,
    // iOS otherwise deactivates the session 100 ms after a pause, which stops a new recording or video.
    keepAudioSessionActive: true,
  });
  let wasPlaying = false;
  newPlayer.addListener('playbackStatusUpdate', (status) => {
    const { currentTime, didJustFinish, error, isBuffering, playing } = status;
    if (currentTime > 0 && !usePlayedMessages.getState()[messageId]) {
      usePlayedMessages.setState({ [messageId]: true });
    }
    if (error) showToast(t('chat.voice.playFailed'), 'error');
    if (error || didJustFinish) return stopVoice();
    useVoicePlayback.setState({ positionSeconds: currentTime });
    // The system also pauses and resumes the player, for a call or unplugged headphones.
    if (!isBuffering && playing !== wasPlaying) {
      wasPlaying = playing;
      useVoicePlayback.setState({ isPlaying: playing });
    }
  });
  return newPlayer;
}
