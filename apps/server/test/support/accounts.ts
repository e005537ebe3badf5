import type { Request } from '@dms/domain/core';
import { notificationRoutes } from '@dms/domain/notifications';
import { accountRoutes, paymentRoutes } from '@dms/domain/receivables';
import type { Actor } from './actor';
import type { Network } from './network';

/** The verbs of one account: the distributor's with the retailer, unless others are named. */
export function accountBetween(world: Network, seller = world.distributor, buyer = world.retailer) {
  const trade = { sellerOrgId: seller.orgId, buyerOrgId: buyer.orgId };
  const { buyerOrgId } = trade;
  return {
    trade,
    read: (reader = seller) => reader.call(accountRoutes.get, trade),
    statement: (reader = seller) => reader.all(accountRoutes.statement, trade),
    receive: (amount: number, extra: Partial<Request<typeof paymentRoutes.receive>> = {}) =>
      seller.call(paymentRoutes.receive, { buyerOrgId, amount, mode: 'cheque', date: world.today(), ...extra }),
    bounce: ({ id }: { id: string }) => seller.call(paymentRoutes.reverse, { id, reason: 'Cheque bounced' }),
    setOff: () => seller.call(accountRoutes.setOff, { buyerOrgId }),
    refund: (amount: number) =>
      seller.call(accountRoutes.refund, { buyerOrgId, amount, mode: 'bank', date: world.today() }),
    opening: (number: string, date: string, amount: number, extra = {}) =>
      seller.call(accountRoutes.openingBalance, { buyerOrgId, number, date, amount, ...extra }),
  };
}

export const noticesTitled = async (reader: Actor, title: string) =>
  (await reader.all(notificationRoutes.list, {})).filter((notice) => notice.title === title);
