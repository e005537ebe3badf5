import { claimRefusals, creditsFor } from '@dms/domain/claims';
import { formatPeriod, phrase } from '@dms/domain/core';
import type { Command } from '../../platform/commands';
import { total } from '../../platform/database';
import { findParties } from '../access';
import { issueCommercialCredit } from '../receivables';
import { reportMove } from './approve-claim';
import { findClaim } from './read-claims';

export async function settleClaim(tx: Command, { id }: { id: string }) {
  const claim = await findClaim(tx, id);
  if (claim.status !== 'Approved') throw claimRefusals.nothingToSettle();
  const legs = await tx.db
    .selectFrom('claimEntries')
    .select(['viaOrgId', total('amount').as('amount')])
    .where('claimId', '=', id)
    .groupBy('viaOrgId')
    .orderBy('viaOrgId')
    .execute();
  const companyId = tx.caller.orgId;
  const credits = creditsFor(legs).flatMap(({ viaOrgId, amount }) => [
    ...(viaOrgId === companyId ? [] : [{ sellerOrgId: companyId, buyerOrgId: viaOrgId, amount }]),
    { sellerOrgId: viaOrgId, buyerOrgId: claim.orgId, amount },
  ]);
  await tx.db.lock(
    'orgs',
    credits.map(({ buyerOrgId }) => buyerOrgId),
  );
  if ((await findClaim(tx, id)).status !== 'Approved') throw claimRefusals.nothingToSettle();

  const note = `Scheme claim of ${claim.orgName}, ${formatPeriod(claim.period)}`;
  for (const { amount, ...trade } of credits) {
    const creditNoteId = await issueCommercialCredit(tx, await findParties(tx.db, trade), amount, note);
    await tx.db.insertRows('claimSettlements', [{ claimId: id, creditNoteId }]);
  }
  await tx.db.updateRows('claims', ['id'], [{ id, status: 'Settled', settledAt: tx.now }]);
  return reportMove(tx, claim, phrase('Claim settled', 'क्लेम निपटाया गया'));
}
