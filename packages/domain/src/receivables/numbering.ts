/** A seller chooses the prefix of its invoices. */
export const seriesPrefixes = {
  creditNote: 'CN',
  debitNote: 'DBN',
  receipt: 'RCT',
  commercialCredit: 'CCN',
  refund: 'RFD',
  writeOff: 'WO',
  writeOffReversal: 'WOR',
  setOff: 'ADJ',
};
export type Series = 'invoice' | keyof typeof seriesPrefixes;

const MAX_NUMBER_LENGTH = 16;

/** "INV/2627/0042". GST allows 16 characters, so a seller's millionth document of a year drops the slashes. */
export function documentNumber(prefix: string, financialYear: number, sequence: number): string {
  const years = [financialYear, financialYear + 1].map((year) => String(year).slice(2)).join('');
  const parts = [prefix, years, String(sequence).padStart(4, '0')];
  const spelled = parts.join('/');
  return spelled.length <= MAX_NUMBER_LENGTH ? spelled : parts.join('');
}
