import { auditRoutes } from '@dms/domain/audit';
import { describe, expect, it } from 'vitest';
import { submitKyc } from './support/papers';
import { openWorld, rupees } from './support/world';

describe('the audit log', () => {
  it('says who did what in plain words, and is searched by them and by date', async () => {
    const world = await openWorld();
    await world.travelTo('2027-04-12T00:10:00+05:30');
    const note = await world.dispatched({ soap: 5 });
    await world.distributor.pay(note, rupees(200), { reference: 'Slip 7' });
    const read = (filters: object) => world.admin.all(auditRoutes.list, filters);

    const [payment] = await read({ q: 'recorded mutha' });
    expect(payment).toMatchObject({ text: 'Recorded a payment', byName: 'distributor' });
    expect(payment?.details).toContainEqual({ label: 'Amount', value: '₹200.00' });
    expect((await read({ from: '2027-04-12' })).map(({ text }) => text)).toEqual([
      'Recorded a payment',
      'Dispatched goods',
      'Approved an order',
      'Placed an order',
    ]);
    expect(await read({ q: 'भुगतान', to: '2027-04-11' })).toEqual([]);
  });

  it("shows a partner its own records, without the other party's input or anyone's KYC", async () => {
    const world = await openWorld();
    const { retailer, distributor, superStockist } = world;
    const order = await distributor.place(
      { soap: 1 },
      { buyerOrgId: retailer.orgId, overrideReason: 'Rival pays less' },
    );
    await submitKyc(await world.addPartner('retailer', { kycVerified: false }));

    const ofOrder = { recordId: order.id };
    expect(await retailer.all(auditRoutes.list, ofOrder)).toMatchObject([{ label: order.number, details: [] }]);
    expect(JSON.stringify(await distributor.all(auditRoutes.list, ofOrder))).toContain('Rival pays less');
    expect(await retailer.all(auditRoutes.list, { q: 'Rival' })).toEqual([]);
    expect(await superStockist.all(auditRoutes.list, ofOrder)).toEqual([]);
    expect(JSON.stringify(await distributor.all(auditRoutes.list, {}))).not.toMatch(/KYC|licence/);

    const clerk = await world.addUser(distributor.orgId, 'distributor', { staff: true });
    for (const other of [clerk, world.rep, retailer])
      await expect(other.call(auditRoutes.list, { orgId: distributor.orgId })).rejects.toMatchObject({ status: 403 });
  });

  it('pages through what a partner bought and sold as one list', async () => {
    const { distributor } = await openWorld();
    const whole = await distributor.all(auditRoutes.list, {});
    const paged = [];
    let cursor: string | undefined;
    do {
      const page = await distributor.call(auditRoutes.list, { limit: 2, cursor });
      paged.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(whole.length).toBeGreaterThan(4);
    expect(paged).toEqual(whole);
  });
});
