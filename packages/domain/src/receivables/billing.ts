import * as z from 'zod';
import { because, field, noInput, phrase, refusals, route, who } from '../core';
import { seriesPrefixes } from './numbering';

const upperCased = z.string().trim().toUpperCase();
const takenPrefixes: string[] = [...Object.values(seriesPrefixes), 'DN'];

const invoicePrefix = upperCased
  .refine(
    (prefix) => /^[A-Z][A-Z0-9]{0,3}$/.test(prefix),
    because('Up to 4 letters or digits, starting with a letter', 'अधिकतम 4 अक्षर या अंक, पहला अक्षर हो'),
  )
  .refine(
    (prefix) => !takenPrefixes.includes(prefix),
    because('Other documents use this prefix', 'यह उपसर्ग दूसरे दस्तावेज़ों का है'),
  );

const shaped = (text: z.ZodString, shape: RegExp, en: string, hi: string) =>
  text.refine((value) => shape.test(value), because(en, hi));
const trimmed = z.string().trim();

const bank = z.object({
  name: field.name,
  accountNumber: shaped(
    trimmed,
    /^\d{6,18}$/,
    'An account number has 6 to 18 digits',
    'खाता संख्या 6 से 18 अंकों की होती है',
  ),
  ifsc: shaped(upperCased, /^[A-Z]{4}0[A-Z0-9]{6}$/, 'An IFSC looks like SBIN0001234', 'IFSC ऐसा होता है: SBIN0001234'),
});

const billingSettings = z.object({
  gstin: z.string().nullable(),
  address: z.object({ line: z.string(), city: z.string(), pin: z.string() }).nullable(),
  invoicePrefix: z.string(),
  fssai: z.string().nullable(),
  bank: z.object({ name: z.string(), accountNumber: z.string(), ifsc: z.string() }).nullable(),
  upiId: z.string().nullable(),
  holdOverdueDays: z.int().nullable(),
  /** Whether it has issued an invoice here. */
  hasBilled: z.boolean(),
});
export type BillingSettings = z.infer<typeof billingSettings>;

export const billingRoutes = {
  get: route({
    method: 'GET',
    path: '/billing-settings',
    summary: "What the caller's bills carry, and when it holds a buyer's orders",
    roles: who.sellers,
    input: noInput,
    output: billingSettings,
    topics: ['partners', 'deliveries'],
  }),
  update: route({
    method: 'PATCH',
    path: '/billing-settings',
    summary: 'Change billing settings. A GSTIN or address can be supplied here only while it is missing',
    deed: phrase('Changed billing settings', 'बिलिंग सेटिंग बदली'),
    roles: who.sellers,
    ownerOnly: true,
    input: z.object({
      gstin: field.gstin.optional(),
      address: field.address.optional(),
      invoicePrefix: invoicePrefix.optional(),
      fssai: shaped(trimmed, /^\d{14}$/, 'An FSSAI number has 14 digits', 'FSSAI नंबर 14 अंकों का होता है').nullish(),
      bank: bank.nullish(),
      upiId: shaped(
        trimmed,
        /^[\w.-]{2,64}@[a-z][a-z0-9]{1,31}$/i,
        'A UPI ID looks like name@bank',
        'UPI ID ऐसी होती है: name@bank',
      ).nullish(),
      holdOverdueDays: z.int().min(0).max(365).nullish(),
    }),
    output: billingSettings,
  }),
};

export const billingRefusals = refusals(409, {
  onlyAdminChanges: () => phrase('Ask your company admin to change this', 'इसे बदलने के लिए कंपनी एडमिन से कहें'),
});
