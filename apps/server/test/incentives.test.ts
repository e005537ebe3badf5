import { incentiveRoutes, incentiveRuleRoutes } from '@dms/domain/incentives';
import { expect, it } from 'vitest';
import type { Actor } from './support/actor';
import { creditBack } from './support/credits';
import { openWorld, rupees } from './support/world';

const MAY = '2027-05-01T00:00:00+05:30';
const JUNE = '2027-06-01T00:00:00+05:30';

/** 2% from ₹1,000, 5% from ₹5,000. */
const terms = {
  name: 'Monthly target',
  orgTypes: ['retailer' as const],
  slabs: [
    { from: rupees(5_000), kind: 'percent' as const, value: 500 },
    { from: rupees(1_000), kind: 'percent' as const, value: 200 },
  ],
};

const monthsOf = (partner: Actor) => partner.all(incentiveRoutes.list, {});
const earnedBy = async (partner: Actor) =>
  Object.fromEntries((await monthsOf(partner)).map(({ period, earned }) => [period, earned]));

async function withRule() {
  const world = await openWorld();
  return { world, ...world, rule: await world.admin.call(incentiveRuleRoutes.create, terms) };
}

it('applies the highest slab reached to the whole month, on goods received, before tax and after shortages', async () => {
  const { world, retailer } = await withRule();
  await world.addProduct('oil', { stock: 100, taxRateBps: 1800 });
  await world.delivered({ oil: 9 });
  expect(await earnedBy(retailer)).toEqual({ '2027-04': 0 });
  await world.delivered({ oil: 1 });
  expect(await earnedBy(retailer)).toEqual({ '2027-04': rupees(20) });

  const note = await world.dispatched({ oil: 45 });
  expect(await earnedBy(retailer)).toEqual({ '2027-04': rupees(20) });
  await retailer.receive(note, { oil: 40 }, 'Leaked');
  expect(await retailer.call(incentiveRoutes.summary, {})).toMatchObject({
    earned: rupees(250),
    rules: [{ purchases: rupees(5_000), reward: rupees(250) }],
  });
});

it('counts goods in the month in which they arrive', async () => {
  const { world, retailer } = await withRule();
  const note = await world.dispatched({ soap: 10 });
  await world.travelTo(MAY);
  await retailer.receive(note, { soap: 10 });
  expect(await earnedBy(retailer)).toEqual({ '2027-05': rupees(20) });
});

it('counts the month so far when a rule starts, for its own products and tiers', async () => {
  const world = await openWorld();
  await creditBack(world, await world.delivered({ soap: 30, tea: 12 }), { tea: 2 });
  const slabs = [{ from: rupees(1_000), kind: 'fixed' as const, value: rupees(75) }];
  await world.admin.call(incentiveRuleRoutes.create, { ...terms, slabs, productIds: [world.productIds.tea!] });
  await world.admin.call(incentiveRuleRoutes.create, { ...terms, orgTypes: ['distributor'] });
  await world.delivered({ soap: 30, tea: 1 });
  expect(await world.retailer.call(incentiveRoutes.summary, {})).toMatchObject({
    earned: rupees(75),
    rules: [{ purchases: rupees(1_100) }],
  });
});

it('changes or withdraws a rule from this month on, and leaves earlier months as they were', async () => {
  const { world, admin, retailer, rule } = await withRule();
  const april = await world.delivered({ soap: 20 });
  await world.travelTo(MAY);
  await world.delivered({ soap: 20 });
  const slabs = [{ from: 0, kind: 'percent' as const, value: 1_000 }];
  const changed = await admin.call(incentiveRuleRoutes.replace, { ...terms, id: rule.id, slabs });
  await creditBack(world, april, { soap: 5 });
  expect(await earnedBy(retailer)).toEqual({ '2027-04': rupees(30), '2027-05': rupees(200) });

  await admin.call(incentiveRuleRoutes.withdraw, changed);
  expect(await earnedBy(retailer)).toEqual({ '2027-04': rupees(30), '2027-05': 0 });
  expect(await admin.all(incentiveRuleRoutes.list, { state: 'ended' })).toMatchObject([{ lastPeriod: '2027-04' }]);
  await expect(admin.call(incentiveRuleRoutes.withdraw, rule)).rejects.toMatchObject({ code: 'ruleEnded' });
  await expect(admin.call(incentiveRuleRoutes.create, { ...terms, firstPeriod: '2027-04' })).rejects.toMatchObject({
    code: 'ruleInPast',
  });
});

it('is approved once its month has ended, and then paid once', async () => {
  const { world, admin, retailer, distributor } = await withRule();
  await world.delivered({ soap: 10 });
  const { id } = (await monthsOf(retailer))[0]!;
  const approve = () => admin.call(incentiveRoutes.approve, { id });
  const pay = () => admin.call(incentiveRoutes.pay, { id, reference: 'NEFT 42' });
  await expect(approve()).rejects.toMatchObject({ code: 'monthNotEnded' });
  await world.travelTo(MAY);
  await expect(pay()).rejects.toMatchObject({ code: 'nothingToPay' });
  await approve();
  await expect(approve()).rejects.toMatchObject({ code: 'incentiveApproved' });
  expect(await pay()).toMatchObject({ status: 'Paid', earned: rupees(20), reference: 'NEFT 42' });
  await expect(pay()).rejects.toMatchObject({ code: 'nothingToPay' });
  await expect(distributor.call(incentiveRoutes.get, { id })).rejects.toMatchObject({ status: 403 });
});

it('recomputes a frozen month for a later credit, and carries the difference until it is earned back', async () => {
  const { world, admin, retailer } = await withRule();
  const april = await world.delivered({ soap: 50 });
  await world.travelTo(MAY);
  await admin.call(incentiveRoutes.approveMonth, { period: '2027-04' });
  // ₹4,900 earns 2% in place of 5% of ₹5,000.
  await creditBack(world, april, { soap: 1 });
  expect(await earnedBy(retailer)).toEqual({ '2027-04': rupees(250), '2027-05': rupees(98 - 250) });

  await world.travelTo(JUNE);
  await admin.call(incentiveRoutes.approveMonth, { period: '2027-05' });
  await world.delivered({ soap: 100 });
  expect(await earnedBy(retailer)).toEqual({ '2027-04': rupees(250), '2027-05': 0, '2027-06': rupees(500 - 152) });
  expect((await retailer.call(incentiveRoutes.get, { id: (await monthsOf(retailer))[1]!.id })).carries).toEqual([
    { period: '2027-04', amount: rupees(-152) },
    { period: '2027-06', amount: rupees(152) },
  ]);
});

it('pays a whole month under one reference, passing over those who earned nothing', async () => {
  const { world, admin } = await withRule();
  await world.delivered({ soap: 10 });
  await world.delivered({ soap: 1 }, await world.addPartner('retailer'));
  await world.travelTo(MAY);
  const period = '2027-04';
  expect(await admin.call(incentiveRoutes.approveMonth, { period })).toEqual({ done: 2, left: 0 });
  expect((await admin.call(incentiveRoutes.summary, {})).unpaid).toEqual([
    { period, status: 'Approved', count: 1, amount: rupees(20) },
  ]);
  expect(await admin.call(incentiveRoutes.payMonth, { period, reference: 'Batch 4' })).toEqual({ done: 1, left: 0 });
});

it('counts each receipt once when a rule starts while goods are arriving', async () => {
  const world = await openWorld();
  const notes = await Promise.all([1, 2, 3, 4].map(() => world.dispatched({ soap: 5 })));
  await Promise.all([
    ...notes.map((note) => world.retailer.receive(note, { soap: 5 })),
    world.admin.call(incentiveRuleRoutes.create, terms),
  ]);
  expect(await earnedBy(world.retailer)).toEqual({ '2027-04': rupees(40) });
});
