import { businessDate, type ProductQty, type Request } from '@dms/domain/core';
import { orderingRoutes, type Order } from '@dms/domain/orders';
import { ApiError, call, createUserStore, newKey, toast } from '../../platform';
import { useText } from './strings';

export interface Buyer {
  id: string;
  name: string;
}

export interface CartLine extends ProductQty {
  name: string;
  caseSize: number;
  /** As it was shown when the line was written. */
  price?: number;
}

type OrderRequest = Request<typeof orderingRoutes.place>;

export interface Draft {
  buyer: Buyer;
  lines: CartLine[];
  writtenOn: string;
  /** What the buyer was told that it comes to. */
  agreedTotal?: number;
  /** It was sent, and no answer has come. Until one does it cannot change, and can only be sent again as it was. */
  attempt?: { key: string; request: OrderRequest };
}

/** One cart for each buyer, kept on the device. */
export const useDrafts = createUserStore<Record<string, Draft | undefined>>('orderDrafts', () => ({}));

export const useDraft = (buyerOrgId = '') => useDrafts((drafts) => drafts[buyerOrgId]);

export const linesToOrder = (draft: Draft | undefined): ProductQty[] =>
  draft?.lines.filter(({ qty }) => qty > 0).map(({ productId, qty }) => ({ productId, qty })) ?? [];

function change(buyerOrgId: string, changes: (draft: Draft) => Partial<Draft>): void {
  useDrafts.setState(({ [buyerOrgId]: draft }) => ({ [buyerOrgId]: draft && { ...draft, ...changes(draft) } }));
}

/** Sets the quantity of each product. A line set to 0 keeps its place until `tidyCart`, so that retyping does not lose it. */
export function putInCart({ id, name: buyerName }: Buyer, given: readonly CartLine[]): void {
  const draft = useDrafts.getState()[id];
  if (draft?.attempt) return toast.error(useText.now('unanswered'));
  const lines = new Map(draft?.lines.map((line) => [line.productId, line]));
  for (const { productId, name, caseSize, price, qty } of given)
    lines.set(productId, { productId, name, caseSize, price, qty: qty || 0 });
  const writtenOn = businessDate(new Date());
  useDrafts.setState({ [id]: { buyer: { id, name: buyerName }, lines: [...lines.values()], writtenOn } });
}

export const tidyCart = (buyerOrgId: string) =>
  change(buyerOrgId, ({ lines }) => ({ lines: lines.filter(({ qty }) => qty > 0) }));

export const agreeTotal = (buyerOrgId: string, agreedTotal?: number) => change(buyerOrgId, () => ({ agreedTotal }));

export const emptyCart = (buyerOrgId: string) => useDrafts.setState({ [buyerOrgId]: undefined });

/** These come only after the server has looked the key up. Any other failure leaves it unknown whether an order stands. */
const provesUnplaced = (error: unknown) =>
  error instanceof ApiError && (error.status === 400 || error.status === 409 || error.code === 'notAllowed');

/** The key and the request are stored before they leave, so that not even a restart can place a draft twice. */
export async function sendDraft(
  buyerOrgId: string,
  terms: Omit<OrderRequest, 'lines'>,
  { refetch = true } = {},
): Promise<Order> {
  const draft = useDrafts.getState()[buyerOrgId];
  const attempt = draft?.attempt ?? {
    key: newKey(),
    request: { ...terms, buyerOrgId, lines: linesToOrder(draft), writtenOn: draft?.writtenOn },
  };
  change(buyerOrgId, () => ({ attempt }));
  try {
    const order = await call(orderingRoutes.place, attempt.request, { key: attempt.key, refetch });
    emptyCart(buyerOrgId);
    return order;
  } catch (error) {
    if (provesUnplaced(error)) change(buyerOrgId, () => ({ attempt: undefined }));
    throw error;
  }
}
