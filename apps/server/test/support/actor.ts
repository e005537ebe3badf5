import { orgRoutes } from '@dms/domain/accounts';
import { deliveryRoutes } from '@dms/domain/deliveries';
import { orderingRoutes, orderRoutes } from '@dms/domain/orders';
import { invoiceRoutes, paymentRoutes } from '@dms/domain/receivables';
import { stockRoutes } from '@dms/domain/stock';
import { Client } from '../../src/client';
import type { Network } from './network';

/** Pieces by SKU, such as `{ soap: 8 }`. */
export type Goods = Record<string, number>;
type Ref = { id: string };

/** One signed-in user, with the verbs of the trade. `call` reaches any other route. */
export class Actor extends Client {
  constructor(
    private readonly network: Network,
    token: string,
    readonly userId: string,
    readonly orgId: string,
    readonly login: string,
  ) {
    super(network.url, token);
  }

  quote(goods: Goods, extra = {}) {
    return this.call(orderingRoutes.quote, { lines: this.network.lines(goods), ...extra });
  }

  place(goods: Goods, extra = {}) {
    return this.call(orderingRoutes.place, { lines: this.network.lines(goods), ...extra });
  }

  order({ id }: Ref) {
    return this.call(orderRoutes.get, { id });
  }

  approve({ id }: Ref) {
    return this.call(orderRoutes.approve, { id });
  }

  reject({ id }: Ref, reason = 'Not today') {
    return this.call(orderRoutes.reject, { id, reason });
  }

  cancel({ id }: Ref, reason = 'Ordered by mistake') {
    return this.call(orderRoutes.cancel, { id, reason });
  }

  close({ id }: Ref, reason = 'Shop asked to stop') {
    return this.call(orderRoutes.close, { id, reason });
  }

  dispatch({ id }: Ref, goods: Goods) {
    return this.call(deliveryRoutes.dispatch, { id, lines: this.network.lines(goods) });
  }

  receive({ id }: Ref, goods: Goods, shortageReason?: string) {
    const lines = this.network
      .lines(goods)
      .map(({ productId, qty }) => ({ productId, receivedQty: qty, shortageReason }));
    return this.call(deliveryRoutes.receive, { id, lines });
  }

  invoice({ invoiceId }: { invoiceId: string }) {
    return this.call(invoiceRoutes.get, { id: invoiceId });
  }

  pay({ invoiceId }: { invoiceId: string }, amount: number, extra = {}) {
    return this.call(paymentRoutes.payInvoice, {
      id: invoiceId,
      amount,
      mode: 'cash',
      date: this.network.today(),
      ...extra,
    });
  }

  adjust(goods: Goods, reason: 'opening' | 'production' | 'count' | 'damage' | 'expiry' | 'counterSale' = 'opening') {
    return this.call(stockRoutes.adjust, { orgId: this.orgId, reason, lines: this.network.lines(goods) });
  }

  async stockOf(sku: string) {
    return (await this.all(stockRoutes.list, {})).find((item) => item.sku === sku);
  }

  /** Its own account at its seller. */
  account() {
    return this.call(orgRoutes.get, { id: this.orgId });
  }
}
