import { useState } from 'react';
import { Keyboard } from 'react-native';

import { getAdapters } from '@/adapters/registry';
import { formatMinuteOfDay } from '@/format/dates';

import type { FieldProps } from './Field';
import { SelectField } from './SelectField';

interface TimeFieldProps extends FieldProps {
  /** Minutes past midnight. */
  value: number;
  onChange: (minute: number) => void;
}

export function TimeField({ value, onChange, ...fieldProps }: TimeFieldProps) {
  const [isOpen, setIsOpen] = useState(false);
  const { TimePicker } = getAdapters();
  return (
    <>
      <SelectField
        {...fieldProps}
        icon="time-outline"
        valueText={formatMinuteOfDay(value)}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
      />
      {isOpen && (
        <TimePicker
          title={fieldProps.label}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
