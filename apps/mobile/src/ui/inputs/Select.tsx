import { useState } from 'react';
import type { Option } from '../choices';
import { OptionsDialog } from '../dialogs/OptionsDialog';
import { PickerBox } from './PickerBox';

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange(value: Value): void;
  onClear?: () => void;
  invalid?: boolean;
  disabled?: boolean;
}

export function Select<Value extends string>({ options, value, onChange, ...box }: Props<Value>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerBox
        {...box}
        shown={options.find((option) => option.value === value)?.label}
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionsDialog
          title={box.label}
          options={options}
          selected={value ? [value] : []}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
