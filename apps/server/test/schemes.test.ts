import { orderRoutes } from '@dms/domain/orders';
import { schemeRoutes } from '@dms/domain/schemes';
import { describe, expect, it } from 'vitest';
import { openWorld, rupees, type World } from './support/world';

const usedOf = async ({ admin }: World, { id }: { id: string }) =>
  (await admin.call(schemeRoutes.get, { id })).budgetUsed;

describe('a scheme', () => {
  it('gives more for more', async () => {
    const world = await openWorld();
    const terms = { type: 'percent', minQty: 10, value: 500 } as const;
    await expect(
      world.addScheme('soap', { ...terms, higherSlabs: [{ minQty: 10, value: 800 }] }),
    ).rejects.toMatchObject({ status: 400 });
    await world.addScheme('soap', { ...terms, higherSlabs: [{ minQty: 24, value: 800 }] });
    const discountOn = async (soap: number) => (await world.retailer.quote({ soap })).lines[0]?.discount;
    expect([await discountOn(9), await discountOn(23), await discountOn(24)]).toEqual([0, rupees(115), rupees(192)]);
  });

  it('runs and shows only in its territories', async () => {
    const world = await openWorld();
    const outsider = await world.addPartner('retailer', { territory: 'Nashik' });
    const { id } = await world.addScheme('soap', {
      type: 'flat',
      value: rupees(10),
      territories: ['Pune'],
      orgTypes: ['retailer'],
      budget: rupees(500),
    });
    expect((await world.retailer.quote({ soap: 1 })).total).toBe(rupees(90));
    expect((await outsider.quote({ soap: 1 })).total).toBe(rupees(100));
    for (const user of [world.retailer, world.rep, world.distributor])
      expect(await user.all(schemeRoutes.list, {})).toMatchObject([{ id, budget: null }]);
    await expect(outsider.call(schemeRoutes.get, { id })).rejects.toMatchObject({ status: 403 });
  });

  it('is edited without touching the orders already placed', async () => {
    const world = await openWorld();
    const { id } = await world.addScheme('soap', {
      type: 'buyXgetY',
      minQty: 10,
      freeQty: 1,
      higherSlabs: [{ minQty: 50, freeQty: 8 }],
    });
    const order = await world.retailer.place({ soap: 20 });
    expect(await world.admin.call(schemeRoutes.update, { id, minQty: 5 })).toMatchObject({
      higherSlabs: [{ minQty: 50 }],
    });
    expect((await world.retailer.quote({ soap: 20 })).lines).toMatchObject([{ freeQty: 4 }]);
    expect((await world.distributor.approve(order)).lines).toMatchObject([{ freeQty: 2 }]);
  });
});

describe('a budget', () => {
  it('is taken when an order is placed, and freed when it is rejected, cancelled, lowered or closed', async () => {
    const world = await openWorld();
    const { retailer, distributor } = world;
    const scheme = await world.addScheme('soap', { type: 'percent', value: 1_000, budget: rupees(1_000) });
    const [rejected, cancelled, kept] = [
      await retailer.place({ soap: 10 }),
      await retailer.place({ soap: 20 }),
      await retailer.place({ soap: 30 }),
    ];
    expect(await usedOf(world, scheme)).toBe(rupees(600));
    await distributor.reject(rejected);
    await retailer.cancel(cancelled);
    expect(await usedOf(world, scheme)).toBe(rupees(300));
    await distributor.call(orderRoutes.approve, { id: kept.id, lines: world.lines({ soap: 20 }) });
    expect(await usedOf(world, scheme)).toBe(rupees(200));
    await distributor.dispatch(kept, { soap: 5 });
    await distributor.close(kept);
    expect(await usedOf(world, scheme)).toBe(rupees(50));
  });

  it('is never overspent by orders that arrive together, which get the next best scheme', async () => {
    const world = await openWorld();
    const scheme = await world.addScheme('soap', { type: 'flat', value: rupees(40), budget: rupees(100) });
    await world.addScheme('soap', { type: 'flat', value: rupees(5) });
    const shops = await Promise.all(Array.from({ length: 5 }, () => world.addPartner('retailer')));
    const orders = await Promise.all(shops.map((shop) => shop.place({ soap: 1 })));
    expect(orders.map(({ total }) => total).sort()).toEqual([60, 60, 95, 95, 95].map(rupees));
    expect(await usedOf(world, scheme)).toBe(rupees(80));
  });

  it('can be set later and changed, but not to less than is taken', async () => {
    const world = await openWorld();
    const { id } = await world.addScheme('soap', { type: 'flat', value: rupees(40) });
    const earlier = await world.retailer.place({ soap: 1 });
    await world.admin.call(schemeRoutes.update, { id, budget: rupees(40) });
    await world.retailer.place({ soap: 1 });
    await world.retailer.cancel(earlier);
    expect((await world.retailer.quote({ soap: 1 })).total).toBe(rupees(100));
    await expect(world.admin.call(schemeRoutes.update, { id, budget: rupees(39) })).rejects.toMatchObject({
      code: 'budgetAlreadyUsed',
    });
    await world.admin.call(schemeRoutes.update, { id, budget: rupees(80) });
    expect((await world.retailer.quote({ soap: 1 })).total).toBe(rupees(60));
  });
});

it.each([
  { territories: null, cost: 240, buyersReached: 2, during: 2_160, before: 800 },
  { territories: ['Pune'], cost: 180, buyersReached: 1, during: 1_620, before: 500 },
])('shows the results of a scheme in $territories', async ({ territories, cost, buyersReached, during, before }) => {
  const world = await openWorld({ at: '2027-04-05T10:00:00+05:30' });
  const outsider = await world.addPartner('retailer', { territory: 'Nashik' });
  await world.delivered({ soap: 7 });
  await world.travelTo('2027-04-08T10:00:00+05:30');
  await world.delivered({ soap: 5, tea: 9 });
  await world.delivered({ soap: 3 }, outsider);
  const { id } = await world.addScheme('soap', {
    type: 'percent',
    value: 1_000,
    orgTypes: ['retailer'],
    territories,
    startAt: '2027-04-10T00:00:00+05:30',
  });
  expect(await world.admin.call(schemeRoutes.results, { id })).toMatchObject({ cost: 0, during: null });

  await world.travelTo('2027-04-12T10:00:00+05:30');
  await world.retailer.receive(await world.dispatched({ soap: 20 }), { soap: 18 }, 'Torn carton');
  await world.delivered({ soap: 6 }, outsider);
  expect(await world.admin.call(schemeRoutes.results, { id })).toEqual({
    cost: rupees(cost),
    buyersReached,
    during: { from: '2027-04-10', to: '2027-04-12' },
    before: { from: '2027-04-07', to: '2027-04-09' },
    sales: [{ tier: 'retailer', during: rupees(during), before: rupees(before) }],
  });
});
