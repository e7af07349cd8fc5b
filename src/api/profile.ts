import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showToast } from '@/components/Toast';
import { t } from '@/i18n';
import { endSession } from '@/stores/session';

import type { Market, Profile } from './generated';
import {
  changeContactMutation,
  deleteAccountMutation,
  getMarketOptions,
  getProfileOptions,
  getProfileQueryKey,
  listObligationsOptions,
  updateProfileMutation,
} from './generated/@tanstack/react-query.gen';

export function useMarketQuery() {
  return useQuery({ ...getMarketOptions(), refetchOnMount: false, staleTime: 60 * 60 * 1000 });
}

export function useProfileQuery({ enabled = true } = {}) {
  return useQuery({ ...getProfileOptions(), refetchOnMount: false, enabled });
}

/** Returns the market settings, which the root navigator loads before any screen. */
export function useMarket(): Market {
  const { data } = useMarketQuery();
  if (!data) throw new Error('useMarket was called outside the root navigator.');
  return data;
}

/** Returns the signed-in user, whom the root navigator loads before any signed-in screen. */
export function useProfile(): Profile {
  const { data } = useProfileQuery();
  if (!data) throw new Error('useProfile was called outside a signed-in screen.');
  return data;
}

/** Only these roles may watch reels, report content and block users. */
export function isCommunityMember(role: Profile['role']): boolean {
  return role === 'owner' || role === 'provider';
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateProfileMutation(),
    meta: { handlesError: true },
    onSuccess: (profile) => queryClient.setQueryData(getProfileQueryKey(), profile),
  });
}

export function useChangeContact() {
  const queryClient = useQueryClient();
  return useMutation({
    ...changeContactMutation(),
    meta: { handlesError: true },
    onSuccess: (profile) => queryClient.setQueryData(getProfileQueryKey(), profile),
  });
}

export function useObligations() {
  return useQuery({ ...listObligationsOptions(), staleTime: 0 });
}

export function useDeleteAccount() {
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteAccountMutation(),
    onSuccess: () => {
      showToast(t('profile.deletion.done'));
      return endSession();
    },
    onError: () => void queryClient.invalidateQueries(listObligationsOptions()),
  });
}
