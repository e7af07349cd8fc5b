import type { location as english } from '../en/location';
import type { Arabic } from '../types';

export const location: Arabic<typeof english> = {
  title: 'تغيير الموقع',
  promptTitle: 'اعثر على الرعاية القريبة منك',
  promptMessage: 'نستخدم موقعك فقط لنعرض لك أقرب العيادات والمتاجر ومقدّمي الرعاية والمسافة إليهم.',
  useMyLocation: 'استخدم موقعي',
  chooseCity: 'اختر مدينة',
  searchLabel: 'المدينة أو العنوان',
  refused: 'إذن الموقع متوقف. اختر مدينة أو فعّله من الإعدادات.',
  unavailable: 'تعذّر تحديد موقعك. اختر مدينة بدلًا من ذلك.',
  settings: 'الإعدادات',
  noCityTitle: 'لم نجد مدينة بهذا الاسم',
  noCityMessage: 'تحقق من الاسم، أو جرّب أقرب مدينة كبيرة.',
  city: 'المدينة',
  myPosition: 'موقعي',
  pinMode: 'على الخريطة',
  pinLabel: 'الموقع على الخريطة',
  pinHint: 'اضغط على الخريطة لتحديد الموقع.',
  pinIsSet: 'تم تحديد الموقع.',
  usePin: 'ابحث حول هذا الموقع',
};
