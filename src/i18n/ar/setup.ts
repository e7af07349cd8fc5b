import type { setup as english } from '../en/setup';
import type { Arabic } from '../types';

export const setup: Arabic<typeof english> = {
  title: 'جهّز نشاطك',
  invitation: 'خمس خطوات قصيرة، ثم يجدك العملاء القريبون ويحجزون لديك.',
  start: 'ابدأ الآن',
  stepNumber: 'الخطوة %{number} من %{total}',
  previous: 'السابق',
  publish: 'نشر',
  steps: {
    details: 'عرّف العملاء بنشاطك',
    location: 'أين يجدونك؟',
    photos: 'خذهم في جولة',
    hours: 'متى تستقبلهم؟',
    offer: 'ماذا تقدّم؟',
  },
  addProduct: 'إضافة منتج',
  firstProductTitle: 'أضف أول منتج',
  firstProductMessage: 'يظهر متجرك في البحث فور عرض منتج واحد للبيع.',
  liveTitle: 'صفحتك منشورة!',
  liveMessage: 'يستطيع العملاء القريبون الآن العثور على %{name}. سننبّهك عند وصول أول طلب.',
  teamHint: 'لكل موظف أو غرفة حجوزات مستقلة',
  previewHint: 'شاهد صفحتك كما يراها العميل',
  checklist: {
    title: {
      zero: 'لم تبقَ خطوات لتظهر في البحث',
      one: 'بقيت خطوة واحدة لتظهر في البحث',
      two: 'بقيت خطوتان لتظهر في البحث',
      few: 'بقيت %{count} خطوات لتظهر في البحث',
      many: 'بقيت %{count} خطوة لتظهر في البحث',
      other: 'بقيت %{count} خطوة لتظهر في البحث',
    },
    location: 'حدّد موقعك واكتب عنوانك',
    hours: 'حدّد ساعات العمل',
    offer: 'أضف خدمة أو منتجًا',
  },
  errors: {
    listing_exists: 'لديك صفحة بالفعل. عدّلها من «نشاطي».',
  },
};
