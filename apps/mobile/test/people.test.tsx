import { kycRoutes } from '@dms/domain/kyc';
import { afterEach, expect, it } from '@jest/globals';
import { gstinIn, MEGABYTE, pdfOf, submitKyc } from '../../server/test/support/papers';
import { fireEvent } from '@testing-library/react-native';
import { launch, openWorld, phone, press, screen, see, type, waitFor } from './support/app';

afterEach(() => {
  phone.notificationPermission = 'granted';
});

it('check 2: a 6 MB file is refused, and a 1 MB PDF is submitted though the camera is denied', async () => {
  const world = await openWorld();
  await launch(await world.addPartner('retailer', { kycVerified: false }));
  await see('Draft');
  await type('GSTIN or PAN', gstinIn('27'));
  await type('Address', '12 Market Yard');
  await type('City', 'Pune');
  await type('PIN code', '411037');

  phone.willPick('scan.pdf', 'application/pdf', pdfOf(6 * MEGABYTE));
  await press('Choose file');
  await see(/The limit is 5 MB/);
  phone.willPick('certificate.pdf', 'application/pdf', pdfOf(MEGABYTE));
  await press('Take photo');
  await see('certificate.pdf');
  await press('Submit');
  await see('Submitted');
});

it('check 3: a rejection needs a reason', async () => {
  const world = await openWorld();
  const shop = await world.addPartner('retailer', { kycVerified: false });
  await launch(world.admin, 'KycReview', { orgId: (await submitKyc(shop)).orgId });
  await press('Reject');
  await see('Reject this KYC?');
  await press('Reject');
  await see(/required/);
  await type('Reason', 'The scan is blank');
  await press('Reject');
  await see('Rejected');
  expect(await shop.call(kycRoutes.own, {})).toMatchObject({ status: 'Rejected', reason: 'The scan is blank' });
});

it("check 3: the rejection shows on the retailer's open screen", async () => {
  const world = await openWorld();
  const shop = await world.addPartner('retailer', { kycVerified: false });
  const { orgId, version } = await submitKyc(shop);
  await launch(shop);
  await see('Submitted');
  await world.admin.call(kycRoutes.reject, { orgId, version, reason: 'The scan is blank' });
  await see('Rejected');
  await see('The scan is blank');
});

it('shows each notification on the phone once, whether it came before the launch or after', async () => {
  const world = await openWorld();
  const shown = () => phone.notifications.map(({ body }) => body);
  const missed = await world.approvedOrder({ soap: 1 });
  await launch(world.retailer, 'Inbox');
  await waitFor(() => expect(shown()).toEqual([`Order ${missed.number} approved`]));

  const live = await world.approvedOrder({ soap: 2 });
  await see(`Order ${live.number} approved`);
  await waitFor(() => expect(shown()).toEqual([missed, live].map(({ number }) => `Order ${number} approved`)));
});

it('says in the inbox that notifications are denied', async () => {
  const world = await openWorld();
  phone.notificationPermission = 'denied';
  await launch(world.retailer, 'Inbox');
  await see('Notifications are turned off');
  phone.notificationPermission = 'granted';
});

it('check 9: falling to the reorder level raises one low-stock notification', async () => {
  const world = await openWorld();
  const { id: productId } = await world.addProduct('oil', { stock: 4 });
  await launch(world.distributor, 'StockItem', { productId });
  await press('Reorder level');
  fireEvent.changeText(await screen.findByDisplayValue('0'), '3');
  await press('Save');
  await waitFor(async () => expect(await world.distributor.stockOf('oil')).toMatchObject({ reorderLevel: 3 }));
  await world.dispatched({ oil: 1 });
  await see('Low');
  const alerts = () => phone.notifications.filter(({ body }) => body.includes('stock')).map(({ body }) => body);
  await waitFor(() => expect(alerts()).toEqual(['Low stock: Oil, 3 left']));
});
