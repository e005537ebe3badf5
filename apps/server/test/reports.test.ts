import { orgRoutes } from '@dms/domain/accounts';
import { reportRoutes, salesViews } from '@dms/domain/reports';
import { expect, it } from 'vitest';
import type { Actor } from './support/actor';
import { creditBack } from './support/credits';
import { openWorld, rupees } from './support/world';

const range = { from: '2027-04-02', to: '2027-05-20' };

/** Soap passes down all three tiers, and a shop outside Pune buys tea. */
async function traded() {
  const world = await openWorld({ at: '2027-04-01T10:00:00+05:30' });
  const { admin, superStockist, distributor } = world;
  await world.dispatched({ soap: 1 });
  await world.travelTo('2027-04-10T10:00:00+05:30');
  await admin.adjust({ soap: 100 });
  await world.delivered({ soap: 100 }, superStockist, admin);
  await world.delivered({ soap: 60 }, distributor, superStockist);
  const note = await world.delivered({ soap: 25 });
  await world.runJobs();
  await world.travelTo('2027-05-20T10:00:00+05:30');
  await creditBack(world, note, { soap: 5 });
  await world.dispatched(
    { tea: 30 },
    await world.addPartner('retailer', { name: 'Nashik Stores', territory: 'Nashik' }),
  );
  return world;
}

const piecesBy = async (reader: Actor, by: (typeof salesViews)[number], more = {}) =>
  (await reader.all(reportRoutes.sales, { ...range, by, ...more }))
    .map((row) => [row.name, row.superStockist.pieces, row.distributor.pieces, row.retailer.pieces])
    .filter((row) => row.slice(1).some(Boolean));

it('sets primary beside secondary by day, product, partner and territory', async () => {
  const { admin } = await traded();
  expect((await admin.call(reportRoutes.trend, range)).total).toMatchObject({
    superStockist: { taxable: rupees(10_000) },
    distributor: { taxable: rupees(6_000) },
    retailer: { taxable: rupees(5_000) },
  });
  expect(await piecesBy(admin, 'day')).toEqual([
    ['20 May 2027', 0, 0, 25],
    ['10 Apr 2027', 100, 60, 25],
  ]);
  expect(await piecesBy(admin, 'product')).toEqual([
    ['Tea', 0, 0, 30],
    ['Soap', 100, 60, 20],
  ]);
  expect(await piecesBy(admin, 'partner', { q: 'ganesh' })).toEqual([['Ganesh Kirana', 0, 0, 20]]);
  expect(await piecesBy(admin, 'partner', { tier: 'distributor' })).toEqual([['Mutha Distributors', 0, 60, 50]]);
  expect(await piecesBy(admin, 'territory')).toEqual([
    ['Nashik', 0, 0, 30],
    ['Pune', 0, 0, 20],
    ['', 100, 60, 0],
  ]);
});

it('shows a rep the shops that are now in the territory, and nothing else', async () => {
  const { admin, rep, retailer } = await traded();
  expect(await piecesBy(rep, 'product')).toEqual([['Soap', 0, 0, 20]]);
  expect(await piecesBy(rep, 'partner', { tier: 'distributor' })).toEqual([['Ganesh Kirana', 0, 0, 20]]);
  await admin.call(orgRoutes.update, { id: retailer.orgId, territory: 'Satara' });
  for (const by of salesViews) expect(await piecesBy(rep, by)).toEqual([]);
});

it('pages a ranking, and refuses a bad range or cursor', async () => {
  const { admin } = await traded();
  const request = { ...range, by: 'product', limit: 1 } as const;
  const { nextCursor } = await admin.call(reportRoutes.sales, request);
  expect(await admin.call(reportRoutes.sales, { ...request, cursor: nextCursor! })).toMatchObject({
    items: [{ name: 'Soap' }],
    nextCursor: null,
  });
  const cursor = Buffer.from('["a","b","c","d"]').toString('base64url');
  for (const bad of [{ cursor }, { to: '2027-01-01' }, { from: '2020-01-01' }, { from: 'soon' }])
    await expect(admin.call(reportRoutes.sales, { ...request, ...bad })).rejects.toMatchObject({ status: 400 });
});
