import { notificationRoutes } from '@dms/domain/notifications';
import { describe, expect, it } from 'vitest';
import { openWorld } from './support/world';

describe('the inbox', () => {
  it("holds what happened while the app was closed, in the reader's language", async () => {
    const world = await openWorld();
    const order = await world.approvedOrder({ soap: 1 });
    const read = async (filters: object, language = 'en') =>
      (await world.retailer.call(notificationRoutes.list, filters, { language })).items;
    expect(await read({})).toMatchObject([
      { kind: 'order', refId: order.id, text: `Order ${order.number} approved`, read: false },
    ]);
    expect(await read({ q: 'ऑर्डर' }, 'hi')).toMatchObject([{ text: expect.stringContaining('ऑर्डर') }]);
    expect(await read({ q: 'rejected' })).toEqual([]);
  });

  it('is marked read by its owner alone, one at a time or up to what was on screen', async () => {
    const { retailer, distributor } = await openWorld();
    for (const soap of [1, 2, 3]) await retailer.place({ soap });
    const unread = () => distributor.call(notificationRoutes.unread, {});
    const { count, newest } = await unread();
    const id = newest[0]!.id;
    expect(count).toBe(3);

    await expect(retailer.call(notificationRoutes.markRead, { id })).rejects.toMatchObject({ status: 403 });
    await distributor.call(notificationRoutes.markRead, { id });
    expect((await unread()).count).toBe(2);
    const late = await retailer.place({ soap: 4 });
    await distributor.call(notificationRoutes.markAllRead, { upToId: id });
    expect(await distributor.all(notificationRoutes.list, { unread: true })).toMatchObject([{ refId: late.id }]);
  });
});
