import { useNavigation } from '@react-navigation/native';

import { useConversations } from '@/api/conversations';
import { useProfile } from '@/api/profile';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ListSkeleton } from '@/components/Skeleton';
import { t } from '@/i18n';
import { NotificationBell } from '@/screens/notifications/components/NotificationBell';

import { ConversationRow } from './components/ConversationRow';

export function ChatsScreen() {
  const navigation = useNavigation();
  const conversationsQuery = useConversations();
  const isOwner = useProfile().role === 'owner';
  return (
    <Screen title={t('common.tabs.Chats')} headerAction={<NotificationBell />}>
      <PagedList
        query={conversationsQuery}
        skeleton={<ListSkeleton count={5} pictureClassName="h-[52px] w-[52px] !rounded-full" />}
        renderItem={(conversation) => (
          <ConversationRow
            conversation={conversation}
            onPress={() => navigation.navigate('Conversation', { id: conversation.id })}
          />
        )}
        empty={
          <EmptyState
            illustration="parrot"
            accent="speech"
            title={t('chat.emptyTitle')}
            message={t(isOwner ? 'chat.emptyOwner' : 'chat.emptyProvider')}
            action={{
              label: t(isOwner ? 'chat.findProvider' : 'chat.openCalendar'),
              onPress: () =>
                navigation.navigate('Tabs', { screen: isOwner ? 'Discover' : 'Calendar' }),
            }}
          />
        }
      />
    </Screen>
  );
}
