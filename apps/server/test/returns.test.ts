import { productRoutes } from '@dms/domain/catalog';
import { deliveryRoutes } from '@dms/domain/deliveries';
import { disputeRoutes } from '@dms/domain/disputes';
import { documentRoutes } from '@dms/domain/documents';
import { orderRoutes } from '@dms/domain/orders';
import { invoiceRoutes } from '@dms/domain/receivables';
import { returnRoutes, type LineToReturn } from '@dms/domain/returns';
import { schemeRoutes } from '@dms/domain/schemes';
import { stockRoutes } from '@dms/domain/stock';
import { describe, expect, it } from 'vitest';
import { accountBetween, noticesTitled } from './support/accounts';
import type { Actor, Goods } from './support/actor';
import { textOf } from './support/books';
import { claimsOf } from './support/claims';
import { openWorld, rupees, type World } from './support/world';

const linesOf = (world: World, goods: Goods, more: Partial<LineToReturn> = {}): LineToReturn[] =>
  world.lines(goods).map((line) => ({ ...line, condition: 'saleable', ...more }));

describe('a return that the buyer asks for', () => {
  async function withRequest() {
    const world = await openWorld();
    const note = await world.delivered({ soap: 10 });
    const ask = (goods: Goods) =>
      world.retailer.call(returnRoutes.request, {
        id: note.invoiceId,
        reason: 'Not selling',
        lines: linesOf(world, goods),
      });
    return { world, ...world, note, ask, request: await ask({ soap: 4 }) };
  }

  it('moves nothing until the seller accepts what really came back', async () => {
    const { world, distributor, retailer, note, request } = await withRequest();
    expect(request).toMatchObject({ status: 'Requested', amount: rupees(400) });
    expect(await retailer.invoice(note)).toMatchObject({ credited: 0 });
    const lines = [...linesOf(world, { soap: 2 }), ...linesOf(world, { soap: 1 }, { condition: 'damaged' })];
    expect(await distributor.call(returnRoutes.accept, { id: request.id, lines })).toMatchObject({
      status: 'Accepted',
      amount: rupees(300),
    });
    expect(await distributor.stockOf('soap')).toMatchObject({ onHand: 992, unsaleable: 1 });
    expect(await retailer.stockOf('soap')).toMatchObject({ onHand: 7 });
    await expect(distributor.call(returnRoutes.accept, { id: request.id })).rejects.toMatchObject({
      code: 'returnAlreadyAnswered',
    });
  });

  it('credits no piece twice, and can be rejected or withdrawn', async () => {
    const { distributor, retailer, ask, request } = await withRequest();
    await expect(ask({ soap: 11 })).rejects.toMatchObject({ code: 'alreadyCredited' });
    const [second, third] = [await ask({ soap: 7 }), await ask({ soap: 1 })];
    await distributor.call(returnRoutes.accept, { id: request.id });
    await expect(distributor.call(returnRoutes.accept, { id: second.id })).rejects.toMatchObject({
      message: 'At most 6 of Soap can still be credited',
    });
    await distributor.call(returnRoutes.reject, { id: second.id, reason: 'Too many' });
    await expect(distributor.call(returnRoutes.withdraw, { id: third.id })).rejects.toMatchObject({ status: 403 });
    await retailer.call(returnRoutes.withdraw, { id: third.id });
    expect((await retailer.all(returnRoutes.list, {})).map(({ status }) => status)).toEqual([
      'Withdrawn',
      'Rejected',
      'Accepted',
    ]);
  });
});

it("credits goods billed before the move at the price given, against that bill's opening balance", async () => {
  const world = await openWorld();
  const { distributor, retailer } = world;
  await world.addProduct('ghee', { taxRateBps: 1_200 });
  const account = accountBetween(world);
  await account.opening('S-881', '2027-03-02', rupees(100));
  const asked = { earlierBill: { number: 'S-881', date: '2027-03-02' }, reason: 'Old stock' };
  await expect(
    retailer.call(returnRoutes.requestEarlier, { ...asked, lines: linesOf(world, { ghee: 2 }) }),
  ).rejects.toMatchObject({ code: 'priceNeeded' });
  const { id } = await retailer.call(returnRoutes.requestEarlier, {
    ...asked,
    lines: linesOf(world, { ghee: 2 }, { price: rupees(90) }),
  });
  const { amount, creditNoteId } = await distributor.call(returnRoutes.accept, { id });
  expect(amount).toBe(rupees(201.6));
  expect(await account.read()).toMatchObject({ outstanding: 0, onAccount: rupees(101.6) });
  expect(await distributor.stockOf('ghee')).toMatchObject({ onHand: 2 });
  expect(await textOf(retailer.download(documentRoutes.creditNote, { id: creditNoteId! }))).toContain(
    'S-881 of 2 Mar 2027',
  );

  const { number, date } = await distributor.invoice(await world.delivered({ soap: 1 }));
  const again = {
    buyerOrgId: retailer.orgId,
    earlierBill: { number, date },
    reason: 'Again',
    lines: linesOf(world, { soap: 1 }, { price: 1 }),
  };
  await expect(distributor.call(returnRoutes.recordEarlier, again)).rejects.toMatchObject({ code: 'billedHere' });
});

describe('at the door', () => {
  it('refused pieces go back to the seller, and short ones to nobody', async () => {
    const world = await openWorld();
    const { distributor, retailer } = world;
    const note = await world.dispatched({ soap: 10 });
    const post = (refusedQty: number) =>
      retailer.call(deliveryRoutes.receive, {
        id: note.id,
        lines: [{ productId: world.productIds.soap!, receivedQty: 5, refusedQty, shortageReason: 'Wet' }],
      });
    await expect(post(6)).rejects.toMatchObject({ code: 'moreThanSent' });
    await post(3);
    expect((await retailer.invoice(note)).creditNotes.map(({ amount }) => amount / 100)).toEqual([200, 300]);
    expect([await distributor.stockOf('soap'), await retailer.stockOf('soap')]).toMatchObject([
      { onHand: 993 },
      { onHand: 5 },
    ]);
    expect((await retailer.call(returnRoutes.returnable, { id: note.invoiceId })).lines).toMatchObject([{ left: 5 }]);
  });

  it('an order is delivered if any of its notes arrived, and cancelled if the rest is closed after none did', async () => {
    const world = await openWorld();
    const { distributor, retailer } = world;
    const sendAndTakeBack = async (order: { id: string }) => {
      const { id } = await distributor.dispatch(order, { soap: 5 });
      await distributor.call(deliveryRoutes.takeBack, { id, reason: 'Shop closed' });
    };
    const [half, none] = [await world.approvedOrder({ soap: 10 }), await world.approvedOrder({ soap: 10 })];
    await retailer.receive(await distributor.dispatch(half, { soap: 5 }), { soap: 5 });
    await sendAndTakeBack(half);
    expect(await retailer.call(orderRoutes.get, { id: half.id })).toMatchObject({ status: 'Delivered' });
    await sendAndTakeBack(none);
    expect(await distributor.call(orderRoutes.close, { id: none.id, reason: 'Shut' })).toMatchObject({
      status: 'Cancelled',
    });
  });

  it('a delivery is taken back whole, which cancels its order, its claim and its hold on a budget', async () => {
    const world = await openWorld();
    const { distributor, retailer } = world;
    const scheme = await world.addScheme('soap', { type: 'buyXgetY', minQty: 10, freeQty: 1, budget: rupees(500) });
    const note = await world.dispatched({ soap: 10 });
    expect(await distributor.call(deliveryRoutes.takeBack, { id: note.id, reason: 'Shop closed' })).toMatchObject({
      status: 'TakenBack',
    });
    expect(await retailer.account()).toMatchObject({ exposure: 0 });
    expect(await distributor.stockOf('soap')).toMatchObject({ onHand: 1_000, reserved: 0 });
    expect(await claimsOf(distributor)).toMatchObject([{ amount: 0 }]);
    expect(await retailer.call(orderRoutes.get, { id: note.orderId })).toMatchObject({ status: 'Cancelled' });
    expect(await world.admin.call(schemeRoutes.get, { id: scheme.id })).toMatchObject({ budgetUsed: 0 });
    await expect(retailer.receive(note, { soap: 11 })).rejects.toMatchObject({ code: 'alreadyTakenBack' });
  });

  it('the seller posts the GRN for a shop that never opens the app, marked as such', async () => {
    const world = await openWorld();
    const note = await world.dispatched({ soap: 4 });
    await expect(world.admin.receive(note, { soap: 4 })).rejects.toMatchObject({ status: 403 });
    await world.distributor.receive(note, { soap: 4 });
    expect(await world.retailer.call(deliveryRoutes.get, note)).toMatchObject({
      receivedOnBehalf: true,
      receivedByName: 'distributor',
    });
    expect(await noticesTitled(world.retailer, 'Goods received')).toHaveLength(1);
    expect(await world.retailer.stockOf('soap')).toMatchObject({ onHand: 4 });
  });
});

describe('a contested shortage', () => {
  async function withShortage() {
    const world = await openWorld();
    await world.addProduct('ghee', { taxRateBps: 1_800, stock: 100 });
    await world.addScheme('ghee', { type: 'percent', value: 1_000 });
    const note = await world.dispatched({ ghee: 10 });
    const contest = (lines?: Goods) =>
      world.distributor.call(disputeRoutes.contest, {
        id: note.id,
        reason: 'Signed for all',
        lines: lines && world.lines(lines),
      });
    await expect(contest()).rejects.toMatchObject({ code: 'nothingShort' });
    await world.retailer.receive(note, { ghee: 8 }, 'Carton open');
    return { world, ...world, note, contest };
  }

  it('is billed again by a debit note when overturned, and the stock put right', async () => {
    const { world, admin, distributor, retailer, contest } = await withShortage();
    const { id, amount } = await contest();
    expect(amount).toBe(rupees(212.4));
    await expect(contest()).rejects.toMatchObject({ code: 'alreadyContested' });
    await expect(distributor.call(disputeRoutes.overturn, { id, reason: 'Mine' })).rejects.toMatchObject({
      status: 403,
    });
    const { debitNoteId } = await admin.call(disputeRoutes.overturn, { id, reason: 'The signed note says 10' });
    await expect(admin.call(disputeRoutes.uphold, { id, reason: 'Or not' })).rejects.toMatchObject({
      code: 'alreadyDecided',
    });

    expect(await retailer.invoice({ invoiceId: debitNoteId! })).toMatchObject({ number: 'DBN/2728/0001', amount });
    expect(await retailer.account()).toMatchObject({ outstanding: rupees(1_062) });
    expect(await retailer.stockOf('ghee')).toMatchObject({ onHand: 10 });
    expect(await claimsOf(distributor)).toMatchObject([{ amount: rupees(100) }]);
    const returned = await distributor.call(returnRoutes.record, {
      id: debitNoteId!,
      reason: 'Found',
      lines: linesOf(world, { ghee: 2 }),
    });
    expect(returned.amount).toBe(amount);
  });

  it('can be for some of the pieces, and changes nothing when upheld', async () => {
    const { admin, retailer, superStockist, contest } = await withShortage();
    await expect(contest({ ghee: 3 })).rejects.toMatchObject({ code: 'moreThanShort' });
    const { id } = await contest({ ghee: 1 });
    expect(await admin.call(disputeRoutes.get, { id })).toMatchObject({
      amount: rupees(106.2),
      lines: [{ shortageReason: 'Carton open', contestedQty: 1 }],
    });
    expect(await superStockist.all(disputeRoutes.list, {})).toEqual([]);
    await admin.call(disputeRoutes.uphold, { id, reason: 'The photo shows it' });
    expect(await retailer.account()).toMatchObject({ outstanding: rupees(849.6) });
  });
});

describe('batches', () => {
  async function withBatches() {
    const world = await openWorld();
    const { id: productId } = await world.addProduct('jam', { tracksBatches: true, mrp: rupees(120) });
    const make = (owner: Actor, batchNo: string, expiry: string, mrp?: number) =>
      owner.call(stockRoutes.adjust, {
        orgId: owner.orgId,
        reason: 'opening',
        lines: [{ productId, qty: 6, batchNo, expiry, mrp }],
      });
    await make(world.distributor, 'LATE', '2028-01-01');
    await make(world.distributor, 'SOON', '2027-06-01');
    const heldBy = async (owner: Actor) =>
      Object.fromEntries(
        (await owner.all(stockRoutes.batches, { productId })).map(({ batchNo, onHand, unsaleable }) => [
          batchNo,
          [onHand, unsaleable],
        ]),
      );
    return { world, ...world, productId, make, heldBy };
  }

  it('travel on the note, invoice, GRN and return, as the seller chose them', async () => {
    const { world, distributor, retailer, productId, heldBy } = await withBatches();
    const { id } = await world.approvedOrder({ jam: 8 });
    expect((await distributor.call(deliveryRoutes.plan, { id })).lines).toMatchObject([
      { left: 8, batches: [{ batchNo: 'SOON' }, { batchNo: 'LATE' }] },
    ]);
    const batches = [
      { batchNo: 'soon', pieces: 3 },
      { batchNo: 'LATE', pieces: 5 },
    ];
    const note = await distributor.call(deliveryRoutes.dispatch, { id, lines: [{ productId, qty: 8, batches }] });
    expect((await retailer.invoice(note)).lines[0]?.batches).toMatchObject([
      { batchNo: 'SOON', pieces: 3 },
      { batchNo: 'LATE', pieces: 5 },
    ]);

    const counted = [
      { productId, batchNo: 'SOON', receivedQty: 2, shortageReason: 'Broken' },
      { productId, batchNo: 'LATE', receivedQty: 5 },
    ];
    await expect(retailer.call(deliveryRoutes.receive, { id: note.id, lines: counted.slice(1) })).rejects.toMatchObject(
      { code: 'everyLineOnce' },
    );
    await retailer.call(deliveryRoutes.receive, { id: note.id, lines: counted });
    const takeBack = (qty: number) =>
      distributor.call(returnRoutes.record, {
        id: note.invoiceId,
        reason: 'Leaking',
        lines: [{ productId, batchNo: 'SOON', qty, condition: 'damaged' }],
      });
    await expect(takeBack(3)).rejects.toMatchObject({ code: 'alreadyCredited' });
    const creditNote = await takeBack(2);
    expect(await textOf(retailer.download(documentRoutes.creditNote, { id: creditNote.id }))).toContain('Batch SOON');
    expect(await heldBy(distributor)).toEqual({ SOON: [3, 2], LATE: [1, 0] });
    expect(await heldBy(retailer)).toEqual({ LATE: [5, 0] });
  });

  it("are never billed above their own MRP or the product's", async () => {
    const { world, admin, distributor, productId, make } = await withBatches();
    await make(distributor, 'CHEAP', '2027-05-01', rupees(99));
    const order = await world.approvedOrder({ jam: 2 });
    const cheap = [{ productId, qty: 1, batches: [{ batchNo: 'CHEAP', pieces: 1 }] }];
    await expect(distributor.call(deliveryRoutes.dispatch, { id: order.id, lines: cheap })).rejects.toMatchObject({
      code: 'aboveBatchMrp',
    });
    expect((await distributor.invoice(await distributor.dispatch(order, { jam: 1 }))).lines[0]?.batches).toMatchObject([
      { batchNo: 'SOON' },
    ]);
    await admin.call(productRoutes.update, { id: productId, basePrice: rupees(80), mrp: rupees(90) });
    await expect(distributor.dispatch(order, { jam: 1 })).rejects.toMatchObject({ code: 'billedAboveMrp' });
  });

  it('that are set apart go back up the chain, on the bill that brought them', async () => {
    const { world, distributor, superStockist, productId, make, heldBy } = await withBatches();
    await make(superStockist, 'BAD', '2027-04-20');
    const note = await world.delivered({ jam: 6 }, distributor, superStockist);
    await world.travelTo('2027-04-21T10:00:00+05:30');
    expect(await distributor.all(invoiceRoutes.list, { productId, batchNo: 'BAD' })).toMatchObject([
      { id: note.invoiceId },
    ]);
    const { id } = await distributor.call(returnRoutes.request, {
      id: note.invoiceId,
      reason: 'Expired',
      lines: linesOf(world, { jam: 6 }),
    });
    await superStockist.call(returnRoutes.accept, { id });
    expect(await heldBy(superStockist)).toEqual({ BAD: [0, 6] });
    expect(await heldBy(distributor)).not.toHaveProperty('BAD');
  });
});
