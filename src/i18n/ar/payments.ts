import type { payments as english } from '../en/payments';
import type { Arabic } from '../types';

export const payments: Arabic<typeof english> = {
  pay: 'ادفع',
  payAmount: 'ادفع %{amount}',
  tryAgain: 'حاول مجددًا · %{amount}',
  continuePayment: 'متابعة الدفع',
  method: 'طريقة الدفع',
  methods: { card: 'البطاقة', wallet: 'المحفظة' },
  securePage: 'تُدخل بياناتها في صفحة آمنة، ولا تطّلع عليها رفقة.',
  walletWithBalance: 'المحفظة · %{amount}',
  walletTooLow: 'في محفظتك %{amount}، وهذا لا يغطي الإجمالي.',
  offline: 'اتصل بالإنترنت لإتمام الدفع.',
  noMethod: 'الدفع بالبطاقة غير متاح، ورصيد محفظتك لا يغطي الإجمالي.',
  notCompleted: 'لم تتم عملية الدفع.',
  sources: { card: 'بالبطاقة', wallet: 'من محفظتك' },
  destinations: { card: 'إلى بطاقتك', wallet: 'إلى محفظتك' },
  statuses: {
    initiated: 'لم يُدفع بعد',
    under_review: 'قيد المراجعة',
    succeeded: 'مدفوع',
    failed: 'لم يُدفع',
    refunded: 'تم الاسترداد',
  },
  refundStatuses: {
    requested: 'طُلب الاسترداد',
    processing: 'جارٍ الاسترداد',
    refunded: 'تم الاسترداد',
    rejected: 'رُفض الاسترداد',
  },
  initiatedNote: 'أكمل الدفع قبل %{time} حتى لا يُلغى طلبك.',
  reviewNote: 'إن لم يؤكد البنك الدفع قبل %{time} فسنلغي الطلب دون أي تكلفة عليك.',
  refundUnderWay: 'سنبلغك فور إرسال المبلغ.',
  refundSent: 'قد يستغرق ظهور المبلغ في حسابك بضعة أيام.',
  lateCapture: 'أكّد البنك الدفع بعد الإلغاء، لذا يعود إليك المبلغ كاملًا.',
  failures: {
    payment_declined: 'رُفضت بطاقتك ولم يُخصم منها شيء.',
    payment_expired: 'لم يتأكد الدفع في الوقت المحدد. إن خصم البنك المبلغ لاحقًا فسنعيده إليك.',
    payment_cancelled: 'أُلغيت عملية الدفع. إن خصم البنك المبلغ لاحقًا فسنعيده إليك.',
    payment_rejected: 'تعذّر تأكيد الدفع. إن خصم البنك المبلغ لاحقًا فسنعيده إليك.',
  },
  errors: {
    price_changed: 'تغيّر السعر ولم يُخصم شيء. راجع الإجمالي الجديد.',
    card_unavailable: 'الدفع بالبطاقة غير متاح حاليًا.',
    insufficient_balance: 'لم يعد رصيد محفظتك يغطي الإجمالي.',
    processor_unavailable: 'تعذّر الوصول إلى خدمة البطاقات. حاول مجددًا، ولن يُخصم المبلغ مرتين.',
  },
};
