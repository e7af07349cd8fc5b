import { useState } from 'react';

import { getAdapters } from '@/adapters/registry';
import { type AvailabilitySource, useAvailability } from '@/api/bookings';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { QueryFallback } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { formatPattern } from '@/format/dates';
import { t } from '@/i18n';

import { getLocalDate } from '../schedule';
import { SlotSkeleton } from './BookingSkeletons';
import { DayStrip } from './DayStrip';
import { SlotGrid } from './SlotGrid';

interface SlotPickerProps {
  source: AvailabilitySource;
  value: string | null;
  onChange: (startAt: string | null) => void;
}

/** A strip of days from the first free one, or from a picked date, and the chosen day's slots. */
export function SlotPicker({ source, value, onChange }: SlotPickerProps) {
  const [fromDate, setFromDate] = useState<string | null>(null);
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const query = useAvailability(source, { fromDate });
  const firstDay = query.data?.items[0];
  if (!query.data || !firstDay) {
    return <QueryFallback isInline query={query} skeleton={<SlotSkeleton />} />;
  }

  const { items: days, minDate, maxDate } = query.data;
  const date = value ? getLocalDate(value) : (chosenDate ?? firstDay.date);
  const freeTimes = days.find((day) => day.date === date)?.startTimes ?? [];
  // During a payment attempt the owner's own hold makes the chosen slot busy.
  const startTimes = value && !freeTimes.includes(value) ? [...freeTimes, value].sort() : freeTimes;
  const { DatePicker } = getAdapters();
  // Without `fromDate` the days start at the first free one, if there is any.
  if (!fromDate && !value && firstDay.startTimes.length === 0) {
    return <Notice icon="calendar-outline" message={t('bookings.slots.none')} />;
  }

  function selectDate(newDate: string) {
    if (newDate !== date) onChange(null);
    setChosenDate(newDate);
  }

  return (
    <Section
      title={formatPattern(date, 'LLLL')}
      action={
        <IconButton
          icon="calendar-outline"
          color="link"
          label={t('bookings.slots.pickDate')}
          onPress={() => setIsPickerOpen(true)}
          className="-me-2"
        />
      }
    >
      <DayStrip key={firstDay.date} days={days} value={date} onChange={selectDate} />
      <SlotGrid key={`slots:${date}`} startTimes={startTimes} value={value} onChange={onChange} />
      {isPickerOpen && (
        <DatePicker
          title={t('bookings.slots.pickDate')}
          value={date}
          minimumDate={minDate}
          maximumDate={maxDate}
          onSelect={(pickedDate) => {
            selectDate(pickedDate);
            setFromDate(pickedDate);
          }}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Section>
  );
}
