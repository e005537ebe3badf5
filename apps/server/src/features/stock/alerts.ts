import { formatDate, phrase } from '@dms/domain/core';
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

interface DatedBatch {
  productId: string;
  batchNo: string;
  onHand: number;
}

async function alertOnBatches<Batch extends DatedBatch>(
  tx: Command,
  orgId: string,
  batches: Batch[],
  wordsFor: (batch: Batch, name: string) => Pick<Notice, 'title' | 'body'>,
): Promise<void> {
  if (batches.length === 0) return;
  const productOf = await findProducts(
    tx.db,
    batches.map(({ productId }) => productId),
  );
  const notices = batches.map((batch): Notice => ({
    kind: 'stock',
    refId: batch.productId,
    ...wordsFor(batch, productOf(batch.productId).name),
  }));
  await notify(tx, orgId, ...notices);
}

export const alertOnExpired = (tx: Command, orgId: string, batches: DatedBatch[]) =>
  alertOnBatches(tx, orgId, batches, ({ batchNo, onHand }, name) => ({
    title: phrase('Stock has expired', 'स्टॉक एक्सपायर हो गया'),
    body: phrase(
      `${onHand} of ${name}, batch ${batchNo}, expired and cannot be sold`,
      `${name}, बैच ${batchNo} के ${onHand} नग एक्सपायर हो गए और बेचे नहीं जा सकते`,
    ),
  }));

export const alertOnNearExpiry = (tx: Command, orgId: string, batches: (DatedBatch & { expiry: string })[]) =>
  alertOnBatches(tx, orgId, batches, ({ batchNo, onHand, expiry }, name) => ({
    title: phrase('Stock near expiry', 'एक्सपायरी नज़दीक है'),
    body: phrase(
      `${onHand} of ${name}, batch ${batchNo}, expire on ${formatDate(expiry)}`,
      `${name}, बैच ${batchNo} के ${onHand} नग ${formatDate(expiry, 'hi')} को एक्सपायर होंगे`,
    ),
  }));
