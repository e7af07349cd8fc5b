import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/IconButton';
import { isRightToLeft, t } from '@/i18n';

import type { RecordingMode } from '../useVoiceRecorder';

export const CANCEL_DISTANCE = 100;
const HOLD_DELAY_MS = 200;

interface RecordButtonProps {
  isHeld: boolean;
  onStart: (mode: RecordingMode) => void;
  onSlide: (distance: number) => void;
  onRelease: () => void;
  onCancel: () => void;
}

/** Hold to record and slide away to cancel. A tap, as from a screen reader, records hands-free. */
export function RecordButton({ isHeld, onStart, onSlide, onRelease, onCancel }: RecordButtonProps) {
  const hold = Gesture.Pan()
    .withTestId('record')
    .runOnJS(true)
    .activateAfterLongPress(HOLD_DELAY_MS)
    .onStart(() => onStart('hold'))
    .onUpdate(({ translationX }) => {
      const distance = Math.max(0, isRightToLeft() ? translationX : -translationX);
      if (distance >= CANCEL_DISTANCE) onCancel();
      else onSlide(distance);
    })
    .onEnd((_event, isCompleted) => {
      onSlide(0);
      if (isCompleted) onRelease();
      else onCancel();
    });

  return (
    <GestureDetector gesture={hold}>
      <View collapsable={false} style={{ transform: [{ scale: isHeld ? 1.3 : 1 }] }}>
        <IconButton
          icon="mic"
          variant="primary"
          label={t('chat.voice.record')}
          onPress={() => onStart('handsFree')}
          // A long press belongs to the gesture, and must not also count as a tap.
          delayLongPress={HOLD_DELAY_MS}
          onLongPress={() => {}}
        />
      </View>
    </GestureDetector>
  );
}
