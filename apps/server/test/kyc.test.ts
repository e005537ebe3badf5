import { orgRoutes } from '@dms/domain/accounts';
import { kycRoutes } from '@dms/domain/kyc';
import { notificationRoutes } from '@dms/domain/notifications';
import { uploadRoutes } from '@dms/domain/uploads';
import { describe, expect, it } from 'vitest';
import { gstinIn, submitKyc, uploadAs } from './support/papers';
import { listenAs, openWorld } from './support/world';

async function newShop() {
  const world = await openWorld();
  return { world, admin: world.admin, shop: await world.addPartner('retailer', { kycVerified: false }) };
}

describe('KYC', () => {
  it('opens the gate on approval, on the next request and on the open socket', async () => {
    const { admin, shop } = await newShop();
    const socket = await listenAs(shop);
    await expect(shop.place({ soap: 1 })).rejects.toMatchObject({ status: 403, code: 'kycNotApproved' });

    const { orgId, version, status } = await submitKyc(shop);
    expect(status).toBe('Submitted');
    expect(await admin.all(kycRoutes.list, {})).toMatchObject([{ orgId }]);
    expect(await admin.all(notificationRoutes.list, {})).toMatchObject([{ kind: 'kyc', refId: orgId }]);

    const approved = await admin.call(kycRoutes.approve, { orgId, version, reason: 'Checked on the portal' });
    expect(approved.docs).toMatchObject([{ state: 'Approved' }]);
    expect(await shop.account()).toMatchObject({ name: 'Laxmi General Stores', gstin: gstinIn('27') });
    await expect.poll(() => socket.messages).toContainEqual(expect.objectContaining({ title: 'KYC approved' }));
    await shop.place({ soap: 1 });
    await expect.poll(socket.topics).toEqual(expect.arrayContaining(['me', 'kyc', 'orders']));
    await expect(submitKyc(shop)).rejects.toMatchObject({ code: 'kycAlreadyApproved' });
  });

  it('needs a reason, and the version that the admin opened', async () => {
    const { admin, shop } = await newShop();
    const { orgId, version } = await submitKyc(shop);
    for (const decision of [kycRoutes.approve, kycRoutes.reject])
      await expect(admin.call(decision, { orgId, version, reason: ' ' })).rejects.toMatchObject({ status: 400 });
    await submitKyc(shop, { businessName: 'Someone Else' });
    for (const decision of [kycRoutes.approve, kycRoutes.reject, kycRoutes.verifyOnPaper])
      await expect(admin.call(decision, { orgId, version, reason: 'Seen' })).rejects.toMatchObject({
        code: 'kycChanged',
      });
  });

  it('is corrected after a rejection, with the rejected document replaced', async () => {
    const { admin, shop } = await newShop();
    const [good, blurred, sharp] = await Promise.all([1, 2, 3].map(() => uploadAs(shop)));
    const withDocs = (...files: (typeof good)[]) =>
      submitKyc(shop, { docs: files.map((file) => ({ type: 'other', uploadId: file!.id })) });
    const { orgId, version } = await withDocs(good, blurred);
    await admin.call(kycRoutes.reject, { orgId, version, reason: 'Blurred', rejectedDocIds: [blurred!.id] });
    expect(await shop.call(kycRoutes.own, {})).toMatchObject({
      status: 'Rejected',
      reason: 'Blurred',
      docs: [{ state: 'Pending' }, { state: 'Rejected' }],
    });
    await expect(withDocs(good, blurred)).rejects.toMatchObject({ code: 'documentRejected' });
    expect(await withDocs(good, sharp)).toMatchObject({ status: 'Submitted', reason: null });
  });

  it('takes a GSTIN of the right state or, from an unregistered retailer, a PAN, and a document', async () => {
    const { world, shop } = await newShop();
    const distributor = await world.addPartner('distributor', { kycVerified: false });
    const registered = await world.addPartner('retailer', { kycVerified: false, gstin: gstinIn('27') });
    const at = (field: string) => ({ status: 400, fields: [{ field }] });
    await expect(submitKyc(shop, { taxId: '27AAPFU0939F1ZA' })).rejects.toMatchObject(at('taxId'));
    await expect(submitKyc(shop, { taxId: gstinIn('29') })).rejects.toMatchObject(at('taxId'));
    await expect(submitKyc(shop, { docs: [] })).rejects.toMatchObject(at('docs'));
    for (const partner of [distributor, registered])
      await expect(submitKyc(partner, { taxId: 'AAPFU0939F' })).rejects.toMatchObject(at('taxId'));
    expect(await submitKyc(shop, { taxId: 'aapfu0939f' })).toMatchObject({ taxId: 'AAPFU0939F' });
  });

  it("is hidden from trading partners, reps and the shop's own staff", async () => {
    const { world, admin, shop } = await newShop();
    const clerk = await world.addUser(shop.orgId, 'retailer', { staff: true });
    const { orgId, docs } = await submitKyc(shop, { taxId: 'AAPFU0939F' });
    const id = docs[0]!.id;
    for (const other of [world.distributor, world.retailer, world.rep, clerk]) {
      await expect(other.download(uploadRoutes.download, { id })).rejects.toMatchObject({ status: 403 });
      await expect(other.call(kycRoutes.get, { orgId })).rejects.toMatchObject({ status: 403 });
    }
    expect(await clerk.call(kycRoutes.own, {})).toMatchObject({ status: 'Submitted', taxId: null, docs: [] });
    expect(await admin.download(uploadRoutes.download, { id })).toHaveLength(1024);
  });

  it('can be recorded as verified on paper, and withdrawn', async () => {
    const { admin, shop } = await newShop();
    const { orgId } = shop;
    const { version } = await admin.call(kycRoutes.verifyOnPaper, { orgId, version: 0, reason: 'File 14' });
    await shop.place({ soap: 1 });
    await admin.call(kycRoutes.reject, { orgId, version, reason: 'Registration cancelled' });
    await expect(shop.place({ soap: 1 })).rejects.toMatchObject({ code: 'kycNotApproved' });
    expect(await admin.all(orgRoutes.list, { kycStatus: 'Rejected' })).toMatchObject([{ id: orgId }]);
  });
});
