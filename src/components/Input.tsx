import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import { cssInterop } from 'nativewind';
import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useColors, useScheme } from '@/theme/useColors';

cssInterop(BottomSheetTextInput, {
  className: { target: 'style', nativeStyleToProp: { textAlign: true } },
});

export interface InputProps extends TextInputProps {
  /** The accessible name. */
  label: string;
  /** Keeps a phone number, e-mail address, code or IBAN left to right in Arabic. */
  isLeftToRight?: boolean;
  ref?: Ref<TextInput>;
}

/** A borderless text input. Inside a sheet it also moves the sheet above the keyboard. */
export function Input({
  label,
  isLeftToRight = false,
  className = '',
  style,
  ...props
}: InputProps) {
  const colors = useColors();
  const Component = useBottomSheetInternal(true)
    ? (BottomSheetTextInput as unknown as typeof TextInput)
    : TextInput;
  return (
    <Component
      aria-label={label}
      placeholderTextColor={colors.placeholder}
      selectionColor={colors.accent}
      keyboardAppearance={useScheme()}
      maxFontSizeMultiplier={1.6}
      className={`min-w-0 flex-1 py-3 font-regular text-[15px] text-primary-text ${isLeftToRight ? '' : 'is-rtl:text-right'} ${className}`}
      style={[isLeftToRight && { textAlign: 'left', writingDirection: 'ltr' }, style]}
      {...props}
    />
  );
}
