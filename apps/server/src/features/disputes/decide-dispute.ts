import { phrase } from '@dms/domain/core';
import { disputeRefusals, disputeStatusNames, type Dispute } from '@dms/domain/disputes';
import type { Command } from '../../platform/commands';
import { announce, lockParties, type Parties } from '../access';
import { notify } from '../notifications';
import { issueInvoice } from '../receivables';
import { moveStock } from '../stock';
import { findDispute } from './read-disputes';
import { linesToBillAgain } from './rebilling';

/** The GRN and its credit note stand. New entries bill the pieces and bring them into the buyer's stock. */
async function billAgain(
  tx: Command,
  parties: Parties,
  dispute: Awaited<ReturnType<typeof findDispute>>,
): Promise<string> {
  const { noteId, orderId, invoiceId, contested } = dispute;
  await moveStock(tx, parties.buyerOrgId, contested, { type: 'GRN', refId: noteId });
  const lines = await linesToBillAgain(tx.db, invoiceId, contested);
  return (await issueInvoice(tx, parties, { kind: 'debitNote', orderId, deliveryNoteId: noteId, lines })).id;
}

export const decideDispute =
  (status: 'Upheld' | 'Overturned') =>
  async (tx: Command, { id, reason }: { id: string; reason: string }): Promise<Dispute> => {
    const parties = await lockParties(tx, await findDispute(tx, id));
    const dispute = await findDispute(tx, id);
    if (dispute.status !== 'Open') throw disputeRefusals.alreadyDecided();
    const debitNoteId = status === 'Overturned' ? await billAgain(tx, parties, dispute) : null;
    const decision = { id, status, decision: reason, decidedAt: tx.now, debitNoteId };
    await tx.db.updateRows('disputes', ['id'], [decision]);

    const { sellerOrgId, buyerOrgId, number } = dispute;
    tx.concerns({ id, label: number, sellerOrgId, buyerOrgId });
    announce(tx, 'deliveries', parties);
    const words = `${number}: ${reason}`;
    for (const orgId of [sellerOrgId, buyerOrgId])
      await notify(tx, orgId, {
        kind: 'dispute',
        refId: id,
        title: disputeStatusNames[status],
        body: phrase(words, words),
      });
    return { ...dispute, ...decision };
  };
