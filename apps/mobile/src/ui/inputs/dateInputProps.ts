export interface DateInputProps {
  label: string;
  /** `YYYY-MM-DD`, as are `min` and `max`. */
  value: string | null | undefined;
  onChange(date: string | null): void;
  min?: string;
  max?: string;
  invalid?: boolean;
  optional?: boolean;
}
