import * as z from 'zod';
import { because, done, field, listQuery, pageOf, phrase, refusals, route, who, type Phrase } from '../core';

export const noOrderReasons = ['hasStock', 'closed', 'ownerAway', 'noMoney', 'boughtElsewhere', 'other'] as const;
export const visitOutcomes = ['ordered', ...noOrderReasons] as const;
export type VisitOutcome = (typeof visitOutcomes)[number];

export const visitOutcomeNames: Record<VisitOutcome, Phrase> = {
  ordered: phrase('Ordered', 'ऑर्डर मिला'),
  hasStock: phrase('Has enough stock', 'स्टॉक काफ़ी है'),
  closed: phrase('Shop closed', 'दुकान बंद'),
  ownerAway: phrase('Owner away', 'मालिक नहीं मिले'),
  noMoney: phrase('Short of money', 'पैसे की कमी'),
  boughtElsewhere: phrase('Bought elsewhere', 'कहीं और से ख़रीदा'),
  other: phrase('Other reason', 'दूसरा कारण'),
};

/** How long a visit may wait on a phone that has no signal. */
export const MAX_DAYS_LATE = 30;

export const noOrderVisit = z
  .object({
    shopOrgId: field.id,
    reason: z.enum(noOrderReasons),
    note: field.reason.nullish(),
    /** Today unless given. */
    date: field.date.optional(),
  })
  .refine(({ reason, note }) => reason !== 'other' || !!note, because('Write the reason', 'कारण लिखें', 'note'));
export type NoOrderVisit = z.infer<typeof noOrderVisit>;

const visit = z.object({
  id: z.string(),
  date: z.string(),
  shopOrgId: z.string(),
  shopName: z.string(),
  repName: z.string(),
  territory: z.string(),
  outcome: z.enum(visitOutcomes),
  note: z.string().nullable(),
  orderId: z.string().nullable(),
});

export const visitRoutes = {
  endWithoutOrder: route({
    method: 'POST',
    path: '/visits',
    summary: "Record a visit that brought no order. A rep's order records its own visit",
    deed: phrase('Recorded a visit', 'विज़िट दर्ज की'),
    roles: who.rep,
    input: noOrderVisit,
    output: done,
  }),
  list: route({
    method: 'GET',
    path: '/visits',
    summary: "Visits, newest first: a rep's territory, or all for the admin",
    roles: [...who.admin, ...who.rep],
    input: listQuery({
      territory: field.text(60).optional(),
      period: field.period.optional(),
      outcome: z.enum(visitOutcomes).optional(),
    }),
    output: pageOf(visit),
    topics: ['visits'],
  }),
};

export const visitRefusals = refusals(409, {
  visitOutOfTime: () =>
    phrase(
      `A visit must be dated within the last ${MAX_DAYS_LATE} days`,
      `विज़िट की तारीख़ पिछले ${MAX_DAYS_LATE} दिनों की होनी चाहिए`,
    ),
});
