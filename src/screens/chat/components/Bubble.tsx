import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { formatTime } from '@/format/dates';
import { isRightToLeft } from '@/i18n';

import { MEDIA_WIDTH } from './MediaFrame';
import { type DeliveryStatus, StatusTicks } from './StatusTicks';

const STARTS_IN_ARABIC = /^[^A-Za-z]*[\u0621-\u064a]/;

interface BubbleProps extends PropsWithChildren {
  isOwn: boolean;
  body: string | null;
  time: string;
  /** Only the user's own messages have one. */
  status?: DeliveryStatus;
}

/** `children` is the media above the text. */
export function Bubble({ isOwn, body, time, status, children }: BubbleProps) {
  return (
    <View
      className={`shrink rounded-2xl border p-1 ${isOwn ? 'border-button bg-button' : 'border-border bg-surface'}`}
      style={[
        isOwn ? { borderBottomEndRadius: 6 } : { borderBottomStartRadius: 6 },
        { maxWidth: children ? MEDIA_WIDTH + 10 : undefined },
      ]}
    >
      {children}
      <View className="gap-0.5 px-2.5 py-1">
        {body ? (
          <Text
            selectable={isOwn}
            variant="chat"
            color={isOwn ? 'onButton' : 'primaryText'}
            align={STARTS_IN_ARABIC.test(body) === isRightToLeft() ? 'start' : 'end'}
            className="pt-0.5"
          >
            {body}
          </Text>
        ) : null}
        <View className="flex-row items-center justify-end gap-1">
          <Text variant="caption" color={isOwn ? 'onButton' : 'secondaryText'}>
            {formatTime(time)}
          </Text>
          {status && <StatusTicks status={status} color="onButton" />}
        </View>
      </View>
    </View>
  );
}
