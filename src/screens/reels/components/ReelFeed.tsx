import { useIsFocused, useScrollToTop } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import type { Reel } from '@/api/generated';
import { useProfile } from '@/api/profile';
import { usePullToRefresh } from '@/components/ScreenScroll';
import { t } from '@/i18n';

import { CommentsSheet } from '../comments/CommentsSheet';
import { useIsInForeground, usePlaybackAudioMode } from '../playbackState';
import { FeedHeader } from './FeedHeader';
import { ReelPage } from './ReelPage';

/** The previous and the next reel keep a player, so at most three are alive. */
const PRELOAD_DISTANCE = 1;
const NEXT_PAGE_DISTANCE = 3;

interface ReelFeedProps {
  reels: Reel[];
  onRefresh: () => Promise<unknown>;
  onEndApproached?: () => void;
  initialCommentsReelId?: string;
}

export function ReelFeed({
  reels,
  onRefresh,
  onEndApproached,
  initialCommentsReelId,
}: ReelFeedProps) {
  const listRef = useRef<FlatList<Reel>>(null);
  const userId = useProfile().id;
  const windowHeight = useWindowDimensions().height;
  const [pageHeight, setPageHeight] = useState(0);
  const [scrolledIndex, setScrolledIndex] = useState(0);
  // Undefined at the top of the feed, where a refresh shows the newest reel.
  const [scrolledReelId, setScrolledReelId] = useState<string>();
  const [commentsReelId, setCommentsReelId] = useState(initialCommentsReelId);
  const sheetTop = useSharedValue(windowHeight);
  const refreshProps = usePullToRefresh(onRefresh);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  usePlaybackAudioMode(isFocused);
  useScrollToTop(listRef);

  const commentsReel = isFocused ? reels.find(({ id }) => id === commentsReelId) : undefined;
  const isSheetOpen = commentsReel !== undefined;
  const anchorIndex = reels.findIndex(({ id }) => id === (commentsReel?.id ?? scrolledReelId));
  const activeIndex = anchorIndex >= 0 ? anchorIndex : Math.min(scrolledIndex, reels.length - 1);

  // A refetch can insert or remove reels above the active one, which must stay on screen.
  useLayoutEffect(() => {
    if (activeIndex === scrolledIndex) return;
    listRef.current?.scrollToOffset({ offset: activeIndex * pageHeight, animated: false });
  }, [activeIndex, scrolledIndex, pageHeight]);

  // The feed restarts from a reel that the user has just posted.
  const ownNewestReelId = reels[0]?.author.id === userId ? reels[0].id : undefined;
  useEffect(() => {
    if (ownNewestReelId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [ownNewestReelId]);

  // A sheet that unmounts while open leaves its last position in `sheetTop`.
  useEffect(() => {
    if (!isSheetOpen) sheetTop.set(withTiming(windowHeight));
  }, [isSheetOpen, sheetTop, windowHeight]);

  const requestMoreReels = (index: number) => {
    if (index >= reels.length - NEXT_PAGE_DISTANCE) onEndApproached?.();
  };
  const updateIndex = (offset: number) => {
    const index = Math.max(0, Math.round(offset / pageHeight));
    if (index === scrolledIndex) return;
    setScrolledIndex(index);
    setScrolledReelId(index > 0 ? reels[index]?.id : undefined);
    requestMoreReels(index);
  };

  return (
    <View
      testID="reel-feed"
      className="flex-1 bg-black"
      // A screen below another can report a height of 0.
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height || pageHeight)}
    >
      {pageHeight > 0 && (
        <FlatList
          ref={listRef}
          aria-label={t('reels.title')}
          role="feed"
          data={reels}
          keyExtractor={(reel) => reel.id}
          renderItem={({ item, index }) => (
            <ReelPage
              reel={item}
              height={pageHeight}
              isActive={index === activeIndex}
              hasPlayer={isFocused && Math.abs(index - activeIndex) <= PRELOAD_DISTANCE}
              isInForeground={isInForeground}
              isSheetOpen={isSheetOpen}
              sheetTop={sheetTop}
              onShowComments={setCommentsReelId}
              onRefresh={onRefresh}
            />
          )}
          getItemLayout={(_, index) => ({ index, length: pageHeight, offset: pageHeight * index })}
          initialNumToRender={2}
          windowSize={5}
          pagingEnabled
          scrollEnabled={!isSheetOpen}
          showsVerticalScrollIndicator={false}
          scrollEventThrottle={50}
          onScroll={({ nativeEvent }) => updateIndex(nativeEvent.contentOffset.y)}
          // A swipe on the last reel retries a page that failed to load.
          onScrollEndDrag={() => requestMoreReels(activeIndex)}
          {...refreshProps}
        />
      )}
      {!isSheetOpen && <FeedHeader />}
      {commentsReel && (
        <CommentsSheet
          reel={commentsReel}
          sheetTop={sheetTop}
          onClose={() => setCommentsReelId(undefined)}
        />
      )}
    </View>
  );
}
