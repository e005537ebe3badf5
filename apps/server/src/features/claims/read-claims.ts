import { found, periodOf, type Input } from '@dms/domain/core';
import type { ClaimDetail, claimRoutes } from '@dms/domain/claims';
import type { Reader } from '../../platform/commands';
import { matches, pageBy, total } from '../../platform/database';
import { visibleTrade } from '../access';

function visibleClaims({ db, caller }: Reader) {
  const claims = db
    .selectFrom('claims')
    .innerJoin('orgs', 'orgs.id', 'orgId')
    .selectAll('claims')
    .select('orgs.name as orgName');
  return caller.role === 'admin' ? claims : claims.where('orgId', '=', caller.orgId);
}

const asOf = <Claim extends { period: string }>(today: string, claim: Claim) => ({
  ...claim,
  monthEnded: claim.period < periodOf(today),
});

export const findClaim = async (reader: Reader, id: string) =>
  asOf(reader.today, found(await visibleClaims(reader).where('claims.id', '=', id).executeTakeFirst()));

export async function listClaims(reader: Reader, input: Input<typeof claimRoutes.list>) {
  let claims = visibleClaims(reader).where(matches(input.q, ['orgs.name', 'period']));
  if (input.period) claims = claims.where('period', '=', input.period);
  if (input.status) claims = claims.where('status', '=', input.status);
  if (input.ended) claims = claims.where('period', '<', periodOf(reader.today));
  const page = await pageBy(claims, input, ['period', 'claims.id']);
  return { ...page, items: page.items.map((claim) => asOf(reader.today, claim)) };
}

export async function getClaim(reader: Reader, { id }: { id: string }): Promise<ClaimDetail> {
  const claim = await findClaim(reader, id);
  const schemes = await reader.db
    .selectFrom('claimEntries')
    .leftJoin('schemes', 'schemes.id', 'schemeId')
    .select(['schemeId', 'schemes.name', total('amount').as('amount')])
    .where('claimId', '=', id)
    .groupBy(['schemeId', 'schemes.name'])
    .orderBy(total('amount'), 'desc')
    .execute();
  const creditNotes = await reader.db
    .selectFrom('claimSettlements')
    .innerJoin('creditNotes', 'creditNotes.id', 'creditNoteId')
    .select(['id', 'number', 'amount', 'sellerOrgId', 'buyerOrgId', 'seller', 'buyer'])
    .where('claimId', '=', id)
    .where(visibleTrade(reader.caller, 'creditNotes'))
    .orderBy('id')
    .execute();
  return {
    ...claim,
    schemes,
    creditNotes: creditNotes.map((note) => ({ ...note, sellerName: note.seller.name, buyerName: note.buyer.name })),
  };
}

export async function listClaimLines(reader: Reader, input: Input<typeof claimRoutes.lines>) {
  const claim = await findClaim(reader, input.claimId);
  let lines = reader.db
    .selectFrom('claimEntries as entry')
    .leftJoin('invoices', 'invoices.id', 'entry.invoiceId')
    .leftJoin('orgs as buyer', 'buyer.id', 'invoices.buyerOrgId')
    .leftJoin('invoiceLines as line', (join) =>
      join.onRef('line.invoiceId', '=', 'entry.invoiceId').onRef('line.productId', '=', 'entry.productId'),
    )
    .leftJoin('schemes', 'schemes.id', 'entry.schemeId')
    .select(['entry.id', 'entry.kind', 'entry.date', 'entry.amount', 'entry.reference', 'entry.invoiceId'])
    .select(['buyer.name as buyerName', 'line.name as productName', 'schemes.name as schemeName'])
    .select(['line.discount', 'line.freeQty'])
    .where('claimId', '=', claim.id)
    .where(matches(input.q, ['entry.reference', 'buyer.name', 'line.name']));
  if (input.schemeId) lines = lines.where('entry.schemeId', '=', input.schemeId);
  return pageBy(lines, input, ['entry.id']);
}
