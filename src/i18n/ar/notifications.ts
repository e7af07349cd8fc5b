import type { notifications as english } from '../en/notifications';
import type { Arabic } from '../types';

export const notifications: Arabic<typeof english> = {
  title: 'الإشعارات',
  unreadLabel: {
    zero: 'الإشعارات',
    one: 'الإشعارات، إشعار واحد غير مقروء',
    two: 'الإشعارات، إشعاران غير مقروءين',
    few: 'الإشعارات، %{count} إشعارات غير مقروءة',
    many: 'الإشعارات، %{count} إشعارًا غير مقروء',
    other: 'الإشعارات، %{count} إشعار غير مقروء',
  },
  unread: 'غير مقروء',
  readAll: 'تحديد الكل كمقروء',
  emptyTitle: 'لا جديد الآن',
  emptyMessage: 'ستجد هنا التحديثات والرسائل والتذكيرات.',
  channel: 'الحجوزات والرسائل',
  permission: {
    message: 'لا تفوّت حجزًا أو رسالة.',
    action: 'تفعيل',
    refusedTitle: 'الإشعارات متوقفة',
    refusedMessage: 'اسمح بإشعارات رفقة من إعدادات هاتفك.',
  },
};
