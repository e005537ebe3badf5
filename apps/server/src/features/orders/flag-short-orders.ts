import { phrase } from '@dms/domain/core';
import { anyOf } from '../../platform/database';
import { notify } from '../notifications';
import { reservationsTrimmed } from '../stock';

export const flagShortOrders = reservationsTrimmed.on(async (tx, { sellerOrgId, orderIds }) => {
  const flagged = await tx.db
    .updateTable('orders')
    .set({ shortOfStock: true })
    .where(anyOf('id', orderIds))
    .returning(['id', 'number'])
    .execute();
  tx.changed('orders', ['admins', `org:${sellerOrgId}`]);
  await notify(
    tx,
    sellerOrgId,
    ...flagged.map(({ id, number }) => ({
      kind: 'order' as const,
      refId: id,
      title: phrase('Order short of stock', 'ऑर्डर के लिए स्टॉक कम है'),
      body: phrase(`Stock reserved for ${number} is no longer there`, `${number} के लिए रोका गया स्टॉक अब नहीं है`),
    })),
  );
});
