import { useMutation } from '@tanstack/react-query';

import { endSession, startSession } from '@/stores/session';

import {
  requestCodeMutation,
  signOutMutation,
  verifyCodeMutation,
} from './generated/@tanstack/react-query.gen';

export function useRequestCode() {
  return useMutation({ ...requestCodeMutation(), meta: { handlesError: true } });
}

export function useSignIn() {
  return useMutation({
    ...verifyCodeMutation(),
    meta: { handlesError: true },
    onSuccess: ({ token, user }) => startSession({ token, userId: user.id }),
  });
}

/** Revokes the token, and clears the phone even when the server cannot be reached. */
export function useSignOut() {
  return useMutation({ ...signOutMutation(), meta: { handlesError: true }, onSettled: endSession });
}
