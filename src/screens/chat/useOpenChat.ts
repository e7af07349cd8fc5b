import { useNavigation } from '@react-navigation/native';

import { useOpenConversation } from '@/api/conversations';

/** `openChat` shows the thread with a provider (for an owner) or an owner (for a provider). */
export function useOpenChat() {
  const navigation = useNavigation();
  const { mutate, isPending } = useOpenConversation();
  const openChat = (peer: { providerId: string } | { ownerId: string }) =>
    mutate(
      { body: peer },
      {
        onSuccess: ({ conversation }) =>
          navigation.navigate('Conversation', { id: conversation.id }),
      },
    );
  return { openChat, isOpening: isPending };
}
