import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { formatFullDate, formatIsoDate } from '@/format/dates';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface DateFieldProps extends FieldProps {
  /** A calendar date such as "2027-01-13". */
  value: string | null;
  onChange: (date: string | null) => void;
  minimumDate?: string;
  maximumDate?: string;
}

export function DateField({
  value,
  onChange,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { DatePicker } = getAdapters();
  return (
    <>
      <SelectField
        {...fieldProps}
        icon="calendar-outline"
        valueText={value && formatFullDate(value)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        onClear={fieldProps.isOptional ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          title={fieldProps.label}
          value={value ?? minimumDate ?? formatIsoDate(new Date())}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
