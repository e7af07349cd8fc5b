import { useMutation } from '@tanstack/react-query';

import { performAccountActionMutation } from './generated/@tanstack/react-query.gen';

export function useAccountAction() {
  return useMutation({
    ...performAccountActionMutation(),
    meta: { invalidates: ['moderation', 'reports'], handlesError: true },
  });
}
