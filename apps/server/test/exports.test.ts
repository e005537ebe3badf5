import { incentiveRuleRoutes } from '@dms/domain/incentives';
import { describe, expect, it } from 'vitest';
import type { Actor } from './support/actor';
import { cellsOf, HEADERS, onlyUnchanged, fileAt, imported, previewOf } from './support/sheets';
import { openWorld, rupees } from './support/world';

describe('exports', () => {
  it('imports each master list again unchanged, in both formats and languages', async () => {
    const world = await openWorld();
    await world.addProduct('0017', {
      name: '=SUM(A1)  तेल & <घी>',
      basePrice: 123450,
      taxRateBps: 25,
      mrp: rupees(2_000),
      hsn: '0401',
      barcode: '08901234567890',
      tierPrices: { retailer: 120000 },
    });
    await world.addProduct('ghee', { tracksBatches: true });
    await world.addPartner('retailer', {
      name: 'Ganesh Kirana',
      phone: '+91 90000 00001',
      address: { line: '1, MG Road', city: 'Pune', pin: '411001' },
    });
    await imported(world.distributor, 'stock', 'sku,qty,batch,expiry,mrp\nghee,4,007,31/12/2027,120');
    await world.approvedOrder({ soap: 3 });
    for (const [actor, list, kind, rows] of [
      [world.admin, 'products', 'products', 4],
      [world.admin, 'prices', 'prices', 4],
      [world.admin, 'partners', 'partners', 4],
      [world.distributor, 'stock', 'stock', 3],
      [world.distributor, 'batches', 'stock', 3],
    ] as const) {
      for (const [format, language] of [
        ['xlsx', 'en'],
        ['csv', 'hi'],
      ]) {
        const file = await fileAt(actor, `/exports/lists/${list}?format=${format}`, language);
        expect(await previewOf(actor, kind, file), `${list}.${format}`).toMatchObject({
          ...onlyUnchanged(rows),
          problems: [],
        });
      }
    }
  });

  it('include the inbox and the incentive rules', async () => {
    const world = await openWorld();
    const { number } = await world.approvedOrder({ soap: 3 });
    const slabs = [{ from: rupees(5_000), kind: 'percent' as const, value: 150 }];
    await world.admin.call(incentiveRuleRoutes.create, { name: 'Reward', orgTypes: ['retailer'], slabs });
    const csvOf = async (reader: Actor, list: string) =>
      new TextDecoder().decode(await fileAt(reader, `/exports/lists/${list}?format=csv`));
    expect(await csvOf(world.retailer, 'notifications')).toContain(`Order ${number} approved`);
    expect(await csvOf(world.admin, 'incentive-rules')).toContain('Reward,Retailer,2027-04,,"1.5% from ₹5,000.00"');
  });

  it('writes money and dates as real cells, and a formula as text', async () => {
    const world = await openWorld();
    await world.addProduct('ghee', { name: '=1+1' });
    await imported(world.distributor, 'stock', 'sku,qty,batch,expiry,mrp\nghee,4,G1,31/12/2027,120.50');
    const [, row] = cellsOf(await fileAt(world.distributor, '/exports/lists/batches?q=G1'));
    expect(row!.slice(1, 5)).toMatchObject([
      { t: 's', v: '=1+1' },
      { v: 'G1' },
      { t: 'n', w: '31/12/2027' },
      { t: 'n', v: 120.5 },
    ]);
  });

  it("begins the product template with the product's five essentials", async () => {
    const { admin } = await openWorld();
    expect(Buffer.from(await fileAt(admin, '/imports/template?kind=products&format=csv')).toString()).toContain(
      `${HEADERS},`,
    );
  });
});
