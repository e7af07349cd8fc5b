import { View } from 'react-native';

import type { Conversation, Message } from '@/api/generated';
import { useProfile } from '@/api/profile';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { countDaysFromToday, formatPattern, formatTime } from '@/format/dates';
import { t } from '@/i18n';
import { useIsPeerTyping } from '@/stores/chatActivity';
import { useOutgoingMessages } from '@/stores/outgoingMessages';

import { PeerPicture, usePeerName } from './Peer';
import { type DeliveryStatus, getDeliveryStatus, StatusTicks } from './StatusTicks';

const MEDIA_ICONS = { photo: 'image', video: 'videocam', voice: 'mic' } as const;
const STATUS_COLORS = {
  sending: 'secondaryText',
  failed: 'danger',
  sent: 'secondaryText',
  delivered: 'secondaryText',
  read: 'link',
} as const;

interface ConversationRowProps {
  conversation: Conversation;
  onPress: () => void;
}

export function ConversationRow({ conversation, onPress }: ConversationRowProps) {
  const { lastMessage, unreadCount } = conversation;
  const name = usePeerName(conversation);
  const isUnread = unreadCount > 0;
  return (
    <Card className="flex-row items-center gap-3 p-3" onPress={onPress}>
      <PeerPicture conversation={conversation} size={52} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant="cardTitle" numberOfLines={2} className="flex-1">
            {name}
          </Text>
          {lastMessage && (
            <Text variant="caption" color={isUnread ? 'link' : 'secondaryText'} isStrong={isUnread}>
              {formatMessageTime(lastMessage.sentAt)}
            </Text>
          )}
        </View>
        <View className="flex-row items-center gap-1">
          <Summary conversation={conversation} />
          {isUnread && (
            <View role="img" aria-label={t('chat.unread', { count: unreadCount })} className="ms-1">
              <Badge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

/** Shows typing, else the newest unsent message, else the last message. */
function Summary({
  conversation: { id, lastMessage, unreadCount },
}: {
  conversation: Conversation;
}) {
  const userId = useProfile().id;
  const isTyping = useIsPeerTyping(id);
  const outgoing = useOutgoingMessages(({ messages }) =>
    messages.filter(({ conversationId }) => conversationId === id).at(-1),
  );
  if (isTyping) {
    return (
      <Text color="link" className="flex-1">
        {t('chat.typing')}
      </Text>
    );
  }
  if (outgoing) {
    const status = outgoing.failure ? 'failed' : 'sending';
    return <Preview body={outgoing.body} kind={outgoing.file?.kind} status={status} />;
  }
  return (
    <Preview
      body={lastMessage?.body ?? null}
      kind={lastMessage?.media?.kind}
      status={lastMessage?.senderId === userId ? getDeliveryStatus(lastMessage) : undefined}
      isUnread={unreadCount > 0}
    />
  );
}

interface PreviewProps {
  body: string | null;
  kind?: Exclude<Message['type'], 'text'>;
  status?: DeliveryStatus;
  isUnread?: boolean;
}

function Preview({ body, kind, status, isUnread = false }: PreviewProps) {
  const color = isUnread ? 'primaryText' : 'secondaryText';
  return (
    <View className="flex-1 flex-row items-center gap-1">
      {status && <StatusTicks status={status} color={STATUS_COLORS[status]} />}
      {kind && <Icon name={MEDIA_ICONS[kind]} size={15} color={color} />}
      <Text color={color} numberOfLines={1} className="shrink">
        {body ?? t(kind ? `chat.types.${kind}` : 'chat.removed')}
      </Text>
    </View>
  );
}

function formatMessageTime(sentAt: string): string {
  const ageInDays = -countDaysFromToday(sentAt);
  if (ageInDays < 1) return formatTime(sentAt);
  if (ageInDays === 1) return t('common.yesterday');
  return formatPattern(sentAt, ageInDays < 7 ? 'EEEE' : 'd MMM');
}
