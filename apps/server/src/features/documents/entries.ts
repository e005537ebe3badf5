import type { Row } from '../../platform/database';

export type EntryType = Row<'accountEntries'>['type'] | 'refund' | 'writeOff';

/** What a line of an account is called on paper and in the books. */
export const entryNames: Record<EntryType, string> = {
  invoice: 'Invoice',
  opening: 'Opening balance',
  debitNote: 'Debit note',
  creditNote: 'Credit note',
  payment: 'Receipt',
  reversal: 'Reversal of receipt',
  refund: 'Refund',
  writeOff: 'Write-off',
};
