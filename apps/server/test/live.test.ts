import { sessionRoutes } from '@dms/domain/accounts';
import { SOCKET_SIGNED_OUT } from '@dms/domain/core';
import { describe, expect, it } from 'vitest';
import { listenAs, openWorld } from './support/world';

describe('the socket', () => {
  it('tells the buyer and its rep of an approval, and a sibling only of the stock', async () => {
    const world = await openWorld();
    const order = await world.retailer.place({ soap: 1 });
    const [buyer, rep, sibling] = await Promise.all(
      [world.retailer, world.rep, await world.addPartner('retailer')].map(listenAs),
    );
    await world.distributor.approve(order);

    await expect
      .poll(() => buyer.messages)
      .toContainEqual(
        expect.objectContaining({
          title: 'Order approved',
          body: 'Order ORD-1001 approved',
          data: { kind: 'order', refId: order.id },
        }),
      );
    await expect.poll(rep.topics).toEqual(['orders']);
    await expect.poll(sibling.topics).toEqual(['availability']);
  });

  it('tells a crowd to spread its refetches, and a few to read at once', async () => {
    const world = await openWorld();
    const shops = [world.retailer, await world.addPartner('retailer')];
    const crowd = await Promise.all(shops.flatMap((shop) => Array.from({ length: 30 }, () => listenAs(shop))));
    const seller = await listenAs(world.distributor);
    await world.distributor.adjust({ soap: 1 }, 'count');

    for (const { messages } of crowd)
      await expect.poll(() => messages.at(-1)).toEqual({ type: 'changed', topics: ['availability'], spreadMs: 180 });
    await expect.poll(() => seller.messages.at(-1)).toEqual({ type: 'changed', topics: ['stock', 'availability'] });
  });

  it('closes when its session ends, and for a token that is not one', async () => {
    const world = await openWorld();
    const { closed } = await listenAs(world.retailer);
    await world.retailer.call(sessionRoutes.signOut, {});
    expect(await closed).toBe(SOCKET_SIGNED_OUT);
    expect(await (await listenAs({ url: world.url, token: 'wrong' })).closed).toBe(SOCKET_SIGNED_OUT);
  });
});
