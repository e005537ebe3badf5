import { formatPeriod, formatRupees, periodOf, phrase, type Phrase } from '@dms/domain/core';
import { claimRefusals, type Claim } from '@dms/domain/claims';
import type { Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { notify } from '../notifications';
import { addToClaim } from './accrue';
import { findClaim, getClaim } from './read-claims';

/** Names the claim as the command's subject, tells its claimant, and gives it as it now stands. */
export async function reportMove(tx: Command, { id, orgId, orgName, period, amount }: Claim, title: Phrase) {
  tx.concerns({ id, label: `${orgName}, ${period}`, buyerOrgId: orgId });
  tx.changed('claims', ['admins', `org:${orgId}`]);
  if (amount > 0) {
    const sum = formatRupees(amount);
    const body = phrase(`${sum} for ${formatPeriod(period)}`, `${formatPeriod(period, 'hi')} के लिए ${sum}`);
    await notify(tx, orgId, { kind: 'claim', refId: id, title, body });
  }
  return getClaim(tx, { id });
}

/** A month whose credits outweigh its invoices cannot be paid out, so it comes off the open month. */
async function carryForward(tx: Command, { id, orgId, period, amount }: Claim): Promise<void> {
  const open = await addToClaim(tx, orgId, periodOf(tx.today), amount);
  const carry = { kind: 'carry', date: tx.today } as const;
  await tx.db.insertRows('claimEntries', [
    { ...carry, id: newId(), claimId: id, amount: -amount, reference: open.period },
    { ...carry, id: newId(), claimId: open.id, amount, reference: period },
  ]);
}

export async function approveClaim(tx: Command, { id }: { id: string }) {
  await tx.db.lock('claims', [id]);
  const claim = await findClaim(tx, id);
  if (claim.status !== 'Open') throw claimRefusals.claimApproved();
  if (!claim.monthEnded) throw claimRefusals.claimMonthNotEnded();
  if (claim.amount < 0) await carryForward(tx, claim);
  const outcome =
    claim.amount > 0
      ? ({ status: 'Approved' } as const)
      : ({ status: 'Settled', amount: 0, settledAt: tx.now } as const);
  await tx.db.updateRows('claims', ['id'], [{ id, approvedAt: tx.now, ...outcome }]);
  return reportMove(tx, claim, phrase('Claim approved', 'क्लेम स्वीकृत हुआ'));
}
