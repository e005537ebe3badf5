import { beatRoutes, targetRoutes, visitRoutes } from '@dms/domain/field';
import { expect, it } from 'vitest';
import { openWorld, rupees } from './support/world';

const SATURDAY = '2027-04-10T10:00:00+05:30';
const notAllowed = { status: 403 };

it("lists the day's shops with their dues, last order and suggested order", async () => {
  const world = await openWorld({ at: '2027-03-06T10:00:00+05:30' });
  const { rep, retailer } = world;
  const other = await world.addPartner('retailer', { name: 'Laxmi Stores', territory: 'Pune' });
  await rep.call(beatRoutes.set, { id: retailer.orgId, weekdays: ['sat', 'tue', 'sat'] });
  await world.admin.call(beatRoutes.set, { id: other.orgId, weekdays: ['mon'] });
  expect(await rep.all(beatRoutes.list, { weekday: 'tue' })).toMatchObject([
    { name: 'Ganesh Kirana', weekdays: ['tue', 'sat'] },
  ]);

  await world.delivered({ soap: 4 });
  await world.travelTo('2027-03-23T10:00:00+05:30');
  await world.delivered({ soap: 6 });
  await world.travelTo(SATURDAY);
  expect((await rep.call(beatRoutes.today, {})).stops).toMatchObject([
    {
      name: 'Ganesh Kirana',
      outstanding: rupees(1_000),
      overdue: rupees(400),
      lastOrder: { total: rupees(600) },
      suggested: [{ name: 'Soap', qty: 5 }],
      outcome: null,
    },
  ]);
  await rep.place({ tea: 1 }, { buyerOrgId: other.orgId });
  expect((await rep.call(beatRoutes.today, {})).stops[1]).toMatchObject({ isPlanned: false, outcome: 'ordered' });
});

it('counts one visit a shop a day, which an order makes productive, against the target', async () => {
  const world = await openWorld({ at: SATURDAY });
  const { admin, rep, retailer } = world;
  const visit = { shopOrgId: retailer.orgId, reason: 'ownerAway' } as const;
  await rep.call(visitRoutes.endWithoutOrder, visit);
  await rep.place({ soap: 1 }, { buyerOrgId: retailer.orgId });
  await rep.call(visitRoutes.endWithoutOrder, visit);
  await rep.call(visitRoutes.endWithoutOrder, { ...visit, date: '2027-04-03' });
  await rep.place({ soap: 1 }, { buyerOrgId: retailer.orgId, writtenOn: '2027-03-31' });
  await world.delivered({ soap: 30 });
  await admin.call(targetRoutes.set, { territory: 'Pune', period: '2027-04', amount: rupees(10_000) });

  expect((await rep.all(visitRoutes.list, {})).map(({ date, outcome }) => `${date} ${outcome}`)).toEqual([
    '2027-04-10 ordered',
    '2027-04-03 ownerAway',
    '2027-03-31 ordered',
  ]);
  expect(await rep.all(targetRoutes.report, {})).toEqual([
    {
      territory: 'Pune',
      period: '2027-04',
      shops: 1,
      visits: 2,
      productiveVisits: 1,
      sales: rupees(3_000),
      target: rupees(10_000),
    },
  ]);
  expect(await admin.all(targetRoutes.report, { period: '2027-03' })).toMatchObject([
    { visits: 1, sales: 0, target: null },
  ]);
  await expect(rep.call(visitRoutes.endWithoutOrder, { ...visit, date: '2027-04-11' })).rejects.toMatchObject({
    code: 'visitOutOfTime',
  });
  await expect(rep.call(visitRoutes.endWithoutOrder, { ...visit, reason: 'other' })).rejects.toMatchObject({
    status: 400,
  });
});

it('keeps a rep to its own territory, and one without a territory to nothing', async () => {
  const world = await openWorld({ at: SATURDAY });
  const shopOrgId = world.retailer.orgId;
  await world.rep.place({ soap: 1 }, { buyerOrgId: shopOrgId });
  await world.addPartner('retailer');
  for (const details of [{ territory: 'Nashik' }, {}]) {
    const stranger = await world.addUser(world.admin.orgId, 'salesRep', details);
    await expect(stranger.call(beatRoutes.set, { id: shopOrgId, weekdays: [] })).rejects.toMatchObject(notAllowed);
    await expect(stranger.call(visitRoutes.endWithoutOrder, { shopOrgId, reason: 'closed' })).rejects.toMatchObject(
      notAllowed,
    );
    expect(await stranger.all(visitRoutes.list, { territory: 'Pune' })).toEqual([]);
    expect(await stranger.all(beatRoutes.list, {})).toEqual([]);
    expect(await stranger.all(targetRoutes.report, {})).toEqual([]);
  }
});
