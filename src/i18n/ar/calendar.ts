import type { calendar as english } from '../en/calendar';
import type { Arabic } from '../types';

export const calendar: Arabic<typeof english> = {
  invitation: 'ستظهر حجوزاتك هنا يومًا بيوم بعد نشر صفحتك.',
  chooseDate: 'الانتقال إلى تاريخ',
  goToToday: 'الانتقال إلى اليوم',
  previousWeek: 'الأسبوع السابق',
  nextWeek: 'الأسبوع التالي',
  moreStaff: 'عرض بقية الفريق',
  bookingCount: {
    zero: 'لا حجوزات',
    one: 'حجز واحد',
    two: 'حجزان',
    few: '%{count} حجوزات',
    many: '%{count} حجزًا',
    other: '%{count} حجز',
  },
  closedTitle: 'مغلق في هذا اليوم',
  closedMessage: 'لا أحد يعمل، ولا توجد حجوزات.',
  editHours: 'تعديل ساعات العمل',
  openBooking: 'فتح الحجز',
  blocked: 'محجوب',
  nightNumber: 'الليلة %{number} من %{total}',
  nights: { free: 'شاغرة', requested: 'مطلوبة', occupied: 'مشغولة', blocked: 'محجوبة' },
  block: {
    titles: { staff: 'حجب هذا الوقت', room: 'حجب هذه الغرفة' },
    cell: 'حجب الساعة %{time} لدى %{name}',
    room: 'حجب %{name}',
    duration: 'المدة',
    restOfDay: 'بقية اليوم',
    reasons: {
      walkIn: 'زائر دون موعد',
      break: 'استراحة',
      prayer: 'صلاة',
      cleaning: 'تنظيف',
      repair: 'صيانة',
    },
    confirm: 'حجب',
    done: 'لم يعد هذا الوقت متاحًا للحجز.',
  },
};
