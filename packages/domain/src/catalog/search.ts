export interface Searchable {
  name: string;
  sku: string;
  brand: string | null;
  category: string | null;
  barcode: string | null;
}

const MAX_WORDS = 8;
/** Shorter words are too alike for a typo to be guessed. */
const SHORTEST_WITH_TYPO = 4;

/** Figures part from letters, so that "100g" finds "100 g". */
const wordsOf = (text: string): string[] => text.toLowerCase().match(/\d+|[a-z\u00c0-\u00d6\u00d8-\u1fff]+/g) ?? [];

/** Whether `word` begins with `typed`, but for one letter that is wrong, missing, extra or swapped. */
function beginsWithTypo(word: string, typed: string): boolean {
  if (word.length < typed.length - 1) return false;
  let at = 0;
  while (at < typed.length && word[at] === typed[at]) at++;
  const goesOn = (inWord: number, inTyped: number) => word.startsWith(typed.slice(at + inTyped), at + inWord);
  const swapped = word[at] === typed[at + 1] && word[at + 1] === typed[at];
  return goesOn(1, 1) || goesOn(1, 0) || goesOn(0, 1) || (swapped && goesOn(2, 2));
}

/**
 * Finds products whatever the case and order of the words, through one typo a word, or by barcode. The server and the
 * offline catalog share it, so they give the same answer.
 */
export class ProductSearch<Item extends Searchable> {
  /** The positions of the items that hold each word. */
  private readonly holders = new Map<string, number[]>();
  private readonly byBarcode = new Map<string, Item>();
  private readonly bySku = new Map<string, Item>();
  private readonly words: string[];

  constructor(private readonly items: readonly Item[]) {
    items.forEach((item, position) => {
      const { name, sku, brand, category, barcode } = item;
      if (barcode) this.byBarcode.set(barcode.toLowerCase(), item);
      this.bySku.set(sku.toLowerCase(), item);
      for (const word of wordsOf(`${name} ${sku} ${brand ?? ''} ${category ?? ''}`)) {
        const positions = this.holders.get(word);
        if (positions) positions.push(position);
        else this.holders.set(word, [position]);
      }
    });
    this.words = [...this.holders.keys()];
  }

  /** The closest first, and otherwise in the order given. */
  find(search: string): readonly Item[] {
    const code = search.trim().toLowerCase();
    if (!code) return this.items;
    const scanned = this.byBarcode.get(code);
    if (scanned) return [scanned];

    const named = this.bySku.get(code);
    const fits = wordsOf(code)
      .slice(0, MAX_WORDS)
      .map((word) => this.fitsOf(word));
    const byFit: Item[][] = [];
    this.items.forEach((item, position) => {
      let total = 0;
      for (const fit of fits) {
        if (!fit[position]) return;
        total += fit[position];
      }
      if (total > 0 && item !== named) (byFit[total] ??= []).push(item);
    });
    return (named ? [named] : []).concat(...byFit.filter(Boolean).reverse());
  }

  /** For each item: 3 for the whole word, 2 for its beginning, 1 for its inside or a typo, 0 for none. */
  private fitsOf(typed: string): Uint8Array {
    const fits = new Uint8Array(this.items.length);
    const mark = (word: string, fit: number) => {
      for (const position of this.holders.get(word) ?? []) fits[position] = Math.max(fits[position] ?? 0, fit);
    };
    const isFigure = /^\d/.test(typed);
    let isSpeltRight = false;
    for (const word of this.words) {
      const at = word.indexOf(typed);
      if (at === 0) {
        isSpeltRight = true;
        mark(word, word === typed ? 3 : 2);
      } else if (at > 0 && !isFigure && typed.length > 2) mark(word, 1);
    }
    if (!isSpeltRight && !isFigure && typed.length >= SHORTEST_WITH_TYPO)
      for (const word of this.words) if (beginsWithTypo(word, typed)) mark(word, 1);
    return fits;
  }
}

/** The catalog's order: by name whatever its case, then by id. */
export function compareProducts(a: { name: string; id: string }, b: { name: string; id: string }): number {
  const [first, second] = [a.name.toLowerCase(), b.name.toLowerCase()];
  if (first !== second) return first < second ? -1 : 1;
  return a.id === b.id ? 0 : a.id < b.id ? -1 : 1;
}

/** The brands and categories that some products have, for filters. */
export function groupsOf(products: readonly Pick<Searchable, 'brand' | 'category'>[]) {
  const namesOf = (group: 'brand' | 'category') =>
    [...new Set(products.map((product) => product[group]))].filter((name) => name !== null).sort();
  return { brands: namesOf('brand'), categories: namesOf('category') };
}
