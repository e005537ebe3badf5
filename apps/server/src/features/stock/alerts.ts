import { phrase } from '@dms/domain/core';
import { availableOf } from '@dms/domain/stock';
import type { Command } from '../../platform/commands';
import type { Row } from '../../platform/database';
import type { Notice } from '../../platform/live/changes';
import { findProducts } from '../catalog';
import { notify } from '../notifications';

function noticeOf(item: Row<'stockItems'>, name: string): Notice {
  const left = availableOf(item);
  const words =
    left === 0
      ? {
          title: phrase('Out of stock', 'स्टॉक ख़त्म'),
          body: phrase(`${name} is out of stock`, `${name} का स्टॉक ख़त्म हो गया`),
        }
      : {
          title: phrase('Low stock', 'स्टॉक कम है'),
          body: phrase(`Low stock: ${name}, ${left} left`, `स्टॉक कम है: ${name}, ${left} बाक़ी`),
        };
  return { kind: 'stock', refId: item.productId, ...words };
}

export async function alertOn(tx: Command, orgId: string, worsened: Row<'stockItems'>[]): Promise<void> {
  if (worsened.length === 0) return;
  const productOf = await findProducts(
    tx.db,
    worsened.map(({ productId }) => productId),
  );
  await notify(tx, orgId, ...worsened.map((item) => noticeOf(item, productOf(item.productId).name)));
}
