import { memo } from 'react';
import { View } from 'react-native';

import type { Media, Message } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { MediaImage } from '@/components/MediaImage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { t } from '@/i18n';
import { formatClockDuration } from '@/screens/media/duration';

import { Bubble } from './Bubble';
import { MediaFrame } from './MediaFrame';
import { getDeliveryStatus } from './StatusTicks';
import { VoicePlayer } from './VoicePlayer';

// A focusable wrapper would hide the media's own button from screen readers.
const MEDIA_WRAPPER_PROPS = { accessible: false, role: 'none', tabIndex: -1 } as const;

interface MessageRowProps {
  message: Message;
  isOwn: boolean;
  onOpenMedia: (media: Media) => void;
  onOpenMenu: (message: Message) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  onOpenMedia,
  onOpenMenu,
}: MessageRowProps) {
  const { media } = message;
  const alignmentClasses = isOwn ? 'items-end ps-12' : 'items-start pe-12';
  if (!message.body && !media) {
    return (
      <View testID="message" className={alignmentClasses}>
        <RemovedMessage />
      </View>
    );
  }

  const openMenu = isOwn ? undefined : () => onOpenMenu(message);

  const bubble = (
    <Bubble
      isOwn={isOwn}
      body={message.body}
      time={message.sentAt}
      status={isOwn ? getDeliveryStatus(message) : undefined}
    >
      {media &&
        (media.kind === 'voice' ? (
          <VoicePlayer
            messageId={message.id}
            media={media}
            isOwn={isOwn}
            isNew={!isOwn && !message.readAt}
            onLongPress={openMenu}
          />
        ) : (
          <Picture media={media} onPress={() => onOpenMedia(media)} onLongPress={openMenu} />
        ))}
    </Bubble>
  );

  return (
    <View testID="message" className={alignmentClasses}>
      {openMenu ? (
        <Touchable
          {...(media && MEDIA_WRAPPER_PROPS)}
          accessibilityHint={t('chat.menuHint')}
          accessibilityActions={[{ name: 'longpress', label: t('chat.options') }]}
          onAccessibilityAction={openMenu}
          onLongPress={openMenu}
          className="max-w-full"
        >
          {bubble}
        </Touchable>
      ) : (
        bubble
      )}
    </View>
  );
});

function RemovedMessage() {
  return (
    <View className="max-w-full flex-row items-center gap-2 rounded-2xl bg-track px-3.5 py-2.5">
      <Icon name="ban-outline" size={16} color="secondaryText" />
      <Text color="secondaryText" className="shrink">
        {t('chat.removed')}
      </Text>
    </View>
  );
}

interface PictureProps {
  media: Media;
  onPress: () => void;
  onLongPress?: () => void;
}

function Picture({ media, ...handlers }: PictureProps) {
  const isVideo = media.kind === 'video';
  return (
    <Touchable label={t(isVideo ? 'chat.playVideo' : 'chat.openPhoto')} {...handlers}>
      <MediaFrame size={media}>
        <MediaImage media={media} size={isVideo ? 'thumbnail' : 'display'} />
        {isVideo && (
          <View className="flex-row items-center gap-1.5 rounded-full bg-scrim px-4 py-2.5">
            <Icon name="play" color="white" />
            <Text color="white" isStrong>
              {formatClockDuration(media.durationSeconds ?? 0)}
            </Text>
          </View>
        )}
      </MediaFrame>
    </Touchable>
  );
}
