import { useState } from 'react';
import { View } from 'react-native';

import { getLanguage, type Language, t } from '@/i18n';

import { Field, type FieldProps, getInputClasses } from './Field';
import { Input } from './Input';
import { Text } from './Text';

type BilingualText = Record<Language, string>;

const TEXT_STYLES = {
  ar: { textAlign: 'right', writingDirection: 'rtl' },
  en: { textAlign: 'left', writingDirection: 'ltr' },
} as const;

/** Converts an API response's translations into the value of a `BilingualField`. */
export function convertToBilingualText(
  translations?: Partial<BilingualText> | null,
): BilingualText {
  return { ar: translations?.ar ?? '', en: translations?.en ?? '' };
}

/** Returns the text in the app's language, or in the other language when it is missing. */
export function selectTranslation(translations: Partial<BilingualText>): string {
  return translations[getLanguage()] || translations.ar || translations.en || '';
}

interface BilingualFieldProps extends FieldProps {
  value: BilingualText;
  onChange: (value: BilingualText) => void;
  maxLength: number;
  multiline?: boolean;
}

/** One text in Arabic and English, the app's language first. Each input has its own direction. */
export function BilingualField({
  value,
  onChange,
  maxLength,
  multiline = false,
  ...fieldProps
}: BilingualFieldProps) {
  const [focusedLanguage, setFocusedLanguage] = useState<Language | null>(null);
  const languages: Language[] = getLanguage() === 'ar' ? ['ar', 'en'] : ['en', 'ar'];
  return (
    <Field {...fieldProps}>
      {languages.map((language) => (
        <View
          key={language}
          className={getInputClasses(Boolean(fieldProps.error), focusedLanguage === language)}
        >
          <View
            aria-hidden
            className={`min-h-7 min-w-9 justify-center rounded-lg bg-selected px-1 ${multiline ? 'mt-2.5 self-start' : ''}`}
          >
            <Text variant="caption" color="link" isStrong align="center">
              {t(`common.languageTags.${language}`)}
            </Text>
          </View>
          <Input
            label={t(`common.inLanguage.${language}`, { label: fieldProps.label })}
            value={value[language]}
            maxLength={maxLength}
            multiline={multiline}
            textAlignVertical={multiline ? 'top' : 'center'}
            className={multiline ? 'min-h-20' : ''}
            style={TEXT_STYLES[language]}
            onChangeText={(text) => onChange({ ...value, [language]: text })}
            onFocus={() => setFocusedLanguage(language)}
            onBlur={() => setFocusedLanguage(null)}
          />
        </View>
      ))}
    </Field>
  );
}
