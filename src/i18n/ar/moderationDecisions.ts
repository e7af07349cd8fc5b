import type { decisions as english } from '../en/moderationDecisions';
import type { Arabic } from '../types';

export const decisions: Arabic<typeof english> = {
  confirm_payment: {
    title: 'تأكيد دفع %{amount}؟',
    message: 'نستعلم من بوابة الدفع الآن، ولا نؤكد إلا إذا حصّلت المبلغ.',
    submit: 'تأكيد الدفعة',
    firstReason: 'أرسل العميل إيصالًا',
    secondReason: 'مراجعة دورية',
  },
  fail_payment: {
    title: 'رفض هذه الدفعة؟',
    message: 'يُلغى طلب %{name}. إن خصم البنك %{amount} لاحقًا فسيُعاد المبلغ تلقائيًا.',
    submit: 'رفض الدفعة',
    firstReason: 'طلب العميل الإلغاء',
    secondReason: 'اشتباه في احتيال',
  },
  retry_refund: {
    title: 'إعادة محاولة الاسترداد؟',
    message: 'نحاول مجددًا إعادة %{amount} إلى البطاقة، ولن يُعاد المبلغ مرتين.',
    submit: 'إعادة المحاولة',
    firstReason: 'عادت البوابة للعمل',
    secondReason: 'بطلب من العميل',
  },
  refund_to_wallet: {
    title: 'إعادة المبلغ إلى المحفظة؟',
    message: 'نضيف %{amount} إلى محفظة %{name} الآن، ما لم يكن المبلغ قد وصل إلى البطاقة.',
    submit: 'إعادة إلى المحفظة',
    firstReason: 'البطاقة ملغاة',
    secondReason: 'بموافقة العميل',
  },
  reject_withdrawal: {
    title: 'رفض طلب السحب؟',
    message: 'ارفضه فقط إن لم يُحوَّل شيء. يبقى %{amount} في المحفظة، ويصل السبب إلى %{name}.',
    submit: 'رفض السحب',
    firstReason: 'الاسم لا يطابق الآيبان',
    secondReason: 'رفض البنك التحويل',
  },
  release_withdrawal: {
    title: 'ترك هذا التحويل؟',
    message: 'اتركه فقط إن لم ترسل شيئًا، لأن مشرفًا آخر سيحوّل %{amount}.',
    submit: 'ترك التحويل',
    firstReason: 'لم يُرسل: انتهت مناوبتي',
    secondReason: 'لم يُرسل: البنك غير متاح',
  },
  take_over_withdrawal: {
    title: 'تولّي التحويل بدل %{name}؟',
    message:
      'ربما أُرسل مبلغ %{amount} بالفعل. راجع كشف الحساب أولًا، فإن وجدته فسجّل مرجعه ولا ترسل شيئًا.',
    submit: 'تولّي التحويل',
    firstReason: 'لا حوالة في كشف الحساب',
    secondReason: 'أُرسل ولم يُسجَّل',
  },
  refund_dispute: {
    title: 'إعادة %{amount}؟',
    message: 'يعود المبلغ كاملًا إلى %{name} ويُلغى ربح مقدّم الخدمة منه. يطّلع الطرفان على السبب.',
    submit: 'إعادة المبلغ للعميل',
    firstReason: 'بموافقة مقدّم الخدمة',
    secondReason: 'الأدلة تؤيد الشكوى',
  },
  reject_dispute: {
    title: 'رفض هذه الشكوى؟',
    message: 'لا يُعاد المبلغ إلى %{name} ويحتفظ مقدّم الخدمة بربحه. يطّلع الطرفان على السبب.',
    submit: 'رفض الشكوى',
    firstReason: 'قُدمت الخدمة كما وُصفت',
    secondReason: 'سُوّيت مع مقدّم الخدمة',
  },
  assign_trip: {
    title: 'إسناد الرحلة إلى %{name}؟',
    message: 'يصل إشعار إلى المندوب الآن، وتظهر له العناوين وأرقام الهواتف.',
    submit: 'إسناد الرحلة',
    firstReason: 'اتفقنا هاتفيًا',
    secondReason: 'أقرب مندوب متاح',
  },
  cancel_trip: {
    title: 'الإلغاء وإعادة المبلغ؟',
    message: 'يُلغى الطلب أو الحجز، ويعود المبلغ كاملًا إلى %{name} مع ذكر السبب.',
    submit: 'إلغاء وإعادة المبلغ',
    firstReason: 'لا يتوفر مندوب',
    secondReason: 'تعذّر الوصول إلى العميل',
  },
  verify_listing: {
    title: 'توثيق %{name}؟',
    message: 'ستظهر علامة التوثيق للعملاء بجانب الاسم.',
    submit: 'توثيق النشاط',
    firstReason: 'تحققنا من السجل التجاري',
    secondReason: 'زيارة ميدانية',
  },
  unverify_listing: {
    title: 'إزالة علامة التوثيق؟',
    message: 'يبقى نشاط %{name} في البحث دون العلامة، ويصل السبب إلى صاحبه.',
    submit: 'إزالة التوثيق',
    firstReason: 'انتهى الترخيص',
    secondReason: 'تغيّر المالك',
  },
  suspend_listing: {
    title: 'إيقاف %{name}؟',
    message:
      'يختفي النشاط من البحث، وتُلغى نهائيًا حجوزاته القادمة (%{bookings}) وطلباته (%{orders}) مع إعادة مبالغها. لا يطّلع على السبب إلا صاحب النشاط.',
    submit: 'إيقاف النشاط',
    firstReason: 'شكوى تمس سلامة حيوان',
    secondReason: 'معلومات مضللة',
  },
  restore_listing: {
    title: 'إعادة تفعيل %{name}؟',
    message: 'يعود النشاط إلى البحث، وتبقى الحجوزات والطلبات الملغاة كما هي.',
    submit: 'إعادة تفعيل النشاط',
    firstReason: 'حُلّت المشكلة',
    secondReason: 'أُوقف بالخطأ',
  },
  suspend_account: {
    title: 'إيقاف حساب %{name}؟',
    message:
      'تنتهي جلسات الحساب ويُمنع من الدخول. إن كان لمقدّم خدمة أُوقف نشاطه وأُعيدت مبالغ حجوزاته وطلباته القادمة، وإن كان لمندوب عادت رحلاته إلى قائمة الانتظار.',
    submit: 'إيقاف الحساب',
    firstReason: 'سلوك مسيء',
    secondReason: 'اشتباه في احتيال',
  },
  restore_account: {
    title: 'إعادة تفعيل حساب %{name}؟',
    message: 'يُسمح بتسجيل الدخول من جديد. يبقى النشاط الموقوف مخفيًا حتى تعيد تفعيله أيضًا.',
    submit: 'إعادة تفعيل الحساب',
    firstReason: 'قُبل الاعتراض',
    secondReason: 'أُوقف بالخطأ',
  },
};
