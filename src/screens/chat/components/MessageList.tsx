import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, View } from 'react-native';

import type { Media, Message } from '@/api/generated';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { formatRelativeDate } from '@/format/dates';
import { t } from '@/i18n';
import type { OutgoingMessage } from '@/stores/outgoingMessages';

import { buildThreadItems, type ThreadItem } from '../threadItems';
import { MessageRow } from './MessageRow';
import { OutgoingRow } from './OutgoingRow';

const NEAR_END_DISTANCE = 200;
const POSITION_OPTIONS = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.25,
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  userId: string;
  messages: Message[];
  outgoingMessages: OutgoingMessage[];
  header: ReactElement;
  onLoadOlder: () => void;
  onOpenMedia: (media: Media) => void;
  onOpenMenu: (message: Message) => void;
}

export function MessageList({
  userId,
  messages,
  outgoingMessages,
  header,
  onLoadOlder,
  ...rowHandlers
}: MessageListProps) {
  const listRef = useRef<FlashListRef<ThreadItem>>(null);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const items = useMemo(
    () => buildThreadItems(messages, outgoingMessages, userId),
    [messages, outgoingMessages, userId],
  );

  const newestOutgoingId = outgoingMessages.at(-1)?.clientId;
  useEffect(() => {
    if (newestOutgoingId) void listRef.current?.scrollToEnd({ animated: false });
  }, [newestOutgoingId]);

  const trackPosition = ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) => {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    setIsNearEnd(
      contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END_DISTANCE,
    );
  };

  const renderItem = ({ item }: { item: ThreadItem }) => (
    <View className="px-4 pb-2">
      {item.dayStart && <DaySeparator time={item.dayStart} />}
      {item.isOutgoing ? (
        <OutgoingRow message={item.message} />
      ) : (
        <MessageRow
          message={item.message}
          isOwn={item.message.senderId === userId}
          {...rowHandlers}
        />
      )}
    </View>
  );

  return (
    <View className="flex-1">
      <FlashList
        ref={listRef}
        testID="thread"
        data={items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={renderItem}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={POSITION_OPTIONS}
        ListHeaderComponent={header}
        onStartReachedThreshold={1}
        onStartReached={onLoadOlder}
        onScroll={trackPosition}
      />
      {!isNearEnd && (
        <IconButton
          icon="chevron-down"
          variant="surface"
          label={t('chat.jumpToLatest')}
          onPress={() => listRef.current?.scrollToEnd()}
          className="absolute bottom-3 end-4 border border-border"
        />
      )}
    </View>
  );
}

function DaySeparator({ time }: { time: string }) {
  return (
    <View className="mb-2 mt-1 self-center rounded-full bg-track px-3 py-1">
      <Text role="heading" variant="caption" color="secondaryText" isStrong>
        {formatRelativeDate(time)}
      </Text>
    </View>
  );
}
