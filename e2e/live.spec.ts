import { once } from 'node:events';
import { priceRoutes } from '@dms/domain/catalog';
import { API_PREFIX, LIVE_PATH } from '@dms/domain/core';
import { WebSocket } from 'ws';
import { expect, row, rupees, test } from './support';

test('a shop that hears of a change with a crowd still shows it', async ({ world, open }) => {
  const crowd = [world.retailer, await world.addPartner('retailer')].flatMap(({ token }) =>
    Array.from({ length: 30 }, async () => {
      const socket = new WebSocket(world.url.replace('http', 'ws') + API_PREFIX + LIVE_PATH);
      await once(socket, 'open');
      socket.send(JSON.stringify({ token }));
      await once(socket, 'message');
      return socket;
    }),
  );
  const sockets = await Promise.all(crowd);
  const shop = await open(world.retailer, '/home');
  const frames: string[] = [];
  shop.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(String(payload))));
  await shop.goto('/catalog');
  await expect(row(shop, 'Tea')).toContainText('₹100.00');
  await expect.poll(() => frames.join()).toContain('ready');

  await world.admin.call(priceRoutes.setTiers, { id: world.productIds.tea!, retailer: rupees(130) });
  await expect.poll(() => frames.join()).toContain('spreadMs');
  await expect(row(shop, 'Tea')).toContainText('₹130.00');
  for (const socket of sockets) socket.terminate();
});
