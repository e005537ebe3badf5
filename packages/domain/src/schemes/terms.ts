import { formatPercent, formatRupees, phrase, type Phrase } from '../core';
import type { SchemeType, Slab } from '../pricing';

function slabInWords(type: SchemeType, { minQty, value, freeQty }: Slab): Phrase {
  if (type === 'buyXgetY') return phrase(`Buy ${minQty} get ${freeQty} free`, `${minQty} पर ${freeQty} मुफ़्त`);
  const off = type === 'flat' ? formatRupees(value) : formatPercent(value);
  return minQty === 1
    ? phrase(`${off} off`, `${off} छूट`)
    : phrase(`${off} off ${minQty} or more`, `${minQty} या ज़्यादा पर ${off} छूट`);
}

export function termsInWords(type: SchemeType, slabs: readonly Slab[]): Phrase {
  const each = slabs.map((slab) => slabInWords(type, slab));
  return phrase(each.map(({ en }) => en).join(' · '), each.map(({ hi }) => hi).join(' · '));
}

/** Whether a scheme runs in a buyer's territory. */
export const reaches = ({ territories }: { territories: string[] | null }, territory: string | null): boolean =>
  territories?.includes(territory ?? '') ?? true;
