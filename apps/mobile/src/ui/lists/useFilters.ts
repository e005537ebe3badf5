import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useMemo } from 'react';
import { useStored } from '../../platform';
import type { Option } from '../choices';

export interface Filter {
  /** The list route's input, and the screen's parameter, that it sets. */
  name: string;
  label: string;
  /**
   * `menu` (the default) and `tabs` choose among `options`. `toggle` sets "true". `link` is set only by a link to the
   * screen, and shows as a chip that removes it.
   */
  kind?: 'menu' | 'tabs' | 'toggle' | 'date' | 'link';
  options?: readonly Option[];
  initial?: string;
  /** What a menu calls no choice, where that is not "All". */
  unset?: string;
}

export type FilterValues = Record<string, string | undefined>;

interface Sources {
  params: FilterValues;
  remembered: FilterValues;
  remember(values: FilterValues): void;
  setParams(values: FilterValues): void;
}

function choicesOf(filters: readonly Filter[], { params, remembered, remember, setParams }: Sources) {
  const linked = filters.some(({ name }) => params[name] !== undefined);
  const chosen = linked ? params : remembered;

  function valueOf({ name, kind, options, initial }: Filter) {
    const value = chosen[name];
    if (kind === 'tabs')
      return options?.some((option) => option.value === value) ? value : (initial ?? options?.[0]?.value);
    // A link names all the filters that it wants.
    return value === undefined ? (linked ? undefined : initial) : String(value);
  }

  const values: FilterValues = Object.fromEntries(filters.map((filter) => [filter.name, valueOf(filter) || undefined]));

  function change(changes: FilterValues) {
    const next = { ...values, ...changes };
    remember(
      Object.fromEntries(filters.filter(({ kind }) => kind !== 'link').map(({ name }) => [name, next[name] ?? ''])),
    );
    if (linked) setParams(next);
  }

  const removable = filters.filter(({ kind }) => kind !== 'tabs');
  return {
    values,
    change,
    narrowed: removable.some(({ name, initial }) => values[name] && values[name] !== initial),
    clear: () => change(Object.fromEntries(removable.map(({ name }) => [name, undefined]))),
  };
}

/** A list's filters: those of the link that opened it, or else those that this user last chose. */
export function useFilters(listName: string, filters: readonly Filter[]) {
  const navigation = useContext(NavigationContext);
  const params = useContext(NavigationRouteContext)?.params as FilterValues | undefined;
  const [remembered, remember] = useStored<FilterValues>(`filters/${listName}`, {});
  return useMemo(
    () =>
      choicesOf(filters, {
        params: params ?? {},
        remembered,
        remember,
        setParams: (next) => navigation?.setParams(next),
      }),
    [filters, params, remembered, remember, navigation],
  );
}
