import type { Page, Route } from '@dms/domain/core';
import { deliveryRoutes } from '@dms/domain/deliveries';
import { orderRoutes } from '@dms/domain/orders';
import { invoiceRoutes, paymentRoutes } from '@dms/domain/receivables';
import { describe, expect, it } from 'vitest';
import { rereadable } from '../src/features/accounting/postings';
import type { Actor } from './support/actor';
import { openWorld, rupees, type World } from './support/world';

/** Two at a time, so that pages end on either side of a merge. */
async function idsIn(user: Actor, route: Route, filters = {}) {
  const ids: string[] = [];
  let cursor: string | null = null;
  do {
    const page = (await user.call(route, { ...filters, limit: 2, cursor })) as Page<{ id: string }>;
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return ids;
}

/** The distributor sells and buys by turns. Gives each side's notes, newest first. */
async function tradeBothWays(world: World) {
  await world.superStockist.adjust({ tea: 10 });
  const all = [];
  for (const isSale of [true, false, false, true, true, false, true])
    all.unshift(
      await (isSale
        ? world.dispatched({ soap: 1 })
        : world.dispatched({ tea: 1 }, world.distributor, world.superStockist)),
    );
  const sold = all.filter(({ sellerOrgId }) => sellerOrgId === world.distributor.orgId);
  return { all, sold, bought: all.filter((note) => !sold.includes(note)) };
}

const bills = (notes: { invoiceId: string }[]) => notes.map(({ invoiceId }) => invoiceId);

describe('a list of trade', () => {
  it('pages what a partner bought and sold as one, and gives each role its own part', async () => {
    const world = await openWorld();
    const { distributor, admin, rep, retailer } = world;
    const { all, sold, bought } = await tradeBothWays(world);
    for (const filters of [{}, { status: 'Dispatched' }]) {
      for (const [user, notes] of [
        [distributor, all],
        [admin, all],
        [rep, sold],
        [retailer, sold],
        [world.superStockist, bought],
      ] as const) {
        expect(await idsIn(user, deliveryRoutes.list, filters)).toEqual(notes.map(({ id }) => id));
        expect(await idsIn(user, orderRoutes.list, filters)).toEqual(notes.map(({ orderId }) => orderId));
      }
    }
    const invoices = (user: Actor, filters: object) => idsIn(user, invoiceRoutes.list, filters);
    expect(await invoices(distributor, { status: 'open' })).toEqual(bills(all));
    expect(await invoices(distributor, { status: 'open', direction: 'sales' })).toEqual(bills(sold));
    expect(await invoices(distributor, { orgId: world.superStockist.orgId })).toEqual(bills(bought));
    expect(await invoices(admin, { orgId: distributor.orgId, status: 'Unpaid' })).toEqual(bills(all));
    expect(await invoices(retailer, { orgId: distributor.orgId })).toEqual(bills(sold));
    expect(await invoices(admin, { orderId: all[2]!.orderId })).toEqual([all[2]!.invoiceId]);
    expect(await invoices(distributor, { productId: world.productIds.soap, direction: 'sales' })).toEqual(bills(sold));
    expect(await invoices(distributor, { productId: world.productIds.tea, direction: 'sales' })).toEqual([]);
  });

  it('shows a rep the shops of its territory under any seller, and no other', async () => {
    const world = await openWorld();
    const other = await world.addPartner('distributor');
    await other.adjust({ soap: 5 });
    const elsewhere = await world.addPartner('retailer', { territory: 'Nashik' });
    const underOther = await world.addPartner('retailer', { territory: 'Pune', parentOrgId: other.orgId });
    const placed = [];
    for (const shop of [world.retailer, underOther, elsewhere, world.retailer])
      placed.push(await shop.place({ soap: 1 }));
    for (const filters of [{}, { open: true }])
      expect(await idsIn(world.rep, orderRoutes.list, filters)).toEqual([3, 1, 0].map((at) => placed[at]!.id));
  });

  it('is searched by names and numbers together, however many partners share a word', async () => {
    const world = await openWorld();
    const { all, sold, bought } = await tradeBothWays(world);
    const { number } = await world.distributor.invoice(sold.at(-1)!);
    async function expectSearches() {
      for (const user of [world.admin, world.distributor]) {
        const found = (q: string) => idsIn(user, invoiceRoutes.list, { q });
        expect(await found('MUTHA')).toEqual(bills(all));
        expect(await found('kirana')).toEqual(bills(sold));
        expect(await found('mutha deccan')).toEqual(bills(bought));
        expect(await found(number)).toEqual(bills(all.slice(-2)));
        expect(await found(`kirana ${number}`)).toEqual(bills(sold.slice(-1)));
        expect(await found('kirana deccan')).toEqual([]);
      }
    }
    await expectSearches();
    const shop = { type: 'retailer', parentOrgId: world.distributor.orgId, kycStatus: 'Approved' } as const;
    const ids = Array.from({ length: 600 }, (_, index) => `shop${index}`);
    await world.services.database.write(async (db) => {
      await db.insertRows(
        'orgs',
        ids.map((id) => ({ ...shop, id, name: `Kirana ${id}`, createdAt: '2027' })),
      );
      const terms = { sellerOrgId: world.distributor.orgId, creditLimit: 0, creditDays: 0 };
      await db.insertRows(
        'tradeAccounts',
        ids.map((buyerOrgId) => ({ ...terms, buyerOrgId })),
      );
    });
    await expectSearches();
  });

  it('puts a payment that was entered late at its own date', async () => {
    const world = await openWorld();
    const note = await world.dispatched({ soap: 1 });
    await world.travelTo('2027-04-20T10:00:00+05:30');
    const paid = [];
    for (const date of ['2027-04-15', '2027-04-12', '2027-04-18'])
      paid.push(await world.distributor.pay(note, rupees(10), { date }));
    expect(await idsIn(world.retailer, paymentRoutes.list)).toEqual([2, 0, 1].map((at) => paid[at]!.id));
  });
});

it.each([
  { pageSize: 10, reads: 1 },
  { pageSize: 4_000, reads: 2 },
])("keeps an export's pages for its next pass only if they are few: $pageSize", async ({ pageSize, reads }) => {
  const given = [0, 1].map((page) => Array.from({ length: pageSize }, () => page));
  let count = 0;
  const pages = rereadable(async function* () {
    count++;
    yield* given;
  });
  const seen = [];
  for await (const page of pages) seen.push(page);
  for await (const page of pages) seen.push(page);
  expect(seen).toEqual([...given, ...given]);
  expect(count).toBe(reads);
});
