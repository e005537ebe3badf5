import * as z from 'zod';
import { field, formatAmount, phrase, refusals, route, who } from '../core';
import { order, pricedLine, totals } from './orders';

const basket = z.object({
  /** For a rep or a seller who orders on a buyer's behalf. */
  buyerOrgId: field.id.optional(),
  lines: field.productLines,
  /** The total that the buyer saw. The order is refused if it now comes to another. */
  expectedTotal: field.paise.optional(),
});

export const quote = totals.extend({
  lines: z.array(pricedLine.extend({ name: z.string(), available: z.int(), schemeName: z.string().nullable() })),
  credit: z.object({ creditLimit: z.int(), exposure: z.int(), exceededBy: z.int(), heldForOverdue: z.boolean() }),
});
export type Quote = z.infer<typeof quote>;

export const orderingRoutes = {
  quote: route({
    method: 'POST',
    path: '/orders/quote',
    summary: 'Price a cart and check its credit, changing nothing',
    roles: who.everyone,
    input: basket,
    output: quote,
    topics: ['products', 'schemes', 'availability', 'receivables', 'orders'],
  }),
  place: route({
    method: 'POST',
    path: '/orders',
    summary: 'Place an order',
    deed: phrase('Placed an order', 'ऑर्डर दिया'),
    roles: who.everyone,
    input: basket.extend({
      /** Lets the seller, and only the seller, enter an order that its credit rules would refuse. */
      overrideReason: field.reason.optional(),
      /** How a seller took the order. By phone unless given. */
      takenAt: z.enum(['phone', 'counter']).optional(),
      /** The day on which a rep wrote it, if it was sent later. */
      writtenOn: field.date.optional(),
    }),
    output: order,
  }),
};

export const orderingRefusals = refusals(409, {
  notOnSale: (name: string) => phrase(`${name} is no longer on sale`, `${name} अब बिक्री में नहीं है`),
  outOfStock: (name: string) => phrase(`${name} is out of stock`, `${name} स्टॉक में नहीं है`),
  totalChanged: (total: number) =>
    phrase(`The total is now ${formatAmount(total)}. Review the order`, `कुल अब ${formatAmount(total)} है। ऑर्डर जाँचें`),
  creditExceeded: (excess: number) =>
    phrase(`Exceeds credit limit by ${formatAmount(excess)}`, `क्रेडिट सीमा से ${formatAmount(excess)} ज़्यादा`),
  heldForOverdue: () => phrase('Orders are on hold until the overdue bills are paid', 'बकाया बिल चुकाने तक ऑर्डर रुके हैं'),
  buyerNotApproved: (name: string) =>
    phrase(`The KYC of ${name} is not approved yet`, `${name} का KYC अभी स्वीकृत नहीं है`),
  companyNotSetUp: () => phrase('The company has not finished its set-up', 'कंपनी का सेट-अप अभी पूरा नहीं हुआ है'),
});
