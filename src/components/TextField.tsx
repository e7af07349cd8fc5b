import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { Field, type FieldProps, getInputClasses } from './Field';
import { Input, type InputProps } from './Input';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, Omit<InputProps, 'onChange'> {
  onChange: (text: string) => void;
  leading?: ReactNode;
  /** A unit shown after the text, such as "kg". */
  unit?: string;
}

export function TextField({
  label,
  isOptional,
  hint,
  error,
  onChange,
  leading,
  unit,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Field label={label} isOptional={isOptional} hint={hint} error={error}>
      <View
        className={`${getInputClasses(Boolean(error), isFocused)} ${inputProps.isLeftToRight ? 'is-rtl:flex-row-reverse' : ''}`}
      >
        {leading}
        <Input
          label={label}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={inputProps.multiline ? 'min-h-24' : ''}
          {...inputProps}
        />
        {unit ? <Text color="secondaryText">{unit}</Text> : null}
      </View>
    </Field>
  );
}
