import type { ReactNode } from 'react';

import { Chip, ChipGroup } from './Chip';
import { Field, type FieldProps } from './Field';

interface ChipFieldProps<Value> extends FieldProps {
  options: { value: Value; label: string; leading?: ReactNode }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A field whose value is one of a few options. */
export function ChipField<Value extends string | number | null>({
  options,
  value,
  onChange,
  ...fieldProps
}: ChipFieldProps<Value>) {
  return (
    <Field {...fieldProps}>
      <ChipGroup>
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            label={option.label}
            leading={option.leading}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}
