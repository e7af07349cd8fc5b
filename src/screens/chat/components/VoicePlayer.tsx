import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { Media } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { isRightToLeft, t } from '@/i18n';
import { formatClockDuration } from '@/screens/media/duration';

import {
  pauseVoice,
  playVoice,
  seekVoice,
  useIsRecording,
  useVoicePlayback,
} from '../voicePlayback';
import { MEDIA_WIDTH } from './MediaFrame';

const WAVEFORM_WIDTH = 136;
const MIN_BAR_HEIGHT = 3;
const MAX_BAR_HEIGHT = 26;

interface VoicePlayerProps {
  messageId: string;
  media: Media;
  isOwn: boolean;
  /** True for an incoming message that was never played. */
  isNew: boolean;
  onLongPress?: () => void;
}

export function VoicePlayer({ messageId, media, isOwn, isNew, onLongPress }: VoicePlayerProps) {
  const playback = useVoicePlayback((state) => (state.messageId === messageId ? state : null));
  const isRecording = useIsRecording();
  const durationSeconds = media.durationSeconds ?? 0;
  const bars = media.waveform ?? [];
  const playedBarCount = playback ? (playback.positionSeconds / durationSeconds) * bars.length : 0;
  // Media controls run left to right in Arabic too.
  const directionClass = isRightToLeft() ? 'flex-row-reverse' : 'flex-row';
  const fillClass = isOwn ? 'bg-on-button' : 'bg-button';

  const seek = Gesture.Tap()
    .withTestId('seek')
    .enabled(!isRecording)
    .runOnJS(true)
    .onStart(({ x }) => {
      if (!playback?.isPlaying) playVoice(messageId, media.url);
      seekVoice((x / WAVEFORM_WIDTH) * durationSeconds);
    });

  return (
    <View
      className={`-mb-2 items-center justify-between px-0.5 ${directionClass}`}
      style={{ width: MEDIA_WIDTH }}
    >
      <Touchable
        label={t(playback?.isPlaying ? 'chat.voice.pause' : 'chat.voice.play')}
        onPress={() => (playback?.isPlaying ? pauseVoice() : playVoice(messageId, media.url))}
        onLongPress={onLongPress}
        disabled={isRecording}
        className="h-11 w-11 items-center justify-center"
      >
        <View className={`h-8 w-8 items-center justify-center rounded-full ${fillClass}`}>
          <Icon
            name={playback?.isPlaying ? 'pause' : 'play'}
            size={16}
            color={isOwn ? 'button' : 'onButton'}
          />
        </View>
      </Touchable>
      <GestureDetector gesture={seek} touchAction="pan-y">
        <View
          testID="waveform"
          aria-hidden
          collapsable={false}
          className={`h-11 items-center justify-between ${directionClass}`}
          style={{ width: WAVEFORM_WIDTH }}
        >
          {bars.map((level, index) => (
            <View
              key={index}
              className={`w-[2.5px] rounded-full ${fillClass}`}
              style={{
                height: Math.max(MIN_BAR_HEIGHT, (level / 100) * MAX_BAR_HEIGHT),
                opacity: index < playedBarCount || (isNew && !playback) ? 1 : 0.45,
              }}
            />
          ))}
        </View>
      </GestureDetector>
      <Text
        variant="caption"
        align="center"
        isStrong={isNew}
        color={isOwn ? 'onButton' : 'secondaryText'}
        maxFontSizeMultiplier={1.3}
        className="w-11"
      >
        {formatClockDuration(playback?.positionSeconds ?? durationSeconds)}
      </Text>
    </View>
  );
}
