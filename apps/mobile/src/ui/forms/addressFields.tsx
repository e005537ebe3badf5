import { stateNames } from '@dms/domain/core';
import type { FieldValues, Path } from 'react-hook-form';
import { Columns } from '../layout';
import { useKitText } from '../strings';
import { SelectField } from './choiceFields';
import { TextField } from './typedFields';
import type { FieldProps } from './useField';

type Props<Values extends FieldValues> = Omit<FieldProps<Values>, 'label'>;

const states = Object.entries(stateNames)
  .map(([value, name]) => ({ value, label: `${name} (${value})` }))
  .sort((a, b) => (a.label < b.label ? -1 : 1));

export function StateField<Values extends FieldValues>(props: Props<Values> & { label?: string; disabled?: boolean }) {
  const t = useKitText();
  return <SelectField label={t('state')} options={states} {...props} />;
}

export function AddressFields<Values extends FieldValues>({ form, name, optional }: Props<Values>) {
  const t = useKitText();
  const part = (key: string) => ({ form, name: `${name}.${key}` as Path<Values> });
  return (
    <>
      <TextField {...part('line')} label={t('addressLine')} optional={optional} autoComplete="street-address" />
      <Columns min={130}>
        <TextField {...part('city')} label={t('city')} autoCapitalize="words" />
        <TextField {...part('pin')} label={t('pin')} inputMode="numeric" maxLength={6} autoComplete="postal-code" />
      </Columns>
    </>
  );
}
