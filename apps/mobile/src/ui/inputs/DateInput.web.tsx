import { useFormat } from '../../platform';
import { Stack } from '../layout';
import { Text } from '../Text';
import { radius, space, TARGET, useColors, useIsDark } from '../theme';
import type { DateInputProps } from './dateInputProps';

/** The browser's own date input, which a clerk can type into. Some browsers put the month first, so it is spelt out too. */
export function DateInput({ label, value, onChange, min, max = '2099-12-31', invalid }: DateInputProps) {
  const colors = useColors();
  const format = useFormat();
  return (
    <Stack gap="xs">
      <input
        type="date"
        aria-label={label}
        aria-invalid={invalid}
        value={value ?? ''}
        min={min}
        max={max}
        onChange={({ target }) => onChange(target.value || null)}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minWidth: 0,
          minHeight: TARGET,
          padding: `0 ${space.sm}px 0 ${space.md}px`,
          font: '1rem Roboto, Helvetica, Arial, sans-serif',
          color: colors.ink,
          colorScheme: useIsDark() ? 'dark' : 'light',
          background: colors.surface,
          border: `1px solid ${invalid ? colors.bad : colors.outline}`,
          borderRadius: radius.field,
          outlineColor: colors.good,
        }}
      />
      {value ? <Text variant="small">{format.date(value)}</Text> : null}
    </Stack>
  );
}
