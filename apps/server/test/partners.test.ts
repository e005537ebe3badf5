import { orgRoutes, proposalRoutes } from '@dms/domain/accounts';
import { notificationRoutes } from '@dms/domain/notifications';
import { describe, expect, it } from 'vitest';
import type { Actor } from './support/actor';
import { gstinIn } from './support/papers';
import { openWorld, rupees } from './support/world';

describe('partners', () => {
  it("are listed with their dues: a seller's buyers, a rep's territory, or all", async () => {
    const world = await openWorld();
    await world.addPartner('retailer', { name: 'Anand Stores', territory: 'Nashik' });
    await world.dispatched({ soap: 3 });
    await world.retailer.place({ soap: 1 });
    const names = async (actor: Actor, filters = {}) =>
      (await actor.all(orgRoutes.list, filters)).map((org) => org.name);

    expect(await names(world.distributor)).toEqual(['Anand Stores', 'Ganesh Kirana']);
    expect(await names(world.superStockist, { parentOrgId: world.distributor.orgId })).toEqual([]);
    expect(await names(world.admin)).toHaveLength(4);
    expect(await names(world.admin, { type: 'company' })).toEqual(['Sahyadri Foods']);
    expect(await names(world.admin, { q: 'KIRANA ganesh' })).toEqual(['Ganesh Kirana']);
    expect(await world.rep.all(orgRoutes.list, {})).toMatchObject([
      { name: 'Ganesh Kirana', outstanding: rupees(300), exposure: rupees(400) },
    ]);
    expect(await names(await world.addUser(world.admin.orgId, 'salesRep'))).toEqual([]);
    expect(await world.admin.all(orgRoutes.territories, {})).toEqual([{ name: 'Nashik' }, { name: 'Pune' }]);
    expect(await world.rep.all(orgRoutes.territories, {})).toEqual([{ name: 'Pune' }]);
  });

  it('are added with any valid GSTIN, but are not edited into a mismatch with their state', async () => {
    const world = await openWorld();
    const { orgId: id } = await world.addPartner('retailer', { gstin: gstinIn('29') });
    const change = (changes: object) => world.admin.call(orgRoutes.update, { id, ...changes });
    expect(await change({ phone: '9822012345' })).toMatchObject({ gstin: gstinIn('29') });
    await expect(change({ gstin: gstinIn('30') })).rejects.toThrow('This GSTIN is from Goa, not Maharashtra');
    expect(await change({ stateCode: '29' })).toMatchObject({ stateCode: '29', phone: '9822012345' });

    await world.retailer.place({ soap: 1 });
    await expect(change({ id: world.retailer.orgId, stateCode: '29' })).rejects.toMatchObject({ code: 'hasOpenOrder' });
  });

  it('get their credit terms from the admin or their own seller, and never from staff', async () => {
    const world = await openWorld();
    const terms = { id: world.retailer.orgId, creditLimit: rupees(150) };
    const clerk = await world.addUser(world.distributor.orgId, 'distributor', { staff: true });
    for (const other of [clerk, world.superStockist, world.retailer, world.rep])
      await expect(other.call(orgRoutes.setCreditTerms, terms)).rejects.toMatchObject({ status: 403 });
    await expect(
      world.distributor.call(orgRoutes.setCreditTerms, { ...terms, id: world.distributor.orgId }),
    ).rejects.toMatchObject({ status: 403 });

    await world.admin.call(orgRoutes.setCreditTerms, { ...terms, creditDays: 7 });
    expect(await world.distributor.call(orgRoutes.setCreditTerms, terms)).toMatchObject({ creditDays: 7 });
    await expect(world.retailer.place({ soap: 2 })).rejects.toThrow('Exceeds credit limit by 50.00');
  });

  it('move once nothing is open, leaving the debt with the old seller, unseen by the new one', async () => {
    const world = await openWorld();
    const { admin, retailer, distributor } = world;
    const next = await world.addPartner('distributor');
    const move = (parentOrgId: string) =>
      admin.call(orgRoutes.move, { id: retailer.orgId, parentOrgId, creditLimit: rupees(500) });
    const note = await world.dispatched({ soap: 3 });
    await expect(move(next.orgId)).rejects.toMatchObject({ code: 'hasOpenOrder' });
    await retailer.receive(note, { soap: 3 });
    await expect(move(world.superStockist.orgId)).rejects.toMatchObject({ code: 'wrongSellerTier' });

    expect(await move(next.orgId)).toMatchObject({ outstanding: 0, creditLimit: rupees(500) });
    expect((await retailer.account()).formerAccounts).toMatchObject([{ outstanding: rupees(300) }]);
    expect((await next.call(orgRoutes.get, { id: retailer.orgId })).formerAccounts).toEqual([]);
    await expect(next.invoice(note)).rejects.toMatchObject({ status: 403 });
    await distributor.pay(note, rupees(100));
    await next.adjust({ soap: 5 });
    expect(await retailer.place({ soap: 1 })).toMatchObject({ sellerOrgId: next.orgId });
  });
});

describe('a proposed shop', () => {
  const shop = { name: 'Om Provisions', stateCode: '27' };

  it('becomes a partner once, when the admin approves', async () => {
    const { admin, distributor, superStockist } = await openWorld();
    const { id } = await distributor.call(proposalRoutes.create, { ...shop, creditLimit: rupees(5_000) });
    expect(await admin.all(notificationRoutes.list, {})).toMatchObject([{ kind: 'proposal', refId: id }]);
    await expect(superStockist.call(proposalRoutes.get, { id })).rejects.toMatchObject({ status: 403 });

    const partner = { ...shop, id, type: 'retailer', parentOrgId: distributor.orgId, creditLimit: 100 } as const;
    const tries = await Promise.allSettled([1, 2].map(() => admin.call(proposalRoutes.approve, partner)));
    expect(tries.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
    const added = await distributor.all(orgRoutes.list, { q: 'Om Prov' });
    expect(added).toMatchObject([{ creditLimit: 100, kycStatus: 'Draft' }]);
    expect(await distributor.call(proposalRoutes.get, { id })).toMatchObject({
      status: 'Approved',
      orgId: added[0]!.id,
    });
  });

  it("lies in a rep's own territory, without credit, and its rejection tells the rep why", async () => {
    const { admin, rep, distributor } = await openWorld();
    const proposal = await rep.call(proposalRoutes.create, { ...shop, territory: 'Mumbai', creditLimit: 100 });
    expect(proposal).toMatchObject({ territory: 'Pune', creditLimit: 0, parentOrgId: distributor.orgId });
    await admin.call(proposalRoutes.reject, { id: proposal.id, reason: 'Already a customer' });
    expect(await rep.all(notificationRoutes.list, {})).toMatchObject([{ text: 'Om Provisions: Already a customer' }]);
    expect(await admin.all(proposalRoutes.list, { status: 'Pending' })).toEqual([]);
    expect(await distributor.all(proposalRoutes.list, {})).toEqual([]);
  });
});
