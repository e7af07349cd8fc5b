import type { LayoutDirection } from '@/adapters/layoutDirection';

export function readDirection(): 'rtl' | 'ltr' {
  return localStorage.getItem('direction') === 'rtl' ? 'rtl' : 'ltr';
}

export const layoutDirection: LayoutDirection = {
  isRightToLeft: () => readDirection() === 'rtl',
  reloadWithDirection: async (isRightToLeft) => {
    localStorage.setItem('direction', isRightToLeft ? 'rtl' : 'ltr');
    window.location.reload();
  },
};
