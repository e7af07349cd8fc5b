import { useRef } from 'react';

import type { DatePickerProps } from '@/adapters/DatePicker';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';

export function DatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  function selectDate() {
    if (!inputRef.current?.reportValidity()) return;
    onSelect(inputRef.current.value);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <input
        ref={inputRef}
        type="date"
        required
        aria-label={title}
        defaultValue={value}
        min={minimumDate}
        max={maximumDate}
      />
      <Button label={t('common.done')} onPress={selectDate} />
    </Sheet>
  );
}
