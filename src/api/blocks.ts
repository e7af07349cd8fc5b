import { useMutation } from '@tanstack/react-query';

import { blockUserMutation, unblockUserMutation } from './generated/@tanstack/react-query.gen';

const BLOCK_META = { invalidates: ['blocks', 'chat', 'reels', 'comments'] };

export function useCreateBlock() {
  return useMutation({ ...blockUserMutation(), meta: BLOCK_META });
}

export function useDeleteBlock() {
  return useMutation({ ...unblockUserMutation(), meta: BLOCK_META });
}
