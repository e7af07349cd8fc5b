import type { auth as english } from '../en/auth';
import type { Arabic } from '../types';

export const auth: Arabic<typeof english> = {
  otherLanguage: 'English',
  tagline: 'عيادات وصالونات ومتاجر قريبة منك، واحجز في دقيقة.',
  phone: 'الجوال',
  email: 'البريد الإلكتروني',
  phoneLabel: 'رقم الجوال',
  phoneHint: 'سنرسل لك رمزًا من ستة أرقام في رسالة نصية.',
  emailLabel: 'عنوان البريد الإلكتروني',
  emailHint: 'سنرسل إلى بريدك رمزًا من ستة أرقام.',
  callingCode: 'رمز الدولة',
  countries: {
    SA: 'السعودية',
    AE: 'الإمارات',
    KW: 'الكويت',
    BH: 'البحرين',
    QA: 'قطر',
    OM: 'عُمان',
    EG: 'مصر',
    JO: 'الأردن',
  },
  sendCode: 'أرسل الرمز',
  consent: 'بالمتابعة أنت توافق على:',
  restrictedRegion: {
    title: 'جديد في رفقة؟ سجّل ببريدك',
    message:
      'لا نرسل رسائل نصية إلى الأرقام الجديدة في هذه الدولة. إن كان لهذا الرقم حساب في رفقة فالرمز في طريقه إليك.',
    useEmail: 'التسجيل بالبريد',
    enterCode: 'إدخال الرمز',
    codeSentTo: 'إن كان لهذا الرقم حساب فقد أرسلنا إليه رمزًا من ستة أرقام:',
  },
  codeTitle: 'أدخل رمز التحقق',
  codeSentTo: 'أرسلنا رمزًا من ستة أرقام إلى',
  codeLabel: 'رمز التحقق',
  incompleteCode: 'أدخل الأرقام الستة كاملة.',
  verify: 'تحقق',
  resend: 'أرسل رمزًا جديدًا',
  resendIn: 'يمكنك طلب رمز جديد بعد %{seconds}\u00a0ث',
  signUpTitle: 'أهلًا بك في رفقة',
  nameLabel: 'اسمك',
  roleLabel: 'كيف ستستخدم رفقة؟',
  roleHint: 'لا يمكن تغيير هذا الاختيار لاحقًا.',
  roles: {
    owner: { title: 'لديّ حيوان أليف', description: 'اعثر على الرعاية القريبة، واحجز وتسوّق.' },
    provider: { title: 'أقدّم خدمات للحيوانات', description: 'اعرض عيادتك أو متجرك أو خدمتك.' },
  },
  useAnotherAccount: 'الدخول بحساب آخر',
  fieldErrors: {
    region_restricted:
      'لا نرسل رسائل نصية إلى أرقام هذه الدولة. استخدم رقمًا آخر أو بريدك الإلكتروني.',
  },
  errors: {
    invalid_code: 'الرمز غير صحيح أو انتهت صلاحيته.',
    locked_out: 'محاولات خاطئة كثيرة. حاول مجددًا بعد %{minutes} د.',
    resend_too_soon: 'أرسلنا رمزًا قبل قليل. يمكنك طلب رمز آخر بعد %{seconds} ث.',
    code_not_sent: 'تعذّر إرسال الرمز. حاول مجددًا.',
    account_suspended: 'هذا الحساب موقوف. تواصل مع الدعم.',
  },
};
