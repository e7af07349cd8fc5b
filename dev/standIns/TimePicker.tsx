import { useRef } from 'react';

import type { TimePickerProps } from '@/adapters/TimePicker';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { t } from '@/i18n';

const MILLISECONDS_PER_MINUTE = 60_000;

export function TimePicker({ title, value, onSelect, onClose }: TimePickerProps) {
  const inputRef = useRef<HTMLInputElement>(null);

  function selectTime() {
    if (!inputRef.current?.reportValidity()) return;
    onSelect(inputRef.current.valueAsNumber / MILLISECONDS_PER_MINUTE);
    onClose();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <input
        ref={inputRef}
        type="time"
        required
        aria-label={title}
        defaultValue={new Date(value * MILLISECONDS_PER_MINUTE).toISOString().slice(11, 16)}
      />
      <Button label={t('common.done')} onPress={selectTime} />
    </Sheet>
  );
}
