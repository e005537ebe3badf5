import { radius, space, TARGET, useColors, useIsDark } from '../theme';
import type { DateInputProps } from './dateInputProps';

/** The browser's own date input, which a clerk can type into. */
export function DateInput({ label, value, onChange, min, max = '2099-12-31', invalid }: DateInputProps) {
  const colors = useColors();
  return (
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
  );
}
