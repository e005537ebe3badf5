import { formatPercent } from '@dms/domain/core';

/** Whether the caller is the seller or the buyer of an account. */
export type Book = 'sales' | 'purchases';

export interface Ledger {
  name: string;
  group: string;
  /** Set on a tax ledger. */
  dutyHead?: string;
}

const dutyHeads = { cgst: 'CGST', sgst: 'SGST/UTGST', igst: 'IGST' };

export const taxLedger = (book: Book, tax: keyof typeof dutyHeads): Ledger => ({
  name: `${book === 'sales' ? 'Output' : 'Input'} ${tax.toUpperCase()}`,
  group: 'Duties & Taxes',
  dutyHead: dutyHeads[tax],
});

export const goodsLedger = (book: Book, rateBps: number): Ledger =>
  book === 'sales'
    ? { name: `Sales GST ${formatPercent(rateBps)}`, group: 'Sales Accounts' }
    : { name: `Purchases GST ${formatPercent(rateBps)}`, group: 'Purchase Accounts' };

export const ledgers = {
  cash: { name: 'Cash', group: 'Cash-in-Hand' },
  bank: { name: 'Bank', group: 'Bank Accounts' },
  opening: { name: 'Opening Balances', group: 'Suspense A/c' },
  writeOff: { name: 'Balances Written Off', group: 'Indirect Expenses' },
  writeBack: { name: 'Balances Written Back', group: 'Indirect Incomes' },
  claimsAllowed: { name: 'Scheme Claims Allowed', group: 'Indirect Expenses' },
  claimsReceived: { name: 'Scheme Claims Received', group: 'Indirect Incomes' },
} satisfies Record<string, Ledger>;

const OWN_NAME = /^((sales|purchases) gst .*%|(output|input) [csi]gst|profit & loss a\/c)$/;

/** Tally tells names apart by neither case nor spacing. */
const keyOf = (name: string) => name.toLowerCase().replace(/\s+/g, ' ');

/**
 * Tally knows a ledger by its name alone. Given parties in the order in which they first traded, the first keeps its
 * name and each namesake gets the end of its id, so a party's ledger is the same in every export.
 */
export function partyLedgerNames(parties: { id: string; name: string }[]): Map<string, string> {
  const taken = new Set(Object.values(ledgers).map(({ name }) => keyOf(name)));
  const isFree = (name: string) => !taken.has(keyOf(name)) && !OWN_NAME.test(keyOf(name));
  return new Map(
    parties.map(({ id, name: given }) => {
      const name = given.replace(/\s+/g, ' ');
      const chosen = [name, `${name} (${id.slice(-5).toUpperCase()})`].find(isFree) ?? `${name} (${id})`;
      taken.add(keyOf(chosen));
      return [id, chosen];
    }),
  );
}

/** SKUs are unique, and names are not. */
export const stockItemName = ({ name, sku }: { name: string; sku: string }) => `${name} (${sku})`.replace(/\s+/g, ' ');
