import { setAudioModeAsync } from 'expo-audio';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** One setting for every feed, kept until the app restarts. */
export const useIsMuted = create(() => false);

export function toggleMuted(): void {
  useIsMuted.setState((isMuted) => !isMuted);
}

function subscribeToAppState(onChange: () => void) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

export function useIsInForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState === 'active');
}

/** Leaves the recording audio mode, in which iOS plays at a lower volume. */
export function usePlaybackAudioMode(isEnabled: boolean): void {
  useEffect(() => {
    if (isEnabled) void setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
  }, [isEnabled]);
}
