import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import type { Media, ReportedContent } from '@/api/generated';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { joinFacts } from '@/format/text';
import { t } from '@/i18n';

import { formatClockDuration } from '../../media/duration';
import { MediaTile } from '../../media/MediaTile';

interface ReportedContentViewProps {
  content: ReportedContent;
  onViewMedia: (media: Media) => void;
}

/** The reported text or media, and below it where it was posted. */
export function ReportedContentView({ content, onViewMedia }: ReportedContentViewProps) {
  const { text, media, reel, parentText, stars, providerName } = content;
  return (
    <>
      {(text || media || stars) && (
        <View className="flex-row items-center gap-3 rounded-xl bg-screen p-3">
          {media && <Attachment media={media} sizeClassName="w-24" onViewMedia={onViewMedia} />}
          <View className="flex-1 gap-1">
            {stars !== null && (
              <View className="flex-row items-center gap-1">
                <Icon name="star" size={14} color="star" />
                <Text variant="caption" color="secondaryText" className="flex-1">
                  {joinFacts([t('common.stars', { count: stars }), providerName])}
                </Text>
              </View>
            )}
            {text ? <Text variant="chat">{text}</Text> : null}
          </View>
        </View>
      )}
      {parentText ? <ContextRow label={t('reports.inReplyTo')} text={parentText} /> : null}
      {reel && (
        <ContextRow label={t('reports.onReel')} text={reel.caption ?? t('reports.noCaption')}>
          {reel.media && (
            <Attachment media={reel.media} sizeClassName="w-16" onViewMedia={onViewMedia} />
          )}
        </ContextRow>
      )}
    </>
  );
}

function ContextRow({ label, text, children }: PropsWithChildren<{ label: string; text: string }>) {
  return (
    <View className="flex-row items-center gap-3">
      {children}
      <View className="flex-1">
        <Text variant="caption" color="secondaryText">
          {label}
        </Text>
        <Text numberOfLines={2}>{text}</Text>
      </View>
    </View>
  );
}

interface AttachmentProps {
  media: Media;
  sizeClassName: string;
  onViewMedia: (media: Media) => void;
}

function Attachment({ media, sizeClassName, onViewMedia }: AttachmentProps) {
  if (media.kind !== 'voice') {
    return (
      <View className={sizeClassName}>
        <MediaTile media={media} index={0} onPress={() => onViewMedia(media)} />
      </View>
    );
  }
  return (
    <Touchable
      // The viewer's video player also plays a file that has only sound.
      onPress={() => onViewMedia({ ...media, kind: 'video' })}
      className="min-h-11 flex-row items-center gap-2"
    >
      <Icon name="play-circle" size={36} color="link" />
      <Text isStrong color="link">
        {joinFacts([t('reports.voiceMessage'), formatClockDuration(media.durationSeconds ?? 0)])}
      </Text>
    </Touchable>
  );
}
