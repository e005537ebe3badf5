import { orgRoutes } from '@dms/domain/accounts';
import { claimRoutes } from '@dms/domain/claims';
import { expect, it } from 'vitest';
import { claimsOf, JUNE, MAY, withTenPercentOff } from './support/claims';
import { creditBack } from './support/credits';
import { rupees } from './support/world';

it('accrues discounts and free pieces as they are invoiced, less shortages, down to the lines', async () => {
  const { world, distributor, retailer } = await withTenPercentOff();
  await world.addScheme('tea', { type: 'buyXgetY', minQty: 10, freeQty: 1 });
  const order = await world.approvedOrder({ soap: 10, tea: 20 });
  expect(await claimsOf(distributor)).toEqual([]);

  await retailer.receive(await distributor.dispatch(order, { soap: 10, tea: 22 }), { soap: 8, tea: 22 }, 'Crushed');
  const [claim] = await claimsOf(distributor);
  expect(claim).toMatchObject({ period: '2027-04', status: 'Open', amount: rupees(100 + 200 - 20) });
  expect(await distributor.all(claimRoutes.lines, { claimId: claim!.id })).toMatchObject([
    { kind: 'credit', productName: 'Soap', amount: rupees(-20) },
    { kind: 'invoice', productName: 'Tea', freeQty: 2, amount: rupees(200), buyerName: 'Ganesh Kirana' },
    { kind: 'invoice', productName: 'Soap', discount: rupees(100), amount: rupees(100) },
  ]);
});

it('gives the company no claim on itself, and shows a claim only to its seller and the admin', async () => {
  const { world, admin, superStockist } = await withTenPercentOff();
  await admin.adjust({ soap: 10 });
  await world.dispatched({ soap: 10 }, superStockist, admin);
  await world.dispatched({ soap: 10 });
  const claims = await claimsOf(admin);
  expect(claims).toMatchObject([{ orgName: 'Mutha Distributors' }]);
  expect(await claimsOf(superStockist)).toEqual([]);
  await expect(superStockist.call(claimRoutes.lines, { claimId: claims[0]!.id })).rejects.toMatchObject({
    status: 403,
  });
});

it('is frozen by its approval after the month, and later credits go to the open month', async () => {
  const { world, admin, distributor } = await withTenPercentOff();
  const note = await world.delivered({ soap: 10 });
  const { id } = (await claimsOf(distributor))[0]!;
  await expect(admin.call(claimRoutes.approve, { id })).rejects.toMatchObject({ code: 'claimMonthNotEnded' });
  await world.travelTo(MAY);
  await creditBack(world, note, { soap: 1 });
  await admin.call(claimRoutes.approve, { id });
  await expect(admin.call(claimRoutes.approve, { id })).rejects.toMatchObject({ code: 'claimApproved' });
  await creditBack(world, note, { soap: 2 });
  const claims = await claimsOf(distributor);
  expect(claims).toMatchObject([
    { period: '2027-05', amount: rupees(-20), status: 'Open' },
    { period: '2027-04', amount: rupees(90), status: 'Approved' },
  ]);

  await world.travelTo(JUNE);
  expect(await admin.call(claimRoutes.approve, { id: claims[0]!.id })).toMatchObject({ amount: 0, status: 'Settled' });
  expect((await claimsOf(distributor))[0]).toMatchObject({ period: '2027-06', amount: rupees(-20) });
});

it('loses no credit that arrives with the approval', async () => {
  const { world, admin, distributor } = await withTenPercentOff();
  const note = await world.delivered({ soap: 10 });
  await world.travelTo(MAY);
  const { id } = (await claimsOf(distributor))[0]!;
  const [approved] = await Promise.all([
    admin.call(claimRoutes.approve, { id }),
    ...[1, 2, 3].map(() => creditBack(world, note, { soap: 1 })),
  ]);
  const claims = await claimsOf(distributor);
  expect(claims.at(-1)?.amount).toBe(approved.amount);
  expect(claims.reduce((sum, { amount }) => sum + amount, 0)).toBe(rupees(70));
});

it('settles once, along the chain on the invoice, and leaves the middle tier even', async () => {
  const { world, admin, superStockist, distributor } = await withTenPercentOff();
  await world.delivered({ soap: 10 });
  const parentOrgId = (await world.addPartner('superStockist')).orgId;
  await admin.call(orgRoutes.move, { id: distributor.orgId, parentOrgId, creditLimit: 0 });
  await world.travelTo(MAY);
  const { id } = await admin.call(claimRoutes.approve, { id: (await claimsOf(distributor))[0]!.id });
  expect((await admin.call(claimRoutes.settle, { id })).creditNotes).toMatchObject([
    { sellerOrgId: admin.orgId, buyerOrgId: superStockist.orgId, amount: rupees(100) },
    { sellerOrgId: superStockist.orgId, buyerOrgId: distributor.orgId, amount: rupees(100) },
  ]);
  await expect(admin.call(claimRoutes.settle, { id })).rejects.toMatchObject({ code: 'nothingToSettle' });
});
