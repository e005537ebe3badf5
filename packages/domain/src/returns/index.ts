import * as z from 'zod';
import { productLabel } from '../catalog';
import { field, listQuery, noInput, pageOf, phrase, refusals, route, who, type Phrase } from '../core';
import { creditNote, partyNames } from '../receivables';
import { batchLabel, batchNumber } from '../stock';

/** Only the first goes back on sale. */
export const returnConditions = ['saleable', 'damaged', 'expired', 'recalled'] as const;
export type ReturnCondition = (typeof returnConditions)[number];

export const returnStatuses = ['Requested', 'Accepted', 'Rejected', 'Withdrawn'] as const;
export type ReturnStatus = (typeof returnStatuses)[number];

export const returnStatusNames: Record<ReturnStatus, Phrase> = {
  Requested: phrase('Requested', 'माँगी गई'),
  Accepted: phrase('Credited', 'क्रेडिट मिला'),
  Rejected: phrase('Rejected', 'अस्वीकृत'),
  Withdrawn: phrase('Withdrawn', 'वापस ली गई'),
};

const lineToReturn = z.object({
  productId: field.id,
  /** Left out, the pieces count against the invoice's batches in their order. */
  batchNo: batchNumber.optional(),
  qty: field.pieces.positive(),
  condition: z.enum(returnConditions),
  /** Only for goods billed before the move: what a piece was billed at, before tax. */
  price: field.paise.optional(),
});
export type LineToReturn = z.infer<typeof lineToReturn>;

const goods = { reason: field.reason, lines: field.lines(lineToReturn) };

export const earlierBill = z.object({ number: field.text(16), date: field.date });

const goodsReturn = z.object({
  id: z.string(),
  number: z.string(),
  status: z.enum(returnStatuses),
  sellerOrgId: z.string(),
  buyerOrgId: z.string(),
  ...partyNames,
  /** Null for goods billed before the move to this product. */
  invoiceId: z.string().nullable(),
  billNumber: z.string(),
  billDate: z.string(),
  reason: z.string(),
  /** What was credited or, until then, what would be. */
  amount: z.int(),
  /** Why the seller rejected it. */
  answer: z.string().nullable(),
  creditNoteId: z.string().nullable(),
  creditNoteNumber: z.string().nullable(),
  at: z.string(),
});
export type GoodsReturn = z.infer<typeof goodsReturn>;

const returnDetail = goodsReturn.extend({
  lines: z.array(
    productLabel.extend({
      batchNo: z.string(),
      qty: z.int(),
      condition: z.enum(returnConditions),
      price: z.int().nullable(),
    }),
  ),
});
export type ReturnDetail = z.infer<typeof returnDetail>;

const returnable = z.object({
  number: z.string(),
  sellerOrgId: z.string(),
  buyerOrgId: z.string(),
  ...partyNames,
  /** One for each batch: what was received, less what has been returned. */
  lines: z.array(productLabel.extend(batchLabel.shape).extend({ left: z.int(), recalled: z.boolean() })),
});
export type Returnable = z.infer<typeof returnable>;

export const returnRoutes = {
  list: route({
    method: 'GET',
    path: '/returns',
    summary: 'Returns and requests for them, newest first',
    roles: who.traders,
    input: listQuery({
      status: z.enum(returnStatuses).optional(),
      direction: z.enum(['incoming', 'outgoing']).optional(),
      invoiceId: field.id.optional(),
    }),
    output: pageOf(goodsReturn),
    topics: ['receivables'],
  }),
  get: route({
    method: 'GET',
    path: '/returns/:id',
    summary: 'A return with its lines',
    roles: who.traders,
    input: noInput,
    output: returnDetail,
    topics: ['receivables'],
  }),
  returnable: route({
    method: 'GET',
    path: '/invoices/:id/returnable',
    summary: 'What can still be returned against an invoice',
    roles: who.traders,
    input: noInput,
    output: returnable,
    topics: ['receivables', 'deliveries'],
  }),
  record: route({
    method: 'POST',
    path: '/invoices/:id/returns',
    summary: 'Take goods back against an invoice, which issues a credit note',
    deed: phrase('Entered a return', 'वापसी दर्ज की'),
    roles: who.sellers,
    ownerOnly: true,
    input: z.object(goods),
    output: creditNote.extend({ returnId: z.string() }),
  }),
  recordEarlier: route({
    method: 'POST',
    path: '/returns',
    summary: 'Take back goods that were billed before the move to this product, at the prices given',
    deed: phrase('Entered a return', 'वापसी दर्ज की'),
    roles: who.sellers,
    ownerOnly: true,
    input: z.object({ buyerOrgId: field.id, earlierBill, ...goods }),
    output: goodsReturn,
  }),
  request: route({
    method: 'POST',
    path: '/invoices/:id/return-requests',
    summary: 'Ask the seller to take goods back against an invoice',
    deed: phrase('Asked to return goods', 'माल लौटाने का अनुरोध किया'),
    roles: who.partners,
    input: z.object(goods),
    output: goodsReturn,
  }),
  requestEarlier: route({
    method: 'POST',
    path: '/return-requests',
    summary: 'Ask your seller to take back goods that it billed before the move to this product',
    deed: phrase('Asked to return goods', 'माल लौटाने का अनुरोध किया'),
    roles: who.partners,
    input: z.object({ earlierBill, ...goods }),
    output: goodsReturn,
  }),
  accept: route({
    method: 'POST',
    path: '/returns/:id/accept',
    summary: 'Accept a requested return, as asked or with the lines that really came. It issues the credit note',
    deed: phrase('Accepted a return', 'वापसी स्वीकार की'),
    roles: who.sellers,
    ownerOnly: true,
    input: z.object({ lines: goods.lines.optional() }),
    output: goodsReturn,
  }),
  reject: route({
    method: 'POST',
    path: '/returns/:id/reject',
    summary: 'Reject a requested return',
    deed: phrase('Rejected a return', 'वापसी अस्वीकार की'),
    roles: who.sellers,
    ownerOnly: true,
    input: z.object({ reason: field.reason }),
    output: goodsReturn,
  }),
  withdraw: route({
    method: 'POST',
    path: '/returns/:id/withdraw',
    summary: 'Withdraw your request to return goods',
    deed: phrase('Withdrew a return', 'वापसी का अनुरोध वापस लिया'),
    roles: who.partners,
    input: noInput,
    output: goodsReturn,
  }),
};

export const returnRefusals = {
  ...refusals(400, {
    priceNeeded: () => phrase('Enter the price that it was billed at', 'जिस दाम पर बिल बना था, वह लिखें'),
    onePriceAProduct: (name: string) => phrase(`Give ${name} one price`, `${name} का एक ही दाम लिखें`),
  }),
  ...refusals(409, {
    notReceivedYet: () => phrase('Goods can be returned only after their GRN', 'माल GRN के बाद ही लौटाया जा सकता है'),
    buyerLacksStock: (name: string, onHand: number) =>
      phrase(`The buyer holds only ${onHand} of ${name}`, `ख़रीदार के पास ${name} के केवल ${onHand} नग हैं`),
    unknownBatch: (name: string, batchNo: string) =>
      phrase(`${name} has no batch ${batchNo}`, `${name} का कोई बैच ${batchNo} नहीं है`),
    returnAlreadyAnswered: () => phrase('This return is no longer waiting', 'यह वापसी अब प्रतीक्षा में नहीं है'),
  }),
};
