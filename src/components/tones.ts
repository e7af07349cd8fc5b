import type { ColorName } from '@/theme/useColors';

export const TONES = {
  info: { fillClass: 'bg-info-fill', color: 'info' },
  success: { fillClass: 'bg-selected', color: 'link' },
  warning: { fillClass: 'bg-warning-fill', color: 'warning' },
  danger: { fillClass: 'bg-danger-fill', color: 'danger' },
  neutral: { fillClass: 'bg-neutral-fill', color: 'secondaryText' },
} as const satisfies Record<string, { fillClass: string; color: ColorName }>;

export type Tone = keyof typeof TONES;
