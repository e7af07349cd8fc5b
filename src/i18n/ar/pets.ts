import type { pets as english } from '../en/pets';
import type { Arabic } from '../types';

export const pets: Arabic<typeof english> = {
  title: 'حيواناتي',
  add: 'أضف أليفًا',
  edit: 'تعديل بيانات الأليف',
  emptyTitle: 'لم تضف أليفًا بعد',
  emptyMessage: 'أضف أليفك مرة واحدة، ثم احجز له بلمسات قليلة.',
  name: 'الاسم',
  species: 'النوع',
  breed: 'السلالة',
  birthDate: 'تاريخ الميلاد',
  weight: 'الوزن',
  weightUnit: 'كجم',
  notes: 'ملاحظات طبية',
  notesHint: 'لا يراها مقدّم الخدمة إلا أثناء حجزك.',
  delete: 'حذف الأليف',
  deleteTitle: 'حذف %{name}؟',
  deleteMessage: 'سيُحذف من قائمتك نهائيًا، وتبقى حجوزاته السابقة في سجلّك.',
  errors: {
    pet_has_upcoming_booking: 'لهذا الأليف حجز قادم. ألغِ الحجز أو انتظر حتى ينتهي.',
    too_many_pets: 'الحد الأقصى لعدد الحيوانات %{limit}.',
  },
};
