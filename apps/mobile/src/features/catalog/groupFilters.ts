import type { Filter } from '../../ui';
import { useText } from './strings';

/** A filter for brand and one for category, where products have them. */
export function useGroupFilters(groups?: { brands: string[]; categories: string[] }): Filter[] {
  const t = useText();
  const filterOf = (name: 'brand' | 'category', names: string[] = []): Filter[] =>
    names.length > 0 ? [{ name, label: t(name), options: names.map((value) => ({ value, label: value })) }] : [];
  return [...filterOf('brand', groups?.brands), ...filterOf('category', groups?.categories)];
}
