import { userRoutes } from '@dms/domain/accounts';
import { priceRoutes } from '@dms/domain/catalog';
import { addDays, API_PREFIX, listExportRoute, startOfDate } from '@dms/domain/core';
import { deliveryRoutes } from '@dms/domain/deliveries';
import { invoiceRoutes, paymentRoutes } from '@dms/domain/receivables';
import { returnRoutes } from '@dms/domain/returns';
import { schemeRoutes } from '@dms/domain/schemes';
import { stockRoutes } from '@dms/domain/stock';
import { describe, expect, it } from 'vitest';
import { endpoints } from '../src/features';
import { readSettings } from '../src/platform/settings';
import { openWorld, rupees } from './support/world';

describe('trade rules', () => {
  it('ends a scheme at midnight in India, and keeps other terms when one is changed', async () => {
    const world = await openWorld({ at: '2027-03-31T23:50:00+05:30' });
    const { id } = await world.addScheme('soap', {
      type: 'percent',
      value: 500,
      endAt: startOfDate(addDays('2027-03-31', 1)),
    });
    await world.admin.call(schemeRoutes.update, { id, value: 1_000 });
    expect(await world.retailer.quote({ soap: 1 })).toMatchObject({ total: rupees(90) });
    expect(await world.retailer.all(schemeRoutes.list, {})).toMatchObject([{ id, value: 1_000 }]);
    await world.travelTo('2027-04-01T00:10:00+05:30');
    await expect(world.retailer.place({ soap: 1 }, { expectedTotal: rupees(90) })).rejects.toMatchObject({
      code: 'totalChanged',
    });
    expect(await world.retailer.all(schemeRoutes.list, {})).toEqual([]);
  });

  it('charges a tier its own price, on a primary order from the company', async () => {
    const world = await openWorld();
    await world.admin.adjust({ soap: 10 }, 'production');
    await world.admin.call(priceRoutes.setTiers, { id: world.productIds.soap!, superStockist: rupees(80) });
    const note = await world.delivered({ soap: 10 }, world.superStockist, world.admin);
    expect(await world.superStockist.order({ id: note.orderId })).toMatchObject({
      kind: 'primary',
      status: 'Delivered',
      total: rupees(800),
    });
    expect(await world.retailer.quote({ soap: 1 })).toMatchObject({ total: rupees(100) });
  });

  it('makes a bill due on 10 May overdue from midnight', async () => {
    const world = await openWorld({ at: '2027-04-10T10:00:00+05:30' });
    const note = await world.dispatched({ soap: 1 });
    await world.travelTo('2027-05-10T23:59:59+05:30');
    expect(await world.retailer.invoice(note)).toMatchObject({ dueDate: '2027-05-10', status: 'Unpaid' });
    await world.travelTo('2027-05-11T00:00:00+05:30');
    expect(await world.retailer.all(invoiceRoutes.list, { status: 'Overdue' })).toMatchObject([{ status: 'Overdue' }]);
  });

  it('credits a piece at most once, and gives surplus credit back to a bill whose cheque bounces', async () => {
    const world = await openWorld();
    const { distributor, retailer } = world;
    const note = await world.dispatched({ soap: 10 });
    const takeBack = (qty: number) =>
      distributor.call(returnRoutes.record, {
        id: note.invoiceId,
        reason: 'Wet',
        lines: [{ productId: world.productIds.soap!, qty, condition: 'damaged' }],
      });
    await expect(takeBack(1)).rejects.toMatchObject({ code: 'notReceivedYet' });
    await retailer.receive(note, { soap: 8 }, 'Torn carton');
    const payment = await distributor.pay(note, rupees(800));
    await expect(takeBack(9)).rejects.toThrow('At most 8');
    expect(await takeBack(3)).toMatchObject({ number: 'CN/2728/0002', amount: rupees(300) });
    expect(await retailer.account()).toMatchObject({ outstanding: 0, exposure: rupees(-300) });
    expect(await distributor.stockOf('soap')).toMatchObject({ onHand: 990, unsaleable: 3 });

    const bounce = () => distributor.call(paymentRoutes.reverse, { id: payment.id, reason: 'Bounced' });
    await bounce();
    await expect(bounce()).rejects.toMatchObject({ code: 'alreadyReversed' });
    expect(await retailer.invoice(note)).toMatchObject({ paid: 0, credited: rupees(500), balance: rupees(500) });
    expect(await retailer.account()).toMatchObject({ outstanding: rupees(500), exposure: rupees(500) });
  });

  it('trims the newest reservation after a loss, and ships it once stock is back', async () => {
    const world = await openWorld();
    const { distributor } = world;
    const older = await world.approvedOrder({ soap: 600 });
    const newer = await world.approvedOrder({ soap: 400 });
    await distributor.adjust({ soap: -100 }, 'damage');
    expect([(await distributor.order(older)).shortOfStock, (await distributor.order(newer)).shortOfStock]).toEqual([
      false,
      true,
    ]);
    await expect(distributor.dispatch(newer, { soap: 400 })).rejects.toThrow('Stock changed, review quantities');
    await distributor.adjust({ soap: 100 }, 'count');
    await distributor.dispatch(newer, { soap: 400 });
    const ledger = await distributor.all(stockRoutes.ledger, { productId: world.productIds.soap! });
    expect(ledger.map(({ qty }) => qty)).toEqual([-400, 100, -100, 1_000]);
  });

  it('lets a buyer cancel only a placed order, and shows a trade to nobody else', async () => {
    const world = await openWorld();
    const order = await world.approvedOrder({ soap: 2 });
    await expect(world.retailer.cancel(order)).rejects.toMatchObject({ status: 409 });
    await expect(world.admin.cancel(order)).rejects.toMatchObject({ status: 403 });
    const note = await world.distributor.dispatch(order, { soap: 1 });
    expect(await world.rep.call(deliveryRoutes.get, note)).toMatchObject({ lines: [{ sentQty: 1 }] });
    for (const other of [await world.addPartner('retailer'), world.superStockist]) {
      await expect(other.order(order)).rejects.toThrow('Not allowed');
      await expect(other.invoice(note)).rejects.toThrow('Not allowed');
      expect(await other.all(deliveryRoutes.list, {})).toEqual([]);
    }
  });
});

describe('the API', () => {
  it('answers nonsense on every route without a fault', async () => {
    const world = await openWorld();
    const faults = [];
    for (const { route } of endpoints.filter(({ route: { method } }) => method !== 'DELETE')) {
      for (const junk of ['x', '\u0000', -1, 1e30, [], {}, null]) {
        const input = Object.fromEntries(Object.keys(route.input.shape).map((name) => [name, junk]));
        const isRead = route.method === 'GET';
        const url = `${world.url}${API_PREFIX}${route.path.replace(/:\w+/g, 'x')}?${isRead ? new URLSearchParams(input as never) : ''}`;
        const headers = { authorization: `Bearer ${world.admin.token}`, 'content-type': 'application/json' };
        const response = await fetch(url, {
          method: route.method,
          headers,
          body: isRead ? undefined : JSON.stringify(input),
        });
        await response.arrayBuffer();
        if (response.status >= 500) faults.push([route.method, route.path, junk]);
      }
    }
    expect(faults).toEqual([]);
  });

  it('exports a list with a formula kept as text, to those who may read the list', async () => {
    const world = await openWorld();
    await world.admin.call(userRoutes.create, {
      orgId: world.admin.orgId,
      role: 'salesRep',
      name: '=1+1',
      login: 'sum',
      password: 'issued-password',
    });
    expect(String(await world.admin.download(listExportRoute, { name: 'users', format: 'csv' }))).toContain(`"'=1+1"`);
    expect(String((await world.admin.download(listExportRoute, { name: 'users' })).subarray(0, 2))).toBe('PK');
    await expect(world.rep.download(listExportRoute, { name: 'users' })).rejects.toThrow('Not allowed');
  });

  it('listens beyond loopback only with TLS or a trusted proxy', () => {
    expect(() => readSettings({ HOST: '0.0.0.0' })).toThrow('DMS_TRUST_PROXY');
    expect(readSettings({ HOST: '0.0.0.0', DMS_TRUST_PROXY: '127.0.0.1, ::1' }).trustedProxies).toEqual([
      '127.0.0.1',
      '::1',
    ]);
  });
});
