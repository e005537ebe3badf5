import type { Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import type { Parties } from '../access';
import { postToAccount } from './account';
import { nextNumber, partiesOnRecord } from './documents';

/** A credit without goods or GST, in a series of its own. It changes only the account. The buyer must be locked. */
export async function issueCommercialCredit(
  tx: Command,
  parties: Parties,
  amount: number,
  note: string,
): Promise<string> {
  const id = newId();
  const numbered = await nextNumber(tx, parties.seller, 'commercialCredit');
  const value = { taxable: amount, cgst: 0, sgst: 0, igst: 0, amount, unapplied: amount };
  await tx.db.insertRows('creditNotes', [
    {
      id,
      reason: 'claim',
      invoiceId: null,
      earlierBill: null,
      date: tx.today,
      note,
      ...numbered,
      ...partiesOnRecord(parties),
      ...value,
    },
  ]);
  await postToAccount(
    tx,
    parties,
    { type: 'creditNote', refId: id, number: numbered.number, date: tx.today },
    { onAccount: amount },
  );
  return id;
}
