import { periodOf } from '@dms/domain/core';
import type { OrderStatus } from '@dms/domain/orders';
import { waiting, type Waiting } from '@dms/domain/reports';
import { nearExpiryUntil } from '@dms/domain/stock';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Reader } from '../../platform/commands';
import { noteIs, orderIs } from '../../schema/unsettled';
import { retailersOf, soldThroughBuyers } from '../access';

const count = <Schema, From extends keyof Schema>(rows: SelectQueryBuilder<Schema, From, object>) =>
  rows.select(sql<number>`count(*)`.as('count'));

function queuesOf({ db, caller, today }: Reader) {
  const orders = (...statuses: OrderStatus[]) => db.selectFrom('orders').where(orderIs(...statuses));
  const asSeller = {
    ordersToApprove: count(orders('Placed').where(soldThroughBuyers(caller.orgId))),
    ordersToDispatch: count(orders('Approved', 'PartlyDispatched').where(soldThroughBuyers(caller.orgId))),
    paymentsToConfirm: count(
      db.selectFrom('paymentReports').where('sellerOrgId', '=', caller.orgId).where('status', '=', 'Reported'),
    ),
    returnsToAnswer: count(
      db.selectFrom('returns').where('sellerOrgId', '=', caller.orgId).where('status', '=', 'Requested'),
    ),
    nearExpiry: count(
      db
        .selectFrom('stockItems')
        .where('orgId', '=', caller.orgId)
        .where('nextExpiry', '>=', today)
        .where('nextExpiry', '<=', nearExpiryUntil(today)),
    ),
  };
  const asBuyer = {
    recalledBatches: count(
      db
        .selectFrom('stockBatches as held')
        .innerJoin('batches', (join) =>
          join.onRef('batches.productId', '=', 'held.productId').onRef('batches.batchNo', '=', 'held.batchNo'),
        )
        .where('orgId', '=', caller.orgId)
        .where('unsaleable', '>', 0)
        .where('recalledAt', 'is not', null),
    ),
    ordersWithSeller: count(orders('Placed').where('buyerOrgId', '=', caller.orgId)),
    deliveriesToReceive: count(
      db.selectFrom('deliveryNotes').where('buyerOrgId', '=', caller.orgId).where(noteIs('Dispatched')),
    ),
  };
  switch (caller.role) {
    case 'retailer':
      return asBuyer;
    case 'salesRep':
      return { ordersWithSeller: count(orders('Placed').where('buyerOrgId', 'in', retailersOf(caller))) };
    case 'admin': {
      const month = periodOf(today);
      const [incentives, claims] = [db.selectFrom('incentives'), db.selectFrom('claims')];
      return {
        ...asSeller,
        proposalsToReview: count(db.selectFrom('proposals').where('status', '=', 'Pending')),
        disputesToDecide: count(db.selectFrom('disputes').where('status', '=', 'Open')),
        kycToReview: count(db.selectFrom('orgs').where('kycStatus', '=', 'Submitted')),
        incentivesToApprove: count(incentives.where('status', '=', 'Earned').where('period', '<', month)),
        incentivesToPay: count(incentives.where('status', '=', 'Approved').where('earned', '>', 0)),
        claimsToApprove: count(claims.where('status', '=', 'Open').where('period', '<', month)),
        claimsToSettle: count(claims.where('status', '=', 'Approved')),
      };
    }
    default:
      return { ...asSeller, ...asBuyer };
  }
}

export async function waitingFor(reader: Reader): Promise<Waiting> {
  const counts = Object.entries(queuesOf(reader)).map(([name, queue]) => sql<number>`${queue}`.as(name));
  return waiting.parse(await reader.db.selectNoFrom(counts).executeTakeFirstOrThrow());
}
