import DateTimePicker from '@react-native-community/datetimepicker';
import { type ComponentType, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { formatIsoDate, parseTime } from '@/format/dates';
import { getLanguage, t } from '@/i18n';
import { useColors, useScheme } from '@/theme/useColors';

import { AndroidPickerDialog } from './AndroidPickerDialog';

/** Dates are calendar dates such as "2027-01-13". The picker is open while it is mounted. */
export interface DatePickerProps {
  title: string;
  value: string;
  minimumDate?: string;
  maximumDate?: string;
  onSelect: (date: string) => void;
  onClose: () => void;
}

export type DatePickerComponent = ComponentType<DatePickerProps>;

export function DatePicker({
  title,
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onClose,
}: DatePickerProps) {
  const [date, setDate] = useState(() => parseTime(value));
  const colors = useColors();
  const scheme = useScheme();
  const commonProps = {
    value: date,
    minimumDate: minimumDate ? parseTime(minimumDate) : undefined,
    maximumDate: maximumDate ? parseTime(maximumDate) : undefined,
  };

  function selectDate(selectedDate: Date) {
    onClose();
    onSelect(formatIsoDate(selectedDate));
  }

  if (Platform.OS === 'android') {
    return (
      <AndroidPickerDialog {...commonProps} mode="date" onSelect={selectDate} onClose={onClose} />
    );
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <DateTimePicker
        {...commonProps}
        display="inline"
        locale={`${getLanguage()}@calendar=gregorian;numbers=latn`}
        accentColor={colors.link}
        themeVariant={scheme}
        onValueChange={(_, selectedDate) => setDate(selectedDate)}
      />
      <Button label={t('common.done')} onPress={() => selectDate(date)} />
    </Sheet>
  );
}
