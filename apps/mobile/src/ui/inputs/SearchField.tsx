import { mdiClose, mdiMagnify } from '@mdi/js';
import { useEffect, useState, type Ref } from 'react';
import type { TextInput } from 'react-native';
import { useCommonText } from '../../platform';
import { IconButton } from '../Button';
import { Icon } from '../Icon';
import { useKitText } from '../strings';
import { isCramped, TARGET } from '../theme';
import { Input } from './Input';

export function useDebounced<Value>(value: Value, delayMs = 200): Value {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settled;
}

interface Props {
  value: string;
  onChange(text: string): void;
  /** Enter, which is also how a desk's barcode scanner ends a code. */
  onSubmit?: (text: string) => void;
  placeholder?: string;
  autoFocus?: boolean;
  ref?: Ref<TextInput>;
}

export function SearchField({ value, onChange, onSubmit, placeholder, autoFocus, ref }: Props) {
  const t = useKitText();
  const common = useCommonText();
  return (
    <Input
      ref={ref}
      autoFocus={autoFocus}
      role="searchbox"
      label={common('search')}
      placeholder={(!isCramped && placeholder) || common('search')}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={({ nativeEvent }) => onSubmit?.(nativeEvent.text)}
      blurOnSubmit={!onSubmit}
      maxLength={100}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={{ minHeight: TARGET }}
      before={<Icon path={mdiMagnify} tone="muted" />}
      after={value ? <IconButton icon={mdiClose} label={t('clearSearch')} onPress={() => onChange('')} /> : null}
    />
  );
}
