import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { Media, Message } from '@/api/generated';
import { useMessageHistory, useOlderMessages } from '@/api/messages';
import { useProfile } from '@/api/profile';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { MenuSheet } from '@/components/MenuSheet';
import { QueryFallback } from '@/components/QueryView';
import { ScreenScroll } from '@/components/ScreenScroll';
import { showToast } from '@/components/Toast';
import { t } from '@/i18n';
import { MediaViewer } from '@/screens/media/MediaViewer';
import { ReportSheet } from '@/screens/reports/ReportSheet';
import { useOutgoingMessages } from '@/stores/outgoingMessages';
import { useColors } from '@/theme/useColors';

import { useReadReceipts } from '../useReadReceipts';
import { useVoicePlayerCleanup } from '../voicePlayback';
import { MessageList } from './MessageList';
import { ThreadSkeleton } from './ThreadSkeleton';

const NO_MESSAGES: Message[] = [];

async function copyText(text: string): Promise<void> {
  if (await setStringAsync(text)) showToast(t('chat.copied'));
}

export function Thread({ conversationId, peerId }: { conversationId: string; peerId: string }) {
  const profile = useProfile();
  const colors = useColors();
  const historyQuery = useMessageHistory(conversationId);
  const olderMessages = useOlderMessages(conversationId);
  const outgoingMessages = useOutgoingMessages(
    useShallow(({ messages }) => messages.filter((item) => item.conversationId === conversationId)),
  );
  const [viewedMedia, setViewedMedia] = useState<Media | null>(null);
  const [menuMessage, setMenuMessage] = useState<Message | null>(null);
  const [reportedId, setReportedId] = useState<string | null>(null);
  const { items: messages = NO_MESSAGES, nextCursor } = historyQuery.data ?? {};

  useReadReceipts(conversationId, peerId, messages);
  useVoicePlayerCleanup();

  const loadOlder = () => {
    if (nextCursor && !olderMessages.isPending) olderMessages.mutate(nextCursor);
  };

  if (messages.length + outgoingMessages.length === 0) {
    return (
      <ScreenScroll>
        {historyQuery.data ? (
          <EmptyState
            illustration="speech"
            accent="paws"
            title={t('chat.threadEmptyTitle')}
            message={t(
              profile.role === 'owner' ? 'chat.threadEmptyOwner' : 'chat.threadEmptyProvider',
            )}
          />
        ) : (
          <QueryFallback query={historyQuery} skeleton={<ThreadSkeleton />} />
        )}
      </ScreenScroll>
    );
  }

  return (
    <>
      {!historyQuery.data && (
        <View className="px-4 pt-2">
          <QueryFallback isInline query={historyQuery} skeleton={null} />
        </View>
      )}
      <MessageList
        userId={profile.id}
        messages={messages}
        outgoingMessages={outgoingMessages}
        header={
          <View className={`justify-center ${nextCursor ? 'min-h-14 px-4' : 'h-2'}`}>
            {olderMessages.isPending && (
              <ActivityIndicator aria-label={t('common.loading')} color={colors.link} />
            )}
            {nextCursor && !olderMessages.isPending ? (
              <Button
                size="small"
                variant="text"
                label={t(olderMessages.isError ? 'chat.loadOlderFailed' : 'chat.loadOlder')}
                onPress={loadOlder}
              />
            ) : null}
          </View>
        }
        onLoadOlder={loadOlder}
        onOpenMedia={setViewedMedia}
        onOpenMenu={setMenuMessage}
      />
      {viewedMedia && <MediaViewer items={[viewedMedia]} onClose={() => setViewedMedia(null)} />}
      {menuMessage && (
        <MenuSheet
          title={t('chat.options')}
          options={[
            Boolean(menuMessage.body) && {
              label: t('chat.copy'),
              icon: 'copy-outline',
              onPress: () => copyText(menuMessage.body ?? ''),
            },
            {
              label: t('chat.report'),
              description: t('chat.reportHint'),
              icon: 'flag-outline',
              isDestructive: true,
              onPress: () => setReportedId(menuMessage.id),
            },
          ]}
          onClose={() => setMenuMessage(null)}
        />
      )}
      {reportedId && (
        <ReportSheet target="message" targetId={reportedId} onClose={() => setReportedId(null)} />
      )}
    </>
  );
}
