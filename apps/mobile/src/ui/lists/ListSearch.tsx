import { memo, startTransition, useImperativeHandle, useState, type Ref } from 'react';
import { SearchField } from '../inputs/SearchField';

export interface ListSearchHandle {
  type(text: string): void;
}

interface Props {
  placeholder?: string;
  onChange(text: string): void;
  ref: Ref<ListSearchHandle>;
}

/** Keeps its own text, so that a key shows before the list is drawn again. */
export const ListSearch = memo(function ListSearch({ placeholder, onChange, ref }: Props) {
  const [text, setText] = useState('');
  function type(typed: string) {
    setText(typed);
    startTransition(() => onChange(typed));
  }
  useImperativeHandle(ref, () => ({ type }));
  return <SearchField value={text} onChange={type} placeholder={placeholder} />;
});
