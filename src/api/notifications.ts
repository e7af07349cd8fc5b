import { useInfiniteQuery, useMutation } from '@tanstack/react-query';

import {
  listNotificationsInfiniteOptions,
  readAllNotificationsMutation,
  readNotificationMutation,
} from './generated/@tanstack/react-query.gen';
import { PAGING_OPTIONS } from './queryClient';

export function useNotifications() {
  return useInfiniteQuery({ ...listNotificationsInfiniteOptions(), ...PAGING_OPTIONS });
}

/** A failure is silent: the entry stays unread, and its screen opens regardless. */
export function useReadNotification() {
  return useMutation({
    ...readNotificationMutation(),
    meta: { invalidates: ['notifications'], handlesError: true },
  });
}

export function useReadAllNotifications() {
  return useMutation({
    ...readAllNotificationsMutation(),
    meta: { invalidates: ['notifications'] },
  });
}
