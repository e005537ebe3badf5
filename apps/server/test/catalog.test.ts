import { catalogRoutes, copyRoutes, digestsOf, priceRoutes, productRoutes } from '@dms/domain/catalog';
import { importRoutes } from '@dms/domain/imports';
import { describe, expect, it } from 'vitest';
import type { Actor } from './support/actor';
import { openWorld, rupees } from './support/world';

const notAllowed = { status: 403 };
const skusIn = async (buyer: Actor, filters: object) =>
  (await buyer.all(catalogRoutes.list, filters)).map(({ sku }) => sku);

describe('the catalog', () => {
  it('filters by brand, category, stock and scheme, and forgives a search', async () => {
    const world = await openWorld();
    await world.addProduct('oil', { name: 'Amla Hair Oil', brand: 'Kesh', category: 'Hair', barcode: '8901030' });
    await world.addProduct('shampoo', { brand: 'Kesh', category: 'Bath', stock: 5 });
    const scheme = await world.addScheme('tea', { type: 'percent', value: 500 });
    const { retailer } = world;
    expect(await skusIn(retailer, { brand: 'Kesh' })).toEqual(['oil', 'shampoo']);
    expect(await skusIn(retailer, { category: 'Bath' })).toEqual(['shampoo']);
    expect(await skusIn(retailer, { brand: 'Kesh', inStock: true })).toEqual(['shampoo']);
    expect(await retailer.all(catalogRoutes.list, { onScheme: true })).toMatchObject([
      { sku: 'tea', schemeIds: [scheme.id] },
    ]);
    expect(await skusIn(retailer, { q: 'OIL alma' })).toEqual(['oil']);
    expect(await skusIn(retailer, { q: '8901030' })).toEqual(['oil']);
    expect(await retailer.call(productRoutes.groups, {})).toEqual({ brands: ['Kesh'], categories: ['Bath', 'Hair'] });
  });

  it('pages with and without a search, and shows a change at once', async () => {
    const world = await openWorld();
    const { id } = await world.addProduct('soda');
    for (const q of [undefined, 'so']) {
      const first = await world.retailer.call(catalogRoutes.list, { q, limit: 1 });
      const second = await world.retailer.call(catalogRoutes.list, { q, limit: 1, cursor: first.nextCursor! });
      expect([...first.items, ...second.items].map(({ sku }) => sku)).toEqual(['soap', 'soda']);
    }
    await world.admin.call(productRoutes.update, { id, active: false });
    expect(await skusIn(world.retailer, {})).toEqual(['soap', 'tea']);
  });

  it('takes in a change of many products, and keeps the order and the prices of the rest', async () => {
    const world = await openWorld();
    await world.addProduct('oil', { tierPrices: { retailer: rupees(70) } });
    expect(await skusIn(world.retailer, {})).toEqual(['oil', 'soap', 'tea']);
    const skus = Array.from({ length: 1_200 }, (_, index) => `p${String(index).padStart(4, '0')}`);
    const bytes = Buffer.from(
      ['sku,name,unit,price,tax rate', ...skus.map((sku) => `${sku},${sku},PCS,1,0`)].join('\n'),
    );
    const { id } = await world.admin.call(importRoutes.upload, { kind: 'products' }, { bytes });
    await world.admin.call(importRoutes.preview, { id });
    await world.admin.call(importRoutes.apply, { id });
    await world.admin.call(productRoutes.update, { id: world.productIds.tea!, name: 'Assam tea' });

    const rows = await world.retailer.all(catalogRoutes.list, {});
    expect(rows.map(({ sku }) => sku)).toEqual(['tea', 'oil', ...skus, 'soap']);
    expect(rows[1]?.price).toBe(rupees(70));
  });

  it("shows a partner its own tier's price in the product list, and never what the tier above pays", async () => {
    const { admin, retailer, productIds } = await openWorld();
    await admin.call(priceRoutes.setTiers, { id: productIds.soap!, retailer: rupees(120) });
    const priceFor = async (reader: Actor) => (await reader.all(productRoutes.list, { q: 'soap' }))[0]?.basePrice;
    expect([await priceFor(admin), await priceFor(retailer)]).toEqual([rupees(100), rupees(120)]);
  });

  it('gives exactly the fields that its route lists', async () => {
    const { retailer } = await openWorld();
    const page = await retailer.call(catalogRoutes.list, {});
    expect(catalogRoutes.list.output.parse(page)).toEqual(page);
    expect((await retailer.call(productRoutes.list, {})).items[0]).toMatchObject({
      id: expect.any(String),
      sku: 'soap',
      name: 'Soap',
      basePrice: rupees(100),
      taxRateBps: 0,
    });
  });
});

describe('prices', () => {
  it('saves a product with its tier prices, or neither', async () => {
    const world = await openWorld();
    const details = { mrp: rupees(118), taxRateBps: 1_800, stock: 5 };
    await expect(
      world.addProduct('oil', { ...details, tierPrices: { retailer: rupees(100.01) } }),
    ).rejects.toMatchObject({ code: 'aboveMrp' });
    const { id } = await world.addProduct('oil', { ...details, tierPrices: { retailer: rupees(90) } });
    expect((await world.retailer.quote({ oil: 1 })).subtotal).toBe(rupees(90));

    await world.admin.call(productRoutes.update, { id, name: 'Hair Oil' });
    expect((await world.admin.call(priceRoutes.get, { id })).tierPrices).toEqual({ retailer: rupees(90) });
    await world.admin.call(priceRoutes.setTiers, { id });
    expect((await world.retailer.quote({ oil: 1 })).subtotal).toBe(rupees(100));
    await expect(
      world.admin.call(productRoutes.update, { id, taxRateBps: 4_000, taxRateFrom: '2028-01-01' }),
    ).rejects.toMatchObject({ code: 'aboveMrp' });
  });

  it('refuses a barcode that another product has', async () => {
    const world = await openWorld();
    await world.addProduct('oil', { barcode: '890' });
    await expect(world.addProduct('ghee', { barcode: '890' })).rejects.toMatchObject({ code: 'barcodeTaken' });
  });

  it('lets a seller give one buyer its own price, within the MRP', async () => {
    const world = await openWorld();
    const { admin, distributor, retailer, superStockist } = world;
    const neighbour = await world.addPartner('retailer');
    const { id } = await world.addProduct('oil', { mrp: rupees(120), stock: 5 });
    const own = (price: number | null) => ({ buyerOrgId: retailer.orgId, productId: id, price });
    await expect(distributor.call(priceRoutes.setOwn, own(rupees(121)))).rejects.toMatchObject({ code: 'aboveMrp' });
    await expect(superStockist.call(priceRoutes.setOwn, own(1))).rejects.toMatchObject(notAllowed);
    await expect(
      distributor.call(priceRoutes.setOwn, { ...own(1), buyerOrgId: distributor.orgId }),
    ).rejects.toMatchObject(notAllowed);

    await distributor.call(priceRoutes.setOwn, own(rupees(110)));
    expect((await retailer.call(catalogRoutes.list, { q: 'oil' })).items).toMatchObject([
      { price: rupees(110), available: 5 },
    ]);
    expect((await retailer.place({ oil: 1 })).total).toBe(rupees(110));
    expect((await neighbour.quote({ oil: 1 })).total).toBe(rupees(100));
    expect(await distributor.all(priceRoutes.listOwn, { buyerOrgId: retailer.orgId })).toMatchObject([
      { price: rupees(110), tierPrice: rupees(100) },
    ]);
    await expect(admin.call(productRoutes.update, { id, mrp: rupees(105) })).rejects.toMatchObject({
      code: 'ownPriceAboveMrp',
    });

    await distributor.call(priceRoutes.setOwn, own(null));
    expect((await retailer.quote({ oil: 1 })).total).toBe(rupees(100));
  });
});

describe('the offline copy', () => {
  it('sends only the products, schemes and stock that changed', async () => {
    const world = await openWorld();
    const { retailer, distributor, productIds } = world;
    await world.addScheme('tea', { type: 'percent', value: 500 });
    const first = await retailer.call(copyRoutes.range, { tier: 'retailer' });
    expect([first.products.length, first.schemes.length]).toEqual([2, 1]);
    const since = { tier: 'retailer', after: first.position, heldSchemes: first.running } as const;
    expect(await retailer.call(copyRoutes.range, since)).toMatchObject({
      products: [],
      schemes: [],
      position: first.position,
    });

    await world.admin.call(priceRoutes.setTiers, {
      id: productIds.soap!,
      retailer: rupees(95),
      distributor: rupees(80),
    });
    expect((await retailer.call(copyRoutes.range, since)).products).toMatchObject([{ sku: 'soap', price: rupees(95) }]);
    expect(await retailer.call(copyRoutes.range, { ...since, after: 'zzz z' })).toMatchObject({
      startsOver: true,
      products: { length: 2 },
    });

    const stockSince = (held: Record<string, number>) =>
      retailer.call(copyRoutes.stock, { sellerOrgId: distributor.orgId, digests: digestsOf(held) });
    const { available } = await stockSince({});
    expect(await stockSince(available)).toEqual({ buckets: [], available: {} });
    await world.approvedOrder({ soap: 10 });
    expect(await stockSince(available)).toMatchObject({
      buckets: { length: 1 },
      available: { [productIds.soap!]: 990 },
    });
  });

  it("keeps other tiers' prices, other territories' schemes and other sellers' stock from a buyer and its rep", async () => {
    const world = await openWorld();
    await world.addScheme('tea', { type: 'percent', value: 500, territories: ['Nashik'] });
    for (const user of [world.retailer, world.rep]) {
      expect((await user.call(copyRoutes.range, { tier: 'retailer' })).schemes).toEqual([]);
      await expect(user.call(copyRoutes.range, { tier: 'distributor' })).rejects.toMatchObject(notAllowed);
      await expect(
        user.call(copyRoutes.stock, { sellerOrgId: world.superStockist.orgId, digests: digestsOf({}) }),
      ).rejects.toMatchObject(notAllowed);
    }
    await world.addPartner('retailer', { territory: 'Nashik' });
    expect(await world.rep.all(copyRoutes.counters, {})).toMatchObject([{ name: 'Ganesh Kirana', interState: false }]);
  });
});
