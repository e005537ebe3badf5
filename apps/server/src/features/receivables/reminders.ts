import { businessDate, formatRupees, phrase, sumBy } from '@dms/domain/core';
import { system, transact, type Command, type Services } from '../../platform/commands';
import type { Db } from '../../platform/database';
import { lockParties, type Trade } from '../access';
import { notify } from '../notifications';

const newlyOverdue = (db: Db, today: string) =>
  db
    .selectFrom('invoices')
    .where((eb) => eb('balance', '>', eb.lit(0)))
    .where('dueDate', '<', today)
    .where('remindedOn', 'is', null);

async function remind(tx: Command, trade: Trade): Promise<void> {
  const { seller } = await lockParties(tx, trade, 'buyer');
  const bills = await newlyOverdue(tx.db, tx.today)
    .select(['id', 'number', 'balance'])
    .where('buyerOrgId', '=', trade.buyerOrgId)
    .where('sellerOrgId', '=', trade.sellerOrgId)
    .execute();
  const [first] = bills;
  if (!first) return;
  await tx.db.updateRows(
    'invoices',
    ['id'],
    bills.map(({ id }) => ({ id, remindedOn: tx.today })),
  );
  const due = formatRupees(sumBy(bills, ({ balance }) => balance));
  const isOne = bills.length === 1;
  const which = isOne ? phrase(first.number, first.number) : phrase(`${bills.length} bills`, `${bills.length} बिलों`);
  await notify(tx, trade.buyerOrgId, {
    kind: isOne ? 'invoice' : 'account',
    refId: isOne ? first.id : seller.id,
    title: phrase('Payment overdue', 'भुगतान का समय बीत गया'),
    body: phrase(`${due} is overdue to ${seller.name} on ${which.en}`, `${which.hi} पर ${seller.name} के ${due} बाक़ी हैं`),
  });
}

/** Each bill is reminded of once, and an account's bills of one day share a notice. */
export async function remindOfOverdueBills(services: Services): Promise<void> {
  const accounts = await newlyOverdue(services.database.reader, businessDate(services.clock()))
    .select(['buyerOrgId', 'sellerOrgId'])
    .distinct()
    .execute();
  for (const trade of accounts) await transact(services, system, (tx) => remind(tx, trade));
}
