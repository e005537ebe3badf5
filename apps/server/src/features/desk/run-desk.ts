import { Refusal } from '@dms/domain/core';
import { deskRoutes, type DeskResult } from '@dms/domain/desk';
import { orderRoutes } from '@dms/domain/orders';
import { action, command, type Call } from '../../platform/commands';
import { anyOf } from '../../platform/database';
import { approveOrder } from '../orders';
import { sendOrder } from './send-order';

const approveOnly = command(orderRoutes.approve, approveOrder);

async function namesOf({ services, caller }: Call, orderIds: string[]) {
  const orders = await services.database.reader
    .selectFrom('orders')
    .innerJoin('orgs', 'orgs.id', 'buyerOrgId')
    .select(['orders.id', 'number', 'name as buyerName'])
    .where(anyOf('orders.id', orderIds))
    .where('sellerOrgId', '=', caller.orgId)
    .execute();
  return new Map(orders.map(({ id, ...names }) => [id, names]));
}

/** Each order is a command of its own, under its own key, so a run that is sent again repeats nothing. */
export const runDesk = action(deskRoutes.run, async (call, { orderIds, upTo }) => {
  const names = await namesOf(call, orderIds);
  const results: DeskResult[] = [];
  // Oldest first, so that scarce stock goes to whoever asked first.
  for (const id of [...new Set(orderIds)].sort()) {
    const result = {
      orderId: id,
      number: null,
      buyerName: null,
      invoiceId: null,
      noteId: null,
      problem: null,
      ...names.get(id),
    };
    const one = { ...call, key: call.key && `${call.key}:${id}` };
    try {
      if (upTo === 'approve') await approveOnly.run(one, { id });
      results.push(upTo === 'dispatch' ? { ...result, ...(await sendOrder.run(one, { id })) } : result);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      results.push({ ...result, problem: error.toBody(call.language) });
    }
  }
  return { results };
});
