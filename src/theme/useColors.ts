import { useColorScheme } from 'react-native';

import { useSettings } from '@/stores/settings';

import palettes from './colors.json';

export type ColorName = keyof typeof palettes.light;

export function useScheme(): 'light' | 'dark' {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useSettings((state) => state.theme);
  return theme === 'system' ? systemScheme : theme;
}

export function useColors(): Record<ColorName, string> {
  return palettes[useScheme()];
}

/** Returns the opaque colour `hexColor` at `opacity`, from 0 to 1. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
