import { claimRoutes } from '@dms/domain/claims';
import { addDays, share, sumBy } from '@dms/domain/core';
import { disputeRoutes } from '@dms/domain/disputes';
import { piecesOf } from '@dms/domain/pricing';
import { returnRoutes } from '@dms/domain/returns';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { accountBetween } from './support/accounts';
import { claimsOf } from './support/claims';
import { openWorld } from './support/world';

const percent = fc.integer({ min: 0, max: 100 });
const sale = fc.record({
  sku: fc.constantFrom('soap', 'tea'),
  qty: fc.integer({ min: 1, max: 60 }),
  sentPercent: percent,
  arrivedPercent: fc.oneof(fc.constant(100), percent),
  isOverturned: fc.boolean(),
  returnedPercent: fc.oneof(fc.constant(0), percent),
  daysUntilReturn: fc.nat(25),
});
const trades = fc.sample(fc.array(sale, { minLength: 8, maxLength: 12 }), { seed: 20_270_501, numRuns: 4 });

const PRICE = 100_00;

it.each(trades.map((sales) => [sales]))(
  'random trade %#: claims equal scheme cost less credits, and settling them leaves the middle tier even',
  async (sales) => {
    const world = await openWorld();
    const { admin, superStockist, distributor, retailer } = world;
    await world.addScheme('soap', { type: 'percent', value: 333 });
    await world.addScheme('tea', { type: 'buyXgetY', minQty: 7, freeQty: 2 });

    async function settleEndedMonths() {
      for (const { id } of (await claimsOf(admin))
        .filter(({ status, period }) => status === 'Open' && period < world.today().slice(0, 7))
        .reverse()) {
        const { status } = await admin.call(claimRoutes.approve, { id });
        if (status === 'Approved') await admin.call(claimRoutes.settle, { id });
      }
    }

    // Rules 13 and 14, worked here from the order alone.
    let expected = 0;
    for (const { sku, qty, sentPercent, arrivedPercent, isOverturned, returnedPercent, daysUntilReturn } of sales) {
      const order = await world.approvedOrder({ [sku]: qty });
      const line = order.lines[0]!;
      const sent = Math.max(1, share(piecesOf(line), sentPercent, 100));
      const free = Math.floor((sent * line.freeQty) / piecesOf(line));
      const cost = share(line.discount, sent - free, qty) + free * PRICE;
      const arrived = share(sent, arrivedPercent, 100);
      const returned = share(arrived, returnedPercent, 100);
      expected += cost - share(cost, sent - arrived + returned, sent);

      const note = await distributor.dispatch(order, { [sku]: sent });
      await retailer.receive(note, { [sku]: arrived }, 'Short');
      await world.travelTo(`${addDays(world.today(), daysUntilReturn)}T12:00:00+05:30`);
      await settleEndedMonths();
      if (isOverturned && arrived < sent) {
        const { id } = await distributor.call(disputeRoutes.contest, { id: note.id, reason: 'Signed for' });
        await admin.call(disputeRoutes.overturn, { id, reason: 'Signed for' });
        expected += share(cost, sent - arrived, sent);
      }
      const lines = [{ productId: line.productId, qty: returned, condition: 'saleable' as const }];
      if (returned > 0)
        await distributor.call(returnRoutes.record, { id: note.invoiceId, reason: 'Not selling', lines });
    }
    await world.travelTo(`${addDays(world.today(), 32)}T12:00:00+05:30`);
    await settleEndedMonths();

    const claims = await claimsOf(distributor);
    expect(sumBy(claims, ({ amount }) => amount)).toBe(expected);
    const settled = sumBy(claims, ({ status, amount }) => (status === 'Settled' ? amount : 0));
    expect(settled).toBeGreaterThan(0);
    expect((await accountBetween(world, admin, superStockist).read()).onAccount).toBe(settled);
    expect((await accountBetween(world, superStockist, distributor).read()).onAccount).toBe(settled);
  },
);
