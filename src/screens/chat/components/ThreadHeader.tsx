import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import type { ConversationDetail } from '@/api/generated';
import { useProfile } from '@/api/profile';
import { useConnectedSocket } from '@/api/socket';
import { useIsOnline } from '@/api/useIsOnline';
import { IconButton } from '@/components/IconButton';
import { MenuSheet } from '@/components/MenuSheet';
import { BackButton } from '@/components/Screen';
import { Text } from '@/components/Text';
import { t } from '@/i18n';
import { useBlockUser, useUnblockUser } from '@/screens/reports/useBlockUser';
import { useIsPeerTyping } from '@/stores/chatActivity';

import { PeerPicture, usePeerName } from './Peer';

export function ThreadHeader({ detail }: { detail: ConversationDetail }) {
  const { conversation, isPeerBlocked } = detail;
  const navigation = useNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isOwner = useProfile().id === conversation.owner.id;
  const peer = { id: detail.peerId, name: usePeerName(conversation) };
  const status = useStatus(conversation.id);
  const blockUser = useBlockUser();
  const unblockUser = useUnblockUser();

  return (
    <View className="flex-row items-center gap-2">
      <BackButton />
      <PeerPicture conversation={conversation} size={44} />
      <View className="flex-1">
        <Text role="heading" variant="cardTitle" color="onHeader" numberOfLines={1}>
          {peer.name}
        </Text>
        <Text aria-live="polite" variant="caption" color="onHeader" numberOfLines={1}>
          {status ??
            t(isOwner ? `common.categories.${conversation.provider.category}` : 'chat.petOwner')}
        </Text>
      </View>
      <IconButton
        icon="ellipsis-vertical"
        color="onHeader"
        label={t('chat.more')}
        className="-me-2"
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={peer.name}
          onClose={() => setIsMenuOpen(false)}
          options={[
            isOwner && {
              label: t('chat.viewProvider'),
              icon: 'storefront-outline',
              onPress: () => navigation.navigate('Provider', { id: conversation.provider.id }),
            },
            {
              label: t(isPeerBlocked ? 'chat.unblock' : 'chat.block'),
              description: isPeerBlocked ? undefined : t('chat.blockHint'),
              icon: 'ban-outline',
              isDestructive: !isPeerBlocked,
              onPress: () => (isPeerBlocked ? unblockUser(peer) : blockUser(peer)),
            },
          ]}
        />
      )}
    </View>
  );
}

function useStatus(conversationId: string): string | null {
  const isTyping = useIsPeerTyping(conversationId);
  const isOnline = useIsOnline();
  const socket = useConnectedSocket();
  if (isTyping) return t('chat.typing');
  return isOnline && !socket ? t('chat.connecting') : null;
}
