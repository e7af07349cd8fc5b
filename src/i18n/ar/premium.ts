import type { premium as english } from '../en/premium';
import type { Arabic } from '../types';

export const premium: Arabic<typeof english> = {
  title: 'رفقة بريميوم',
  headline: 'وفّر %{percent} على رعاية أليفك',
  activeHeadline: 'توفّر %{percent} مع بريميوم',
  tagline: 'فحوصات وعناية وإقامة وغيرها، لكل حيواناتك الأليفة.',
  activeUntil: 'اشتراكك سارٍ حتى %{date}',
  endedOn: 'انتهى اشتراكك في %{date}.',
  period: 'اشتراك %{duration}',
  extension: 'تمديد %{duration}',
  periodEnd: 'حتى %{date}',
  howItWorks: 'كيف يعمل الاشتراك؟',
  benefits: {
    discount: {
      title: 'خصم تلقائي عند الدفع',
      detail: 'على كل خدمة تحمل علامة بريميوم، مهما تكرر الحجز. لا يشمل طلبات المتاجر.',
    },
    kept: {
      title: 'احجز مبكرًا واحتفظ بالخصم',
      detail: 'يبقى خصم الحجز حتى لو انتهى اشتراكك قبل الموعد.',
    },
    noRenewal: {
      title: 'بلا تجديد تلقائي',
      detail: 'تدفع مرة واحدة. وإن مدّدت مبكرًا أضفنا الأيام الجديدة إلى ما تبقّى لك.',
    },
  },
  grantedNote: 'هذا الخصم الأكبر هدية من رفقة. يمكنك شراء الاشتراك بعد انتهائه.',
  paidTitle: 'اشتراكك جاهز',
  paidMessage: 'يسري خصمك من حجزك القادم.',
  findServices: 'ابحث عن خدمة',
  errors: {
    premium_granted: 'لديك خصم أكبر حاليًا. يمكنك شراء الاشتراك بعد انتهائه.',
    payment_under_review: 'ما زال البنك يراجع دفعتك السابقة.',
  },
};
