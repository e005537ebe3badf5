import { mergeLines, type Input } from '@dms/domain/core';
import { stockRefusals, type stockRoutes } from '@dms/domain/stock';
import type { Command } from '../../platform/commands';
import { newId } from '../../platform/ids';
import { findOrg, ownOrgOr } from '../access';
import { findProducts } from '../catalog';
import { Shelf } from './shelf';

export async function adjustStock(tx: Command, { orgId, reason, lines }: Input<typeof stockRoutes.adjust>) {
  await tx.db.lock('orgs', [ownOrgOr(tx.caller, orgId)]);
  const org = await findOrg(tx.db, orgId);
  const productIds = lines.map(({ productId }) => productId);
  const productOf = await findProducts(tx.db, productIds);
  const shelf = await Shelf.open(tx, orgId, productIds);

  const id = newId();
  for (const line of mergeLines(lines)) {
    const { name } = productOf(line.productId);
    const { onHand } = shelf.batch(line.productId);
    if (onHand + line.qty < 0)
      throw stockRefusals.belowZero(name, onHand).at(`lines.${productIds.indexOf(line.productId)}.qty`);
    const isSpoilt = (reason === 'damage' || reason === 'expiry') && line.qty < 0;
    shelf.move({ ...line, unsaleableQty: isSpoilt ? -line.qty : 0 }, { type: 'Adjust', refId: id, reason });
  }
  await shelf.save();
  tx.concerns({ id, label: org.name, sellerOrgId: orgId });
  return { id };
}
