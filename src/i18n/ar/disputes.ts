import type { disputes as english } from '../en/disputes';
import type { Arabic } from '../types';

export const disputes: Arabic<typeof english> = {
  report: 'الإبلاغ عن مشكلة',
  deadline: 'متاح حتى %{time}',
  explanation: 'نعلّق المبلغ ريثما يراجع فريقنا شكواك، وإن قبلناها أعدنا إليك المبلغ كاملًا.',
  category: 'ما المشكلة؟',
  categories: {
    not_provided: 'لم أحصل على طلبي',
    not_as_described: 'مخالف للوصف',
    pet_safety: 'سلامة أليفي',
    other: 'مشكلة أخرى',
  },
  text: 'أخبرنا بما حدث',
  textHint: 'سيطّلع عليه فريقنا ومقدّم الخدمة.',
  send: 'إرسال الشكوى',
  sent: 'استلمنا شكواك.',
  loadFailed: 'تعذّر تحميل حالة الشكاوى.',
  reported: 'الشكوى',
  statuses: { open: 'قيد المراجعة', refunded: 'مقبولة', rejected: 'لم تُقبل' },
  outcomes: {
    owner: {
      open: 'علّقنا المبلغ، وسنبلغك بقرارنا.',
      refunded: 'يعود إليك المبلغ كاملًا.',
      rejected: 'راجعنا الشكوى ولا يمكننا إعادة المبلغ.',
    },
    provider: {
      open: 'أرباحك معلّقة إلى أن يبتّ فريقنا في الشكوى.',
      refunded: 'يعود المبلغ كاملًا إلى العميل، لذا لن تُحتسب أرباحه.',
      rejected: 'أغلقنا الشكوى ورفعنا التعليق عن أرباحك.',
    },
  },
  decision: 'ردّ فريقنا: %{reason}',
  errors: {
    already_disputed: 'سبق أن أبلغت عن مشكلة هنا.',
    dispute_window_closed: 'لم يعد الإبلاغ عن مشكلة متاحًا هنا.',
  },
  fieldErrors: { problem_required: 'اختر الأقرب إلى مشكلتك.' },
};
