import type { today as english } from '../en/today';
import type { Arabic } from '../types';

export const today: Arabic<typeof english> = {
  visits: 'زيارات اليوم',
  guests: 'نزلاء اليوم',
  rides: 'رحلات اليوم',
  orders: 'طلبات اليوم',
  recentEarnings: 'آخر 7 أيام',
  rating: 'التقييم',
  requests: 'بانتظار ردّك',
  answerBy: 'آخر موعد للرد: %{time}',
  moreRequests: 'تظهر بقية الطلبات بعد ردّك على هذه.',
  noRequestsTitle: 'لا طلبات بانتظارك',
  noRequestsMessage: 'تظهر الطلبات الجديدة هنا.',
  noOrdersMessage: 'تظهر طلبات الشراء الجديدة هنا.',
  upcoming: 'المواعيد التالية',
  noUpcomingTitle: 'لا مواعيد قادمة',
  noUpcomingMessage: 'تظهر هنا الحجوزات التي تقبلها.',
  overdue: 'كيف سار الموعد؟',
};
