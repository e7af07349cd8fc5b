import type { moderation as english } from '../en/moderation';
import type { Arabic } from '../types';

export const moderation: Arabic<typeof english> = {
  reason: 'السبب',
  account: {
    suspend: {
      label: 'إيقاف الحساب',
      title: 'إيقاف حساب %{name}؟',
      message: 'يُسجَّل خروجه من كل الأجهزة، ولا يمكنه الدخول حتى تعيد تفعيل الحساب.',
      done: 'تم إيقاف الحساب',
    },
    restore: {
      label: 'إعادة تفعيل الحساب',
      title: 'إعادة تفعيل حساب %{name}؟',
      message: 'يمكنه تسجيل الدخول فورًا.',
      done: 'تمت إعادة تفعيل الحساب',
    },
  },
};
