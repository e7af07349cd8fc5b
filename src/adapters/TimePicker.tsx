import DateTimePicker from '@react-native-community/datetimepicker';
import { type ComponentType, useState } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { getLanguage, t } from '@/i18n';
import { useScheme } from '@/theme/useColors';

import { AndroidPickerDialog } from './AndroidPickerDialog';

/** Times are minutes past midnight. The picker is open while it is mounted. */
export interface TimePickerProps {
  title: string;
  value: number;
  onSelect: (minute: number) => void;
  onClose: () => void;
}

export type TimePickerComponent = ComponentType<TimePickerProps>;

export function TimePicker({ title, value, onSelect, onClose }: TimePickerProps) {
  // No zone has a daylight-saving change on this date, so every minute exists.
  const [time, setTime] = useState(() => new Date(2024, 0, 1, 0, value));
  const scheme = useScheme();
  const commonProps = { mode: 'time', value: time, minuteInterval: 5 } as const;

  function selectTime(selectedTime: Date) {
    onClose();
    onSelect(selectedTime.getHours() * 60 + selectedTime.getMinutes());
  }

  if (Platform.OS === 'android') {
    return <AndroidPickerDialog {...commonProps} onSelect={selectTime} onClose={onClose} />;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="items-center">
        <DateTimePicker
          {...commonProps}
          display="spinner"
          locale={`${getLanguage()}@numbers=latn`}
          themeVariant={scheme}
          onValueChange={(_, selectedTime) => setTime(selectedTime)}
        />
      </View>
      <Button label={t('common.done')} onPress={() => selectTime(time)} />
    </Sheet>
  );
}
