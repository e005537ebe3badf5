import { mdiEyeOffOutline, mdiEyeOutline } from '@mdi/js';
import { useState, type ComponentType } from 'react';
import type { FieldValues } from 'react-hook-form';
import { IconButton } from '../Button';
import { DateInput } from '../inputs/DateInput';
import { Field } from '../inputs/Field';
import { Input, type InputProps } from '../inputs/Input';
import { CountInput, MoneyInput, PercentInput, PiecesInput, type NumberInputProps } from '../inputs/numbers';
import { useKitText } from '../strings';
import { useField, type FieldProps } from './useField';

type Typed<Values extends FieldValues> = FieldProps<Values> &
  Omit<InputProps, 'value' | 'onChange' | 'onChangeText' | 'ref'>;

export function TextField<Values extends FieldValues>({ form, name, label, hint, optional, ...input }: Typed<Values>) {
  const { value, onChange, error, ...bound } = useField<string, Values>(form, name);
  return (
    <Field {...{ label, hint, optional, error }}>
      <Input {...bound} {...input} label={label} value={value ?? ''} onChangeText={onChange} invalid={Boolean(error)} />
    </Field>
  );
}

export function PasswordField<Values extends FieldValues>(props: Typed<Values>) {
  const t = useKitText();
  const [shown, setShown] = useState(false);
  return (
    <TextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="new-password"
      secureTextEntry={!shown}
      after={
        <IconButton
          icon={shown ? mdiEyeOffOutline : mdiEyeOutline}
          label={t(shown ? 'hidePassword' : 'showPassword')}
          onPress={() => setShown(!shown)}
        />
      }
      {...props}
    />
  );
}

function numberField<Extra>(NumberInput: ComponentType<NumberInputProps & Extra>) {
  return function NumberField<Values extends FieldValues>({
    form,
    name,
    label,
    hint,
    optional,
    ...input
  }: Typed<Values> & Extra) {
    const { error, ...bound } = useField<number, Values>(form, name);
    return (
      <Field {...{ label, hint, optional, error }}>
        <NumberInput {...bound} {...(input as Extra)} label={label} invalid={Boolean(error)} />
      </Field>
    );
  };
}

export const MoneyField = numberField<object>(MoneyInput);
export const PercentField = numberField<object>(PercentInput);
export const CountField = numberField<{ signed?: boolean }>(CountInput);
const BarePiecesField = numberField<{ caseSize?: number }>(PiecesInput);

export function PiecesField<Values extends FieldValues>({
  caseSize = 1,
  ...props
}: Typed<Values> & { caseSize?: number }) {
  const t = useKitText();
  return (
    <BarePiecesField hint={caseSize > 1 ? t('piecesHint', { caseSize }) : undefined} caseSize={caseSize} {...props} />
  );
}

export function DateField<Values extends FieldValues>({
  form,
  name,
  min,
  max,
  ...labels
}: FieldProps<Values> & { min?: string; max?: string }) {
  const { value, onChange, error } = useField<string, Values>(form, name);
  return (
    <Field {...labels} error={error}>
      <DateInput
        {...{ value, onChange, min, max }}
        label={labels.label}
        optional={labels.optional}
        invalid={Boolean(error)}
      />
    </Field>
  );
}
