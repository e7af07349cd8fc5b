import { useState } from 'react';

import { Button } from '@/components/Button';
import { Chip, ChipGroup } from '@/components/Chip';
import { Sheet } from '@/components/Sheet';
import { formatWeekday, WEEKDAYS } from '@/format/dates';
import { t } from '@/i18n';

interface CopyDaySheetProps {
  sourceWeekday: number;
  /** These start selected. */
  openWeekdays: number[];
  onCopy: (weekdays: number[]) => void;
  onClose: () => void;
}

export function CopyDaySheet({ sourceWeekday, openWeekdays, onCopy, onClose }: CopyDaySheetProps) {
  const otherWeekdays = WEEKDAYS.filter((weekday) => weekday !== sourceWeekday);
  const [weekdays, setWeekdays] = useState(
    otherWeekdays.filter((weekday) => openWeekdays.includes(weekday)),
  );
  const toggleWeekday = (weekday: number) =>
    setWeekdays(
      weekdays.includes(weekday)
        ? weekdays.filter((other) => other !== weekday)
        : [...weekdays, weekday],
    );

  return (
    <Sheet
      title={t('listing.hours.copyTitle', { day: formatWeekday(sourceWeekday) })}
      onClose={onClose}
    >
      <ChipGroup>
        {otherWeekdays.map((weekday) => (
          <Chip
            key={weekday}
            isMultiple
            label={formatWeekday(weekday)}
            icon={weekdays.includes(weekday) ? 'checkmark' : undefined}
            isSelected={weekdays.includes(weekday)}
            onPress={() => toggleWeekday(weekday)}
          />
        ))}
      </ChipGroup>
      <Button
        label={t('listing.hours.copyConfirm')}
        disabledReason={weekdays.length === 0 && t('listing.hours.chooseDays')}
        onPress={() => {
          onClose();
          onCopy(weekdays);
        }}
      />
    </Sheet>
  );
}
