import { useState } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { MenuSheet } from '@/components/MenuSheet';
import { Text } from '@/components/Text';
import { TextField, type TextFieldProps } from '@/components/TextField';
import { Touchable } from '@/components/Touchable';
import { convertToLatinDigits } from '@/format/numbers';
import { isolateLeftToRight } from '@/format/text';
import { t } from '@/i18n';

const CALLING_CODES = {
  SA: '+966',
  AE: '+971',
  KW: '+965',
  BH: '+973',
  QA: '+974',
  OM: '+968',
  EG: '+20',
  JO: '+962',
};

type InheritedProps = Pick<
  TextFieldProps,
  'value' | 'onChange' | 'error' | 'onSubmitEditing' | 'autoFocus'
>;

/** Prefixes `callingCode`, unless the typed number already has its own. */
export function buildPhoneNumber(callingCode: string, typedNumber: string): string {
  const digits = convertToLatinDigits(typedNumber).replace(/[^\d+]/g, '');
  const hasCallingCode = digits.startsWith('+') || digits.startsWith('00');
  return hasCallingCode || digits === '' ? typedNumber : callingCode + typedNumber;
}

export function EmailField(props: InheritedProps) {
  return (
    <TextField
      label={t('auth.emailLabel')}
      hint={t('auth.emailHint')}
      placeholder="name@example.com"
      keyboardType="email-address"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      isLeftToRight
      {...props}
    />
  );
}

interface PhoneFieldProps extends InheritedProps {
  callingCode: string;
  onCallingCodeChange: (callingCode: string) => void;
}

export function PhoneField({ callingCode, onCallingCodeChange, ...props }: PhoneFieldProps) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const countries = Object.keys(CALLING_CODES) as (keyof typeof CALLING_CODES)[];
  return (
    <>
      <TextField
        label={t('auth.phoneLabel')}
        hint={t('auth.phoneHint')}
        placeholder="50 123 4567"
        keyboardType="phone-pad"
        autoComplete="tel"
        isLeftToRight
        leading={
          <Touchable
            label={`${t('auth.callingCode')} ${callingCode}`}
            onPress={() => setIsMenuOpen(true)}
            className="min-h-11 flex-row items-center gap-1 is-rtl:flex-row-reverse"
          >
            <Text variant="chat">{isolateLeftToRight(callingCode)}</Text>
            <Icon name="chevron-down" size={14} />
            <View className="mx-1 h-6 w-px bg-border" />
          </Touchable>
        }
        {...props}
      />
      {isMenuOpen && (
        <MenuSheet
          title={t('auth.callingCode')}
          onClose={() => setIsMenuOpen(false)}
          options={countries.map((country) => ({
            label: `${t(`auth.countries.${country}`)}  ${isolateLeftToRight(CALLING_CODES[country])}`,
            isSelected: CALLING_CODES[country] === callingCode,
            onPress: () => onCallingCodeChange(CALLING_CODES[country]),
          }))}
        />
      )}
    </>
  );
}
