import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import {
  getConversationOptions,
  getConversationQueryKey,
  listConversationsInfiniteOptions,
  openConversationMutation,
} from './generated/@tanstack/react-query.gen';
import { PAGING_OPTIONS } from './queryClient';

export function useConversations() {
  return useInfiniteQuery({ ...listConversationsInfiniteOptions(), ...PAGING_OPTIONS });
}

export function useConversation(id: string) {
  return useQuery(getConversationOptions({ path: { id } }));
}

export function useOpenConversation() {
  const queryClient = useQueryClient();
  return useMutation({
    ...openConversationMutation(),
    onSuccess: (detail) =>
      queryClient.setQueryData(
        getConversationQueryKey({ path: { id: detail.conversation.id } }),
        detail,
      ),
  });
}
