import { formatRupees, found, phrase, sumBy, type Input } from '@dms/domain/core';
import { disputeRefusals, type Dispute, type disputeRoutes } from '@dms/domain/disputes';
import { amountOf } from '@dms/domain/pricing';
import type { Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { actsAs, allowOnly, announce, lockParties } from '../access';
import { findDeliveryLines } from '../deliveries';
import { notify, notifyAdmins } from '../notifications';
import { groupBy, indexBy } from '../receivables';
import { batchKey } from '../stock';
import { findDispute } from './read-disputes';
import { linesToBillAgain } from './rebilling';

type Contest = Input<typeof disputeRoutes.contest>;

async function contestedOf({ db }: Command, { id, lines }: Contest) {
  const short = (await findDeliveryLines(db, id)).filter(({ shortQty }) => shortQty > 0);
  if (short.length === 0) throw disputeRefusals.nothingShort();
  if (!lines) return short.map(({ productId, batchNo, shortQty }) => ({ productId, batchNo, qty: shortQty }));
  const shortOf = indexBy(short, batchKey);
  return Array.from(groupBy(lines, batchKey), ([key, parts]) => {
    const [qty, most] = [sumBy(parts, (part) => part.qty), shortOf.get(key)?.shortQty ?? 0];
    if (qty > most) throw disputeRefusals.moreThanShort(most).at('lines');
    return { ...parts[0], qty };
  });
}

export async function contestShortage(tx: Command, input: Contest): Promise<Dispute> {
  const { id: noteId, reason: grounds } = input;
  const note = found(await tx.db.selectFrom('deliveryNotes').selectAll().where('id', '=', noteId).executeTakeFirst());
  const { sellerOrgId, buyerOrgId, number } = note;
  allowOnly(actsAs(tx.caller, sellerOrgId));
  const parties = await lockParties(tx, note, 'buyer');
  if (await tx.db.selectFrom('disputes').select('id').where('noteId', '=', noteId).executeTakeFirst())
    throw disputeRefusals.alreadyContested();
  const contested = await contestedOf(tx, input);
  const amount = sumBy(await linesToBillAgain(tx.db, note.invoiceId, contested), amountOf);

  const id = newId();
  await tx.db.insertRows('disputes', [
    { id, status: 'Open', noteId, sellerOrgId, buyerOrgId, contested, amount, grounds, openedAt: tx.now },
  ]);
  tx.concerns({ id, label: number, sellerOrgId, buyerOrgId });
  announce(tx, 'deliveries', parties);
  const [{ name }, value] = [parties.seller, formatRupees(amount)];
  const notice = {
    kind: 'dispute',
    refId: id,
    title: phrase('Shortage contested', 'कमी पर आपत्ति'),
    body: phrase(
      `${name} contests ${value} of the shortage on ${number}`,
      `${name} को ${number} की ${value} की कमी पर आपत्ति है`,
    ),
  } as const;
  await notify(tx, buyerOrgId, notice);
  await notifyAdmins(tx, notice);
  return findDispute(tx, id);
}
