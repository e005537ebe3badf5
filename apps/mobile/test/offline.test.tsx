import { expect, it } from '@jest/globals';
import { cacheShelf } from '../src/platform';
import { launch, openWorld, restartOffline, see, type, waitFor } from './support/app';

const whenStored = (key: string, ...words: string[]) =>
  waitFor(async () => {
    const stored = String(await cacheShelf.getItem(key));
    for (const word of words) expect(stored).toContain(word);
  });

it('shows orders, stock and the catalog after a restart without a signal, though none was opened', async () => {
  const world = await openWorld();
  await world.delivered({ tea: 7 });
  await launch(world.retailer);
  const { userId } = world.retailer;
  await whenStored('REACT_QUERY_OFFLINE_CACHE', 'reorderLevel', 'ownPrices');
  await whenStored(`orders/${userId}`, 'ORD-1001');
  await whenStored(`range/${userId}/retailer`, 'Soap');
  await whenStored(`availability/${userId}/${world.distributor.orgId}`, String(world.productIds.soap));

  await restartOffline('Orders');
  await see('ORD-1001');
  await see(/last updated/i);
  await restartOffline('Stock');
  await see('Tea');
  await see(/last updated/i);
  await restartOffline('Catalog');
  await type('Quantity of Soap', '3');
  await see('Review order (1)');
});
