import type { Input } from '@dms/domain/core';
import type { StockItem, stockRoutes } from '@dms/domain/stock';
import type { Command } from '../../platform/commands';
import { findOrg, ownOrgOr } from '../access';
import { findProducts } from '../catalog';
import { getStockItem } from './read-stock';
import { Shelf } from './shelf';

export async function setReorderLevel(
  tx: Command,
  input: Input<typeof stockRoutes.setReorderLevel>,
): Promise<StockItem> {
  const { productId, reorderLevel } = input;
  const { id: orgId } = await findOrg(tx.db, ownOrgOr(tx.caller, input.orgId));
  const { name } = (await findProducts(tx.db, [productId]))(productId);
  await tx.db.lock('orgs', [orgId]);
  const shelf = await Shelf.open(tx, orgId, [productId], { withBatches: false });
  shelf.item(productId).reorderLevel = reorderLevel;
  await shelf.save();
  tx.concerns({ id: productId, label: name, sellerOrgId: orgId });
  return getStockItem(tx, { productId, orgId });
}
