import { mdiCalendarOutline, mdiChevronDown, mdiClose } from '@mdi/js';
import { useState } from 'react';
import { useCommonText, useFormat } from '../../platform';
import { Button } from '../Button';
import { Chip } from '../choices';
import { Dialog } from '../dialogs/Dialog';
import { OptionsDialog } from '../dialogs/OptionsDialog';
import { DateInput } from '../inputs/DateInput';
import { Actions } from '../Screen';
import type { Filter } from './useFilters';

interface Props {
  filter: Filter;
  value: string | undefined;
  onChange(value: string | undefined): void;
}

export function FilterChip({ filter: { label, kind = 'menu', options = [], unset }, value, onChange }: Props) {
  const common = useCommonText();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const close = () => setOpen(false);

  if (kind === 'toggle')
    return <Chip label={label} selected={Boolean(value)} onPress={() => onChange(value ? undefined : 'true')} />;
  if (kind === 'link')
    return value ? <Chip label={label} selected icon={mdiClose} onPress={() => onChange(undefined)} /> : null;

  const isDate = kind === 'date';
  const shown =
    value && (isDate ? format.date(value) : (options.find((option) => option.value === value)?.label ?? value));
  return (
    <>
      <Chip
        label={shown ? `${label}: ${shown}` : (unset ?? label)}
        selected={Boolean(value)}
        icon={isDate ? mdiCalendarOutline : mdiChevronDown}
        onPress={() => setOpen(true)}
      />
      {open && isDate && <DateDialog label={label} initial={value} onPick={onChange} onClose={close} />}
      {open && !isDate && (
        <OptionsDialog
          title={label}
          options={[{ value: '', label: unset ?? common('all') }, ...options]}
          selected={[value ?? '']}
          onPick={(picked) => onChange(picked || undefined)}
          onClose={close}
        />
      )}
    </>
  );
}

function DateDialog({
  label,
  initial,
  onPick,
  onClose,
}: {
  label: string;
  initial?: string;
  onPick(date?: string): void;
  onClose(): void;
}) {
  const common = useCommonText();
  const [date, setDate] = useState(initial ?? null);
  const finish = (picked?: string) => {
    onPick(picked);
    onClose();
  };
  return (
    <Dialog
      title={label}
      onClose={onClose}
      footer={
        <Actions>
          <Button kind="text" label={common('clear')} onPress={() => finish()} />
          <Button kind="next" label={common('done')} onPress={() => finish(date ?? undefined)} />
        </Actions>
      }
    >
      <DateInput label={label} value={date} onChange={setDate} />
    </Dialog>
  );
}
