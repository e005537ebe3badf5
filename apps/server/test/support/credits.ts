import { lockParties } from '../../src/features/access';
import { creditInvoice, findInvoice } from '../../src/features/receivables';
import { system, transact } from '../../src/platform/commands';
import type { Goods } from './actor';
import type { World } from './world';

/** The money side of a return, holding no more than the buyer's lock, as any credit may. */
export const creditBack = (world: World, { invoiceId }: { invoiceId: string }, goods: Goods) =>
  transact(world.services, system, async (tx) => {
    const parties = await lockParties(tx, await findInvoice(tx.db, invoiceId), 'buyer');
    return creditInvoice(tx, parties, invoiceId, { reason: 'return', note: 'Returned', lines: world.lines(goods) });
  });
