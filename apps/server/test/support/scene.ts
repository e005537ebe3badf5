import { nameOf, type Route } from '@dms/domain/core';
import { endpoints } from '../../src/features';
import type { Actor } from './actor';
import { gstinIn, png, submitKyc, uploadAs } from './papers';
import { openWorld, rupees } from './world';

export const routes = new Map(endpoints.map(({ route }) => [nameOf(route), route as Route]));

export const address = { line: '12 Market Yard', city: 'Pune', pin: '411037' };
export const productSheet = Buffer.from('sku,name,unit,price,tax rate\nrice,Rice,KG,50,5\n');

const call = (actor: Actor, name: string, request = {}, bytes?: Uint8Array) =>
  actor.call(routes.get(name)!, request, { bytes }) as Promise<{ id: string } & Record<string, string>>;

/** Everyone, by how they stand to the trade between one distributor and one of its shops. */
async function castOf(world: Awaited<ReturnType<typeof openWorld>>) {
  const { admin, superStockist, distributor, retailer, rep } = world;
  const deactivated = await world.addUser(retailer.orgId, 'retailer');
  await call(admin, 'POST /users', {
    orgId: admin.orgId,
    role: 'admin',
    name: 'Deputy',
    login: 'deputy',
    password: 'issued-password',
  });
  await call(deactivated, 'POST /me/deletion-request');
  return {
    admin,
    parent: superStockist,
    seller: distributor,
    clerk: await world.addUser(distributor.orgId, 'distributor', { staff: true }),
    buyer: retailer,
    rep,
    sibling: await world.addPartner('retailer', { territory: 'Satara' }),
    rival: await world.addPartner('distributor'),
    stranger: await world.addPartner('superStockist'),
    otherRep: await world.addUser(admin.orgId, 'salesRep', { territory: 'Nashik' }),
    pending: await world.addPartner('retailer', { kycVerified: false }),
    deactivated,
  };
}

/** A company with one record of every kind, each waiting for its next move. `watch` runs before any trade. */
export async function openScene(watch: (cast: Awaited<ReturnType<typeof castOf>>) => Promise<void> = async () => {}) {
  const world = await openWorld({ at: '2027-02-10T10:00:00+05:30' });
  const cast = await castOf(world);
  const { admin, seller, buyer, rep, pending } = cast;
  for (const { orgId: id } of [seller, buyer])
    await call(admin, 'PATCH /orgs/:id', { id, address, gstin: gstinIn('27') });
  const { id: productId } = await world.addProduct('oil', { stock: 500, hsn: '151219', taxRateBps: 500 });
  const batch = { productId: (await world.addProduct('milk', { tracksBatches: true })).id, batchNo: 'B1' };
  const batches = ['B1', 'B2'].map((batchNo) => ({ ...batch, batchNo, qty: 10, expiry: '2028-01-01' }));
  await call(seller, 'POST /stock/adjustments', { orgId: seller.orgId, reason: 'opening', lines: batches });
  const scheme = await world.addScheme('tea', { type: 'percent', value: 1_000 });
  const ruleTerms = { name: 'Reward', orgTypes: ['retailer'], slabs: [{ from: 1, kind: 'percent', value: 100 }] };
  const rule = await call(admin, 'POST /incentive-rules', ruleTerms);
  await watch(cast);

  await world.delivered({ tea: 5 });
  await world.travelTo('2027-03-10T10:00:00+05:30');
  await world.delivered({ tea: 5, milk: 2 });
  await world.travelTo('2027-04-10T10:00:00+05:30');
  const [claim, approvedClaim] = (await call(seller, 'GET /claims')).items;
  await call(admin, 'POST /claims/:id/approve', { id: approvedClaim.id });
  const [incentive, approvedIncentive] = (await call(buyer, 'GET /incentives')).items;
  await call(admin, 'POST /incentives/:id/approve', { id: approvedIncentive.id });

  const photo = await uploadAs(buyer, png, 'short.png');
  async function receivedShort(photoId?: string) {
    const { id } = await world.dispatched({ oil: 5 });
    const lines = [{ productId, receivedQty: 4, shortageReason: 'Torn carton', photoId }];
    return call(buyer, 'POST /delivery-notes/:id/grn', { id, lines });
  }
  const received = await receivedShort(photo.id);
  const partlySent = await world.approvedOrder({ oil: 5 });
  const money = { amount: rupees(10), mode: 'cash', date: world.today() };
  const back = { reason: 'Dented', lines: [{ productId, qty: 1, condition: 'damaged' }] };
  const licence = await uploadAs(pending);
  await submitKyc(pending, { docs: [{ type: 'gstCertificate', uploadId: licence.id }] });
  await call(seller, 'POST /payments', { ...money, buyerOrgId: buyer.orgId, bills: [] });
  await call(rep, 'POST /visits', { shopOrgId: buyer.orgId, reason: 'closed' });

  const records = {
    placed: await buyer.place({ oil: 5 }),
    partlySent,
    inTransit: await seller.dispatch(partlySent, { oil: 2 }),
    received,
    invoice: { id: received.invoiceId },
    payment: await seller.pay(received, rupees(10)),
    paymentReport: await call(buyer, 'POST /payment-reports', money),
    creditNote: await call(seller, 'POST /invoices/:id/returns', { id: received.invoiceId, ...back }),
    returnRequest: await call(buyer, 'POST /invoices/:id/return-requests', { id: received.invoiceId, ...back }),
    dispute: await call(seller, 'POST /delivery-notes/:id/dispute', {
      id: (await receivedShort()).id,
      reason: 'Signed for',
    }),
    proposal: await call(seller, 'POST /proposals', { name: 'New Stores', stateCode: '27' }),
    photo,
    licence,
    claim,
    approvedClaim,
    incentive,
    approvedIncentive,
    notification: (await call(buyer, 'GET /notifications')).items[0],
    sheet: await call(admin, 'POST /imports', { kind: 'products' }, productSheet),
  };
  const recall = await call(admin, 'POST /recalls', { ...batch, reason: 'Sour' });
  const kyc = { orgId: pending.orgId, reason: 'Seen', version: (await call(pending, 'GET /me/kyc')).version };
  return { world, cast, records, ...records, productId, batch, scheme, rule, ruleTerms, recall, kyc, money, back };
}

export type Scene = Awaited<ReturnType<typeof openScene>>;
export type Part = keyof Scene['cast'];
