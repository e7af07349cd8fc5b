import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n';

import { Text } from './Text';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

export function getInputClasses(hasError: boolean, isFocused = false): string {
  const restingBorder = isFocused ? 'border-link' : 'border-border';
  return `min-h-[52px] flex-row items-center gap-2 rounded-xl border-[1.5px] bg-surface px-3 ${hasError ? 'border-danger' : restingBorder}`;
}

/** The label above a control, and its hint or error below. */
export function Field({
  label,
  isOptional = false,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>) {
  const note = error ?? hint;
  return (
    <View className="gap-2">
      <Text isStrong>{isOptional ? t('common.optional', { label }) : label}</Text>
      {children}
      {note ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error ? 'danger' : 'secondaryText'}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
