import type { ClaimEntryKind, ClaimStatus } from '@dms/domain/claims';
import { date, idOf, instant, int, nullable, oneOf, table, text } from '../../platform/database/table';

export const claimTables = {
  claims: table(
    {
      id: text,
      /** The seller who gave the company's schemes. */
      orgId: idOf('orgs'),
      period: text,
      amount: int,
      status: oneOf<ClaimStatus>(),
      approvedAt: nullable(instant),
      settledAt: nullable(instant),
    },
    {
      indexes: [{ on: ['orgId', 'period'], unique: true }, { on: ['period', 'id'] }, { on: ['status', 'period'] }],
      checks: ["status = 'Open' or amount >= 0"],
    },
  ),
  /** A claim's amount is the sum of these. All but carries stand for one line of an invoice or credit note. */
  claimEntries: table(
    {
      claimId: text,
      id: text,
      kind: oneOf<ClaimEntryKind>(),
      date,
      amount: int,
      /** The invoice's or credit note's number, or the other month of a carry. */
      reference: text,
      invoiceId: nullable(text),
      productId: nullable(text),
      schemeId: nullable(text),
      /** The claimant's own seller, as the invoice recorded it. */
      viaOrgId: nullable(text),
    },
    { key: ['claimId', 'id'] },
  ),
  claimSettlements: table({ claimId: text, creditNoteId: idOf('creditNotes') }, { key: ['claimId', 'creditNoteId'] }),
};
