import type { timeOff as english } from '../en/timeOff';
import type { Arabic } from '../types';

export const timeOff: Arabic<typeof english> = {
  title: 'أوقات التوقف',
  add: 'إضافة وقت توقف',
  emptyTitle: 'لا أوقات توقف قادمة',
  emptyMessage: 'أغلق الحجز في عطلة أو لبضع ساعات، لموظف أو لغرفة أو للجميع.',
  scope: 'يسري على',
  everyone: 'النشاط كله',
  wholeDays: 'أيام كاملة',
  firstDay: 'أول يوم',
  lastDay: 'آخر يوم',
  from: 'من',
  until: 'إلى',
  continuous:
    'يتوقف الحجز دون انقطاع من %{start} إلى %{end}. لاستراحة يومية، قسّم ساعات العمل إلى فترتين.',
  reason: 'السبب',
  reasonHint: 'لا يراه أحد غيرك.',
  remove: 'إتاحة الوقت',
  removed: 'عاد هذا الوقت متاحًا للحجز.',
  removeTitle: 'إتاحة هذا الوقت؟',
  removeMessage: '%{name}: %{range}. سيتمكن العملاء من حجزه من جديد.',
  fieldErrors: {
    end_before_start: 'يجب أن تكون النهاية بعد البداية.',
    time_has_passed: 'مضى هذا الوقت.',
    time_off_too_long: 'أطول مدة للتوقف %{limit} يومًا.',
  },
};
