import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import {
  blockUserMutation,
  listBlocksInfiniteOptions,
  unblockUserMutation,
} from './generated/@tanstack/react-query.gen';
import { PAGING_OPTIONS } from './queryClient';

const BLOCK_META = { invalidates: ['blocks', 'chat', 'reels', 'comments'] };

export function useBlocks() {
  return useInfiniteQuery({ ...listBlocksInfiniteOptions(), ...PAGING_OPTIONS });
}

export function useCreateBlock() {
  return useMutation({ ...blockUserMutation(), meta: BLOCK_META });
}

export function useDeleteBlock() {
  return useMutation({ ...unblockUserMutation(), meta: BLOCK_META });
}
