import type { Me } from '@dms/domain/accounts';
import type { NotificationKind } from '@dms/domain/core';
import { notificationRoutes } from '@dms/domain/notifications';
import { call, navigate, useCanOpen, useMe, useRead, type Destination } from '../../platform';

/** The inbox is behind the KYC gate. */
export function useUnread() {
  const enabled = useCanOpen()('Inbox');
  return useRead(notificationRoutes.unread, {}, { enabled, refetchAfterCommands: false }).data;
}

const destinations: Record<NotificationKind, (id: string, me: Me) => Destination> = {
  order: (id) => ['Order', { id }],
  approval: (id) => ['Order', { id }],
  delivery: (id) => ['Delivery', { id }],
  stock: (productId) => ['StockItem', { productId }],
  kyc: (orgId, me) => (me.role === 'admin' ? ['KycReview', { orgId }] : ['Kyc']),
  partner: (id) => ['Partner', { id }],
  user: (id) => ['User', { id }],
  proposal: (id) => ['Proposal', { id }],
  account: (sellerOrgId, me) => ['Account', { sellerOrgId, buyerOrgId: me.orgId }],
  invoice: (id) => ['Invoice', { id }],
  payment: (id) => ['Payment', { id }],
  paymentReport: (id) => ['PaymentReport', { id }],
  return: (id) => ['Return', { id }],
  dispute: (id) => ['Dispute', { id }],
  incentive: (id) => ['Incentive', { id }],
  claim: (id) => ['Claim', { id }],
  recall: (id) => ['Recall', { id }],
};

/** Marks a notification read and opens its record. */
export function useOpenNotification() {
  const me = useMe();
  const canOpen = useCanOpen();
  return ({ id, kind, refId, read }: { id: string; kind: NotificationKind; refId: string; read?: boolean }) => {
    // Offline it stays unread, and the record still opens from the cache.
    if (!read) call(notificationRoutes.markRead, { id }, { refetch: false }).catch(() => undefined);
    const destination = destinations[kind](refId, me);
    if (canOpen(destination[0])) navigate(...destination);
  };
}
