import { mdiClose } from '@mdi/js';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { ItemOf, ListRoute } from '../../platform';
import { Checkbox, Chip, Chips, type Option } from '../choices';
import { RecordPickerDialog, type RecordSource } from '../dialogs/RecordPickerDialog';
import { Field } from '../inputs/Field';
import { PickerBox } from '../inputs/PickerBox';
import { Select } from '../inputs/Select';
import { Stack } from '../layout';
import { useKitText } from '../strings';
import { Text } from '../Text';
import { useField, type FieldProps } from './useField';

type WithOptions<Values extends FieldValues> = FieldProps<Values> & { options: readonly Option[] };

const toggled = (values: readonly string[], value: string) =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

/** The field counts them all, and the picker shows the rest. */
const MAX_CHIPS = 6;

export function SelectField<Values extends FieldValues>({
  form,
  name,
  options,
  disabled,
  ...labels
}: WithOptions<Values> & { disabled?: boolean }) {
  const { value, onChange, error } = useField<string, Values>(form, name);
  return (
    <Field {...labels} error={error}>
      <Select
        {...{ options, value, onChange, disabled }}
        label={labels.label}
        invalid={Boolean(error)}
        onClear={labels.optional ? () => onChange(null) : undefined}
      />
    </Field>
  );
}

/** One of a few options, all in view. */
export function ChoiceField<Values extends FieldValues>({ form, name, options, ...labels }: WithOptions<Values>) {
  const { value, onChange, error } = useField<string, Values>(form, name);
  return (
    <Field {...labels} error={error}>
      <Chips role="radiogroup" aria-label={labels.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Chips>
    </Field>
  );
}

export function MultiSelectField<Values extends FieldValues>({ form, name, options, ...labels }: WithOptions<Values>) {
  const { value, onChange, error } = useField<string[], Values>(form, name);
  const chosen = value ?? [];
  return (
    <Field {...labels} error={error}>
      <Chips role="group" aria-label={labels.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            selected={chosen.includes(option.value)}
            onPress={() => onChange(toggled(chosen, option.value))}
          />
        ))}
      </Chips>
    </Field>
  );
}

export function CheckboxField<Values extends FieldValues>({ form, name, label, hint }: FieldProps<Values>) {
  const { value, onChange, error } = useField<boolean, Values>(form, name);
  return (
    <Stack gap="none">
      <Checkbox label={label} checked={Boolean(value)} onChange={onChange} />
      {error || hint ? (
        <Text variant="small" tone={error ? 'bad' : 'muted'}>
          {error ?? hint}
        </Text>
      ) : null}
    </Stack>
  );
}

interface RecordFieldProps<Values extends FieldValues, R extends ListRoute>
  extends FieldProps<Values>, RecordSource<R> {
  /** The field then holds a list of ids. */
  multiple?: boolean;
  /** Names for the ids that the form starts with. */
  known?: readonly Option[];
  disabled?: boolean;
  onPick?: (item: ItemOf<R>) => void;
}

/** Holds the id of a record chosen from a list route. */
export function RecordField<Values extends FieldValues, R extends ListRoute>(props: RecordFieldProps<Values, R>) {
  const { form, name, route, request, optionOf, multiple, known = [], disabled, onPick, ...labels } = props;
  const t = useKitText();
  const { value, onChange, error } = useField<string | string[], Values>(form, name);
  const [open, setOpen] = useState(false);
  const [picked, setPicked] = useState<Option[]>([]);
  const ids = value ? [value].flat() : [];
  const nameOf = (id: string) => [...picked, ...known].find((option) => option.value === id)?.label;
  const [first] = ids;

  function pick(item: ItemOf<R>) {
    const option = optionOf(item);
    setPicked([...picked, option]);
    onChange(multiple ? toggled(ids, option.value) : option.value);
    onPick?.(item);
  }

  function pickAll(items: ItemOf<R>[]) {
    const options = items.map(optionOf);
    setPicked([...picked, ...options]);
    onChange([...new Set([...ids, ...options.map((option) => option.value)])]);
  }

  return (
    <Field {...labels} error={error}>
      <PickerBox
        label={labels.label}
        shown={first && ((!multiple && nameOf(first)) || t('chosen', { count: ids.length }))}
        invalid={Boolean(error)}
        disabled={disabled}
        onPress={() => setOpen(true)}
        onClear={labels.optional ? () => onChange(multiple ? [] : null) : undefined}
      />
      {multiple && (
        <Chips>
          {ids.slice(-MAX_CHIPS).map((id) => {
            const label = nameOf(id);
            return label ? (
              <Chip key={id} selected icon={mdiClose} label={label} onPress={() => onChange(toggled(ids, id))} />
            ) : null;
          })}
        </Chips>
      )}
      {open && (
        <RecordPickerDialog
          {...{ route, request, optionOf, multiple }}
          title={labels.label}
          selected={ids}
          onPick={pick}
          onPickAll={pickAll}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
