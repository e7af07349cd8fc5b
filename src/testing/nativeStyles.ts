// Under Jest, NativeWind ignores `className` unless a test installs the compiled styles.
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import postcss from 'postcss';
import { Platform } from 'react-native';
import { registerCSS, setupAllComponents } from 'react-native-css-interop/test';
import tailwindcss from 'tailwindcss';

/** Compiles the app's classes as Metro does for a phone. */
export async function compileNativeStyles(): Promise<string> {
  // NativeWind's preset reads it while the configuration loads.
  process.env.NATIVEWIND_OS = Platform.OS;
  const plugin = tailwindcss(jest.requireActual('../../tailwind.config.js'));
  const { css } = await postcss([plugin]).process('@tailwind utilities;', { from: undefined });
  return css;
}

/** Call it before each test, since NativeWind's test module resets the styles. */
export function installNativeStyles(css: string): void {
  setupAllComponents();
  registerCSS(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
}
