import { fieldsOf, type ImportChoices, type ImportKind, type ImportPreview } from '@dms/domain/imports';
import { useEffect, useEffectEvent, useState } from 'react';
import { useFormat } from '../../platform';
import { Button, Checkbox, Field, Input, Section, Select, Stack, Text, useDebounced } from '../../ui';
import { useText } from './strings';

interface Props {
  kind: ImportKind;
  preview: ImportPreview;
  choices: ImportChoices;
  choose(changes: Partial<ImportChoices>): void;
}

const NO_COLUMN = 'none';

function ValueInput({ label, value, onChange }: { label: string; value: string; onChange(value: string): void }) {
  const t = useText();
  const [typed, setTyped] = useState(value);
  const settled = useDebounced(typed);
  const tell = useEffectEvent((text: string) => text !== value && onChange(text));
  useEffect(() => void tell(settled), [settled]);
  return <Input label={label} placeholder={t('oneValue')} value={typed} onChangeText={setTyped} maxLength={254} />;
}

/** Which column was taken for what, for the user to correct. */
export function ColumnChoices({ kind, preview, choices, choose }: Props) {
  const t = useText();
  const f = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const { headers, columns, missing } = preview;
  // A field stays in view once it has been missing, so that it does not vanish while its value is typed.
  const [everMissing, setEverMissing] = useState(missing);
  if (missing.some((name) => !everMissing.includes(name))) setEverMissing([...everMissing, ...missing]);

  const fields = Object.entries(fieldsOf(kind));
  const shown = fields.filter(
    ([name]) => showsAll || name in columns || name in choices.columns || everMissing.includes(name),
  );
  const options = [
    { value: NO_COLUMN, label: t('notInFile') },
    ...headers.map(({ name, example }, index) => ({ value: String(index), label: name, detail: example })),
  ];
  const unread = headers.filter(({ example }, index) => example && !Object.values(columns).includes(index));

  return (
    <Section title={t('columns')}>
      <Text variant="small">{t('headerRow', { row: preview.headerRow })}</Text>
      {shown.map(([name, { label }]) => {
        const field = f.phrase(label);
        const column = columns[name];
        const example = column === undefined ? undefined : headers[column]?.example;
        const canMakeSkus = kind === 'products' && name === 'sku';
        const error = missing.includes(name) ? t(canMakeSkus ? 'missingSku' : 'missing') : undefined;
        return (
          <Field key={name} label={field} hint={example ? t('example', { text: example }) : undefined} error={error}>
            <Stack gap="sm">
              <Select
                label={t('columnFor', { field })}
                options={options}
                value={String(column ?? NO_COLUMN)}
                invalid={Boolean(error)}
                onChange={(value) =>
                  choose({ columns: { ...choices.columns, [name]: value === NO_COLUMN ? null : Number(value) } })
                }
              />
              {column === undefined &&
                (canMakeSkus ? (
                  <Checkbox
                    label={t('makeSkus')}
                    checked={choices.makeSkus}
                    onChange={(makeSkus) => choose({ makeSkus })}
                  />
                ) : (
                  <ValueInput
                    label={t('valueFor', { field })}
                    value={choices.values[name] ?? ''}
                    onChange={(value) => choose({ values: { ...choices.values, [name]: value } })}
                  />
                ))}
            </Stack>
          </Field>
        );
      })}
      {fields.some(([name, { type }]) => type === 'money' && name in columns) && (
        <Checkbox label={t('inPaise')} checked={choices.inPaise} onChange={(inPaise) => choose({ inPaise })} />
      )}
      {unread.length > 0 && (
        <Text variant="small">{t('notRead', { columns: unread.map(({ name }) => name).join(', ') })}</Text>
      )}
      {shown.length < fields.length && <Button kind="text" label={t('moreFields')} onPress={() => setShowsAll(true)} />}
    </Section>
  );
}
