import { formatAmount, formatCount, formatDate, formatPieces, stateNames } from '@dms/domain/core';
import type { Transport } from '@dms/domain/accounting';
import { upiLink } from '@dms/domain/documents';
import { toCurrency } from 'to-words/en-IN';
import type { BatchOnRecord, PartyOnRecord } from '../../../schema';
import type { OrgRow } from '../../access';
import type { Panel, Sheet } from '../pdf/sheet';
import type { Column } from '../pdf/table';
import type { Align, Words } from '../pdf/typesetter';

export const GAP = 12;

export type Fact = [label: string, value: string | null | undefined | false, strong?: 'strong'];

export const joined = (parts: (string | null | undefined | false)[], between = ' · ') =>
  parts.filter(Boolean).join(between);

export const label = (text: string): Words => ({ text: text.toUpperCase(), size: 6.5, bold: true, ink: 'muted' });

export const aside = (text: string | null | false): Words => (text ? { text, size: 7, ink: 'muted' } : null);

export const counted = (count: number, noun: string) => `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

export const stateLabel = (code: string | null) => code && `${stateNames[code]} (${code})`;

export const amountUnlessZero = (paise: number) => paise !== 0 && formatAmount(paise);

export const inWords = (paise: number): Words[] => [label('Amount in words'), toCurrency(paise / 100)];

/** "3 cs + 4", where the pieces fill a case. */
export const inCases = (pieces: number, caseSize: number) =>
  caseSize > 1 && pieces >= caseSize && formatPieces(pieces, caseSize);

export const batchLabel = ({ batchNo, expiry }: Pick<BatchOnRecord, 'batchNo' | 'expiry'>) =>
  joined([batchNo ? `Batch ${batchNo}` : 'No batch', expiry && `exp. ${formatDate(expiry)}`], ', ');

export const serialColumn: Column<unknown> = { title: '#', cell: (_, index) => String(index + 1) };

export const words = (sheet: Sheet, content: Words[], align?: Align): Panel => ({
  set: (width) => sheet.type.set(content, width, { align }),
});

/** Labels with their values at the right edge. Facts without a value are left out. */
export function facts(sheet: Sheet, given: Fact[], width = 215): Panel {
  let height = 0;
  const rows = given.flatMap(([name, value, strong]) => {
    if (!value) return [];
    const style = strong ? { bold: true, size: 11 } : {};
    const indent = sheet.type.widthOf(name, style) + GAP;
    const left = sheet.type.set(name, width, { ...style, ink: strong ? 'brand' : 'muted' });
    const right = sheet.type.set(value, width - indent, { ...style, align: 'right' });
    const top = height + (strong && height > 0 ? 5 : 0);
    height = top + right.height + 1;
    return { top, indent, left, right, isRuled: strong && top > 0 };
  });
  const draw = (x: number, y: number) => {
    for (const { top, indent, left, right, isRuled } of rows) {
      if (isRuled) sheet.rule('text', 0.6, { x, y: y + top - 3, width });
      left.draw(x, y + top);
      right.draw(x + indent, y + top);
    }
  };
  return { width, set: () => ({ height, draw }) };
}

const particulars = ({ address, stateCode, gstin, phone, fssai }: PartyOnRecord): Words[] => [
  address && `${address.line}, ${address.city} ${address.pin}`,
  joined([stateLabel(stateCode), phone && `Phone ${phone}`]),
  gstin && { text: `GSTIN ${gstin}`, bold: true },
  fssai && `FSSAI licence ${fssai}`,
];

interface Head {
  issuer: PartyOnRecord;
  title: string;
  subtitle?: string;
  /** Who the paper is for, under the word that says how. */
  to?: [role: string, party: PartyOnRecord];
  facts: Fact[];
  /** Between the party and the facts. */
  inset?: Panel | null;
}

/** The letterhead, then the other party beside the paper's own facts. */
export function drawHead(sheet: Sheet, { issuer, title, subtitle, to, facts: given, inset = null }: Head): void {
  const name: Words = { text: issuer.name, size: 15, bold: true };
  const heading: Words[] = [{ text: title, size: 18, bold: true, ink: 'brand' }, subtitle && label(subtitle)];
  sheet.band(words(sheet, [name, ...particulars(issuer)]), { ...words(sheet, heading, 'right'), width: 190 });
  sheet.skip(GAP / 2);
  sheet.rule('brand', 1.5);
  sheet.skip(GAP);
  const party = to && words(sheet, [label(to[0]), { text: to[1].name, size: 11, bold: true }, ...particulars(to[1])]);
  sheet.band(party ?? null, inset, facts(sheet, given, inset ? 185 : undefined));
  sheet.skip(GAP);
}

export const transportFacts = (transport: Transport | null): Fact[] => [
  ['Vehicle', transport?.vehicleNo],
  ['Transporter', transport?.transporterName ?? transport?.transporterId],
  ["Carrier's receipt", transport?.documentNo],
  ['E-way bill', transport?.eWayBillNo],
];

const ROOM_TO_SIGN: Words = { text: ' ', size: 26 };

export const signature = (sheet: Sheet, over: string, under: string, align: Align = 'right'): Panel =>
  words(sheet, [{ text: over, bold: true }, ROOM_TO_SIGN, aside(under)], align);

export const signedFor = (sheet: Sheet, { name }: PartyOnRecord) =>
  signature(sheet, `For ${name}`, 'Authorised signatory');

/** The seller's present bank account, since an old bill must not send money to a closed one. */
export function howToPay(sheet: Sheet, { name, bank, upiId }: OrgRow, amount: number, reference: string) {
  const link = upiId && amount > 0 && upiLink({ upiId, payeeName: name, amount, reference });
  return [
    link ? sheet.qrCode(link, 76) : null,
    words(sheet, [
      link && label(`Scan to pay ₹${formatAmount(amount)}`),
      link && `UPI ${upiId}`,
      link && { text: ' ', size: 4 },
      ...(bank ? [label('Bank'), bank.name, `Account ${bank.accountNumber}`, `IFSC ${bank.ifsc}`] : []),
    ]),
  ];
}
