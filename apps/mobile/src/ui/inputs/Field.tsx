import type { ReactNode } from 'react';
import { Stack } from '../layout';
import { useKitText } from '../strings';
import { Text } from '../Text';

export interface FieldLabels {
  label: string;
  hint?: string;
  optional?: boolean;
}

/** A label above an input, and its hint or error below. */
export function Field({
  label,
  hint,
  optional,
  error,
  children,
}: FieldLabels & { error?: string; children: ReactNode }) {
  const t = useKitText();
  return (
    <Stack gap="xs">
      <Text variant="label">
        {label}
        {optional && <Text variant="small" style={{ fontWeight: '400' }}>{` (${t('optional')})`}</Text>}
      </Text>
      {children}
      {error ? (
        <Text variant="small" tone="bad" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="small">{hint}</Text>
      ) : null}
    </Stack>
  );
}
