import {
  type AndroidNativeProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

interface AndroidPickerDialogProps extends Pick<
  AndroidNativeProps,
  'value' | 'minimumDate' | 'maximumDate' | 'minuteInterval'
> {
  mode: 'date' | 'time';
  onSelect: (date: Date) => void;
  onClose: () => void;
}

/**
 * Android's date or time dialog, open while mounted. The library's component reopens the dialog
 * whenever a callback changes, which resets the user's selection.
 */
export function AndroidPickerDialog({ onSelect, onClose, ...options }: AndroidPickerDialogProps) {
  const selectDate = useEffectEvent(onSelect);
  const closeDialog = useEffectEvent(onClose);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...options,
      onValueChange: (_, date) => selectDate(date),
      onDismiss: () => closeDialog(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(options.mode);
  }, [options.mode]);
  return null;
}
