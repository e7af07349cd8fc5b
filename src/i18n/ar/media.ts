import type { media as english } from '../en/media';
import type { Arabic } from '../types';

export const media: Arabic<typeof english> = {
  add: { photo: 'إضافة صورة', video: 'إضافة فيديو', any: 'إضافة صورة أو فيديو' },
  addShort: 'إضافة',
  capture: { photo: 'التقط صورة', video: 'صوّر فيديو' },
  videoLimit: 'حتى 60 ثانية',
  library: 'اختر من المعرض',
  pickerFailed: 'تعذّر الفتح. حاول مجددًا أو اختر ملفًا آخر.',
  photoNumber: 'الصورة %{number}',
  videoNumber: 'الفيديو %{number}',
  position: '%{number} من %{total}',
  cover: 'الغلاف',
  makeCover: 'تعيين غلافًا',
  view: 'عرض بملء الشاشة',
  removeItem: 'إزالة %{item}',
  cancelUpload: 'إلغاء الرفع',
  uploading: 'جارٍ الرفع',
  converting: 'جارٍ التجهيز…',
  waitForUploads: 'انتظر اكتمال رفع الملفات أو أزِلها لتتمكن من الحفظ.',
  playbackFailed: 'تعذّر تشغيل الفيديو. تحقق من اتصالك وحاول مجددًا.',
  refused: {
    camera: {
      title: 'اسمح باستخدام الكاميرا',
      message: 'تحتاج رفقة إلى الكاميرا لالتقاط الصور والفيديو. فعّلها من الإعدادات.',
    },
    microphone: {
      title: 'اسمح باستخدام الميكروفون',
      message: 'تحتاج رفقة إلى الميكروفون للرسائل الصوتية والفيديو. فعّله من الإعدادات.',
    },
  },
  errors: {
    file_too_large: 'حجم الملف أكبر من %{megabytes} ميغابايت. اختر ملفًا أصغر.',
    upload_quota_exceeded: 'بلغت حدّ الرفع اليومي. حاول مجددًا غدًا.',
    incomplete_chunk: 'انقطع الرفع. حاول مجددًا.',
    chunk_out_of_range: 'انقطع الرفع. حاول مجددًا.',
  },
  fieldErrors: {
    empty_file: 'هذا الملف فارغ. اختر ملفًا آخر.',
    invalid_media: 'أحد الملفات لم يعد متاحًا. أزِله ثم أضفه من جديد.',
    unsupported_photo: 'صيغة الصورة غير مدعومة. اختر صورة بصيغة JPEG أو PNG أو WebP أو HEIC.',
    unsupported_video: 'صيغة الفيديو غير مدعومة. اختر فيديو بصيغة MP4 أو MOV أو WebM.',
    unsupported_voice: 'لا يحتوي التسجيل على صوت يمكن تشغيله. سجّله من جديد.',
    corrupt_file: 'هذا الملف تالف أو غير مكتمل. اختر ملفًا آخر.',
    too_many_pixels: 'الدقة عالية جدًا. الحد الأقصى 65 ميغابكسل للصور و4K للفيديو.',
    video_too_long: 'مدة الفيديو أطول من 60 ثانية. قصّه ثم حاول مجددًا.',
    voice_too_long: 'مدة التسجيل أطول من دقيقتين. سجّل رسالة أقصر.',
    conversion_failed: 'تعذّر تجهيز هذا الملف. حاول مجددًا.',
  },
};
