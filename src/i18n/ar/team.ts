import type { team as english } from '../en/team';
import type { Arabic } from '../types';

export const team: Arabic<typeof english> = {
  title: 'الفريق والغرف',
  name: 'الاسم',
  ownShifts: 'مناوبات خاصة',
  ownShiftsHint: 'من دونها يُتاح الحجز طوال ساعات العمل',
  dayOff: 'إجازة',
  followsOpeningHours: 'طوال ساعات العمل',
  shiftDays: {
    zero: 'بلا مناوبات',
    one: 'مناوبات خاصة، يوم في الأسبوع',
    two: 'مناوبات خاصة، يومان في الأسبوع',
    few: 'مناوبات خاصة، %{count} أيام في الأسبوع',
    many: 'مناوبات خاصة، %{count} يومًا في الأسبوع',
    other: 'مناوبات خاصة، %{count} يوم في الأسبوع',
  },
  removed: 'تمت الإزالة',
  removeTitle: 'إزالة %{name}؟',
  removeMessage: 'تتوقف الحجوزات الجديدة. تبقى الحجوزات الحالية، وسنعرضها عليك.',
  staff: {
    title: 'الفريق',
    description: 'يستقبل كل موظف زيارة واحدة في الوقت نفسه.',
    nameHint: 'يرى العميل هذا الاسم حين يختار مع من يحجز.',
    add: 'إضافة موظف',
    remove: 'إزالة من الفريق',
  },
  room: {
    title: 'الغرف',
    description: 'للمبيت. تتسع كل غرفة لأليف واحد في الوقت نفسه.',
    nameHint: 'يظهر في تقويمك وفي تفاصيل الحجز.',
    add: 'إضافة غرفة',
    remove: 'إزالة الغرفة',
  },
  errors: {
    too_many_resources: 'الحد الأقصى لعدد الموظفين والغرف %{limit}.',
    last_staff_member: 'يلزم موظف واحد على الأقل. يمكنك تغيير اسمه بدلًا من إزالته.',
    last_room: 'خدمات الإقامة تحتاج إلى غرفة. أضف غرفة أخرى أو أخفِ تلك الخدمات أولًا.',
  },
};
