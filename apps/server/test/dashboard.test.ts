import { dashboardRoute } from '@dms/domain/reports';
import { expect, it } from 'vitest';
import type { Actor } from './support/actor';
import { openWorld, rupees } from './support/world';

const dashboardOf = (actor: Actor, days = 30) => actor.call(dashboardRoute, { days });

it('counts invoices less credit notes, alike before and after they are rolled up', async () => {
  const world = await openWorld();
  const { distributor, retailer, rep, admin } = world;
  await world.addProduct('oil', { stock: 100, taxRateBps: 1800 });
  await retailer.receive(await world.dispatched({ oil: 10 }), { oil: 8 }, 'Leaked');

  const read = () => Promise.all([distributor, retailer, rep, admin].map((actor) => dashboardOf(actor)));
  const before = await read();
  expect(before).toMatchObject([
    { sales: rupees(944), revenue: rupees(800), purchases: 0, outstanding: 0, receivable: rupees(944) },
    { sales: 0, purchases: rupees(944), outstanding: rupees(944), credit: { exposure: rupees(944) } },
    { sales: rupees(944), outstanding: 0, receivable: rupees(944), credit: null },
    { sales: 0, secondary: rupees(944), receivable: 0 },
  ]);
  await world.runJobs();
  expect(await read()).toEqual(before);
});

it("splits days at India's midnight, and compares with the equal period before", async () => {
  const world = await openWorld({ at: '2027-04-03T23:50:00+05:30' });
  await world.dispatched({ soap: 1 });
  await world.runJobs();
  await world.travelTo('2027-04-04T00:10:00+05:30');
  await world.dispatched({ soap: 2 });
  await world.travelTo('2027-04-10T10:00:00+05:30');

  const week = await dashboardOf(world.distributor, 7);
  expect(week).toMatchObject({ from: '2027-04-04', sales: rupees(200), previous: { sales: rupees(100) } });
  expect(week.daily.map(({ sales }) => sales)).toEqual([rupees(200), 0, 0, 0, 0, 0, 0]);
});

it('shows each role the work that waits for it, and what is overdue', async () => {
  const world = await openWorld();
  const { distributor, retailer, rep } = world;
  await retailer.place({ soap: 1 });
  await world.approvedOrder({ soap: 1 });
  await world.dispatched({ tea: 1_000 });
  await world.travelTo('2027-05-11T00:00:00+05:30');

  const overdue = rupees(100_000);
  expect(await dashboardOf(distributor)).toMatchObject({
    waiting: { ordersToApprove: 1, ordersToDispatch: 1, deliveriesToReceive: 0 },
    outOfStock: 1,
    overdueReceivable: overdue,
  });
  expect(await dashboardOf(retailer)).toMatchObject({
    waiting: { ordersWithSeller: 1, deliveriesToReceive: 1 },
    overdue,
  });
  expect(await dashboardOf(rep)).toMatchObject({ waiting: { ordersWithSeller: 1, ordersToApprove: 0 } });
});

it("shows a rep without a territory nothing of the company's", async () => {
  const world = await openWorld();
  await world.admin.adjust({ soap: 5 });
  await world.dispatched({ soap: 5 }, world.superStockist, world.admin);
  const rep = await world.addUser(world.admin.orgId, 'salesRep');
  expect(await dashboardOf(rep)).toMatchObject({ sales: 0, secondary: 0, receivable: 0, outOfStock: 0 });
});
