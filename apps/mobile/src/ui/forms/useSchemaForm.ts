import { describeProblem, type Output, type Request, type Route } from '@dms/domain/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { announce, ApiError, call, messageOf, useLanguage, type CommandOptions } from '../../platform';
import { useKitText } from '../strings';
import { settleBlanks } from './settleBlanks';
import { confirmDiscard, useLeaveGuard } from './useLeaveGuard';

export interface FormStatus {
  submit(): Promise<void>;
  pending: boolean;
  /** What went wrong, beyond what the fields show. */
  problem: string | undefined;
  /** What the last attempt threw. */
  error: unknown;
  /** Runs `close`, after asking if something typed would be lost. */
  leave(close: () => void): Promise<void>;
}

export type Form<Values extends FieldValues> = UseFormReturn<Values> & FormStatus & { shownFields: Set<string> };

interface Options<Values extends FieldValues, Result> extends CommandOptions<Result> {
  defaults?: DefaultValues<Values>;
  /** False lets the user leave without a question. */
  guard?: boolean;
}

function* messagesIn(errors: object, path: string[] = []): Generator<{ field: string; message: string }> {
  if ('message' in errors && typeof errors.message === 'string')
    yield { field: path.join('.'), message: errors.message };
  else
    for (const [name, inner] of Object.entries(errors)) if (inner) yield* messagesIn(inner as object, [...path, name]);
}

function useValidatedForm<Values extends FieldValues, Result>(
  schema: z.ZodType,
  send: (values: Values) => Promise<Result>,
  { defaults, guard = true, ...outcome }: Options<Values, Result>,
): Form<Values> {
  const t = useKitText();
  const language = useLanguage();
  const [shownFields] = useState(() => new Set<string>());
  const [error, setError] = useState<unknown>();
  const sending = useRef(false);

  const validate = zodResolver(
    schema as z.ZodType<Values, Values>,
    { error: (issue) => describeProblem(issue)[language] },
    { raw: true },
  );
  const resolver: Resolver<Values> = (values, ...rest) => validate(settleBlanks(schema, values) as Values, ...rest);
  const form = useForm<Values>({ defaultValues: defaults, resolver });
  const { dirtyFields, isSubmitting, errors } = form.formState;
  const unsaved = guard && Object.keys(dirtyFields).length > 0;
  const saved = useRef(false);
  useLeaveGuard(unsaved, () => saved.current);

  async function sendValid(values: Values) {
    try {
      const result = await send(values);
      form.reset(form.getValues());
      saved.current = true;
      announce(result, outcome);
      setTimeout(() => (saved.current = false));
    } catch (failure) {
      const placed = failure instanceof ApiError ? failure.fields.filter(({ field }) => shownFields.has(field)) : [];
      for (const { field, message } of placed) form.setError(field as Path<Values>, { message }, { shouldFocus: true });
      if (placed.length === 0) setError(failure);
    }
  }

  async function submit() {
    if (sending.current) return;
    sending.current = true;
    setError(undefined);
    await form
      .handleSubmit(sendValid)()
      .finally(() => (sending.current = false));
  }

  function problem() {
    if (error) return messageOf(error);
    const problems = [...messagesIn(errors)];
    if (problems.length === 0) return undefined;
    return problems.find(({ field }) => !shownFields.has(field))?.message ?? t('checkFields');
  }

  async function leave(close: () => void) {
    if (!unsaved || (await confirmDiscard())) close();
  }

  return { ...form, shownFields, submit, leave, error, pending: isSubmitting, problem: problem() };
}

/** A form for a command. The route's own schema checks it, and the server's refusals land beside their fields. */
export function useCommandForm<R extends Route>(route: R, options: Options<Request<R>, Output<R>> = {}) {
  return useValidatedForm<Request<R>, Output<R>>(route.input, (values) => call(route, values), options);
}

/** A form whose fields differ from any one route's input. `send` gets the parsed values and may throw. */
export function useSchemaForm<Schema extends z.ZodType<unknown, FieldValues>, Result>(
  schema: Schema,
  { send, ...options }: Options<z.input<Schema>, Result> & { send(values: z.output<Schema>): Promise<Result> },
) {
  return useValidatedForm<z.input<Schema>, Result>(schema, (values) => send(schema.parse(values)), options);
}
