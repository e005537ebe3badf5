import { useEffect } from 'react';
import { useController, type FieldValues, type Path } from 'react-hook-form';
import type { FieldLabels } from '../inputs/Field';
import type { Form } from './useSchemaForm';

export interface FieldProps<Values extends FieldValues> extends FieldLabels {
  form: Form<Values>;
  name: NoInfer<Path<Values>>;
}

/** Binds an input to a form, which then knows that this field shows its own error. */
export function useField<Value, Values extends FieldValues>(form: Form<Values>, name: Path<Values>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { shownFields } = form;
  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [shownFields, name]);
  return {
    value: field.value as Value | null | undefined,
    onChange: field.onChange as (value: Value | null) => void,
    onBlur: field.onBlur,
    ref: field.ref,
    error: fieldState.error?.message,
  };
}
