import { stockRoutes } from '@dms/domain/stock';
import type { Actor } from './actor';
import type { Network } from './network';

/** Puts pieces of a named batch on a partner's shelf. */
export const stockBatch = (
  { productIds }: Network,
  holder: Actor,
  sku: string,
  line: { batchNo: string; qty: number; expiry?: string; mrp?: number },
) =>
  holder.call(stockRoutes.adjust, {
    orgId: holder.orgId,
    reason: 'production',
    lines: [{ productId: productIds[sku]!, ...line }],
  });
