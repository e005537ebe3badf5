import { formatRupees, phrase, type Phrase } from '@dms/domain/core';
import { orderStatusNames } from '@dms/domain/orders';
import type { Command } from '../../platform/commands';
import type { Row } from '../../platform/database';
import { actsAs, type Parties } from '../access';
import { notify } from '../notifications';

type Subject = Row<'orders'> & { parties: Parties };

/** Tells each party what the other, or a rep, did to their order. */
export async function notifyOfStatus(tx: Command, order: Subject): Promise<void> {
  const { id: refId, number, status, parties } = order;
  const { en, hi } = orderStatusNames[status];
  const title = phrase(`Order ${en.toLowerCase()}`, `ऑर्डर ${hi}`);
  const plain: Phrase = phrase(`Order ${number} ${en.toLowerCase()}`, `ऑर्डर ${number} ${hi}`);

  if (!actsAs(tx.caller, order.buyerOrgId))
    await notify(tx, order.buyerOrgId, { kind: 'order', refId, title, body: plain });
  if (actsAs(tx.caller, order.sellerOrgId)) return;
  if (status !== 'Placed') return notify(tx, order.sellerOrgId, { kind: 'order', refId, title, body: plain });
  const summary = `${parties.buyer.name}, ${formatRupees(order.total)}`;
  await notify(tx, order.sellerOrgId, {
    kind: 'order',
    refId,
    title: phrase('Order to approve', 'स्वीकृति के लिए ऑर्डर'),
    body: phrase(`Order ${number} from ${summary}`, `ऑर्डर ${number}: ${summary}`),
  });
}
