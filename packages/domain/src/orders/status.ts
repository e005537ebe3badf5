import { phrase, refusals, type Phrase } from '../core';

export const orderStatuses = [
  'Placed',
  'Approved',
  'Rejected',
  'PartlyDispatched',
  'Dispatched',
  'Delivered',
  'Cancelled',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const orderStatusNames: Record<OrderStatus, Phrase> = {
  Placed: phrase('Placed', 'दिया गया'),
  Approved: phrase('Approved', 'स्वीकृत'),
  Rejected: phrase('Rejected', 'अस्वीकृत'),
  PartlyDispatched: phrase('Partly dispatched', 'कुछ भेजा गया'),
  Dispatched: phrase('Dispatched', 'भेजा गया'),
  Delivered: phrase('Delivered', 'पहुँच गया'),
  Cancelled: phrase('Cancelled', 'रद्द'),
};

/** An order in these still holds credit. */
export const openStatuses: readonly OrderStatus[] = ['Placed', 'Approved', 'PartlyDispatched'];

const moves = {
  approve: { Placed: 'Approved' },
  reject: { Placed: 'Rejected' },
  cancelAsBuyer: { Placed: 'Cancelled' },
  cancelAsSeller: { Placed: 'Cancelled', Approved: 'Cancelled' },
  dispatchPart: { Approved: 'PartlyDispatched', PartlyDispatched: 'PartlyDispatched' },
  dispatchRest: { Approved: 'Dispatched', PartlyDispatched: 'Dispatched' },
  close: { PartlyDispatched: 'Dispatched' },
  deliver: { Dispatched: 'Delivered' },
  takeAllBack: { Dispatched: 'Cancelled' },
} satisfies Record<string, Partial<Record<OrderStatus, OrderStatus>>>;

export type OrderMove = keyof typeof moves;

const { wrongOrderStatus } = refusals(409, {
  wrongOrderStatus: (status: OrderStatus) =>
    phrase(
      `This cannot be done to an order that is ${orderStatusNames[status].en.toLowerCase()}`,
      `यह नहीं हो सकता, ऑर्डर की स्थिति है: ${orderStatusNames[status].hi}`,
    ),
});

export const canMove = (status: OrderStatus, move: OrderMove): boolean => status in moves[move];

export function nextStatus(status: OrderStatus, move: OrderMove): OrderStatus {
  const next = (moves[move] as Partial<Record<OrderStatus, OrderStatus>>)[status];
  if (!next) throw wrongOrderStatus(status);
  return next;
}
