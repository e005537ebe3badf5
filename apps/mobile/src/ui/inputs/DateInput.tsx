import { mdiCalendarOutline } from '@mdi/js';
import { useState } from 'react';
import { DatePickerModal, enGB, hi, registerTranslation } from 'react-native-paper-dates';
import { useFormat, useLanguage } from '../../platform';
import type { DateInputProps } from './dateInputProps';
import { PickerBox } from './PickerBox';

registerTranslation('en-IN', enGB);
registerTranslation('hi-IN', hi);

// The picker works in the phone's own zone.
const toLocal = (date: string | null | undefined) => (date ? new Date(`${date}T00:00:00`) : undefined);
const fromLocal = (date: Date) =>
  new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);

export function DateInput({ label, value, onChange, min, max, invalid, optional }: DateInputProps) {
  const format = useFormat();
  const language = useLanguage();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox
        label={label}
        icon={mdiCalendarOutline}
        shown={value ? format.date(value) : undefined}
        invalid={invalid}
        onPress={() => setOpen(true)}
        onClear={optional ? () => onChange(null) : undefined}
      />
      {open && (
        <DatePickerModal
          visible
          mode="single"
          locale={`${language}-IN`}
          label={label}
          date={toLocal(value)}
          validRange={{ startDate: toLocal(min), endDate: toLocal(max) }}
          onDismiss={() => setOpen(false)}
          onConfirm={({ date }) => {
            setOpen(false);
            if (date) onChange(fromLocal(date));
          }}
        />
      )}
    </>
  );
}
