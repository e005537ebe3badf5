import * as z from 'zod';
import { field, kycStatuses, noInput, orgTypes, partnerTypes, phrase, refusals, route, who } from '../core';

export const DEFAULT_CREDIT_DAYS = 30;
export const creditDays = z.int().min(0).max(365);
export const territory = field.text(60);

export const org = z.object({
  id: z.string(),
  type: z.enum(orgTypes),
  name: z.string(),
  parentOrgId: z.string().nullable(),
  stateCode: z.string().nullable(),
  territory: z.string().nullable(),
  gstin: z.string().nullable(),
  address: z.object({ line: z.string(), city: z.string(), pin: z.string() }).nullable(),
  phone: z.string().nullable(),
  kycStatus: z.enum(kycStatuses),
  creditLimit: z.int(),
  creditDays: z.int(),
  outstanding: z.int(),
  exposure: z.int(),
});
export type Org = z.infer<typeof org>;

export const orgRoutes = {
  setUpCompany: route({
    method: 'POST',
    path: '/company/setup',
    summary: "Give a new installation its company's name and state",
    roles: who.admin,
    input: z.object({
      name: field.name,
      stateCode: field.stateCode,
      gstin: field.gstin.optional(),
      address: field.address.optional(),
    }),
    output: org,
  }),
  create: route({
    method: 'POST',
    path: '/orgs',
    summary: 'Add a partner under its seller',
    roles: who.admin,
    ownerOnly: true,
    input: z.object({
      type: z.enum(partnerTypes),
      name: field.name,
      parentOrgId: field.id,
      stateCode: field.stateCode,
      creditLimit: field.paise,
      creditDays: creditDays.default(DEFAULT_CREDIT_DAYS),
      territory: territory.nullish(),
      gstin: field.gstin.nullish(),
      address: field.address.nullish(),
      phone: field.text(20).nullish(),
      kycVerified: z.boolean().default(false),
    }),
    output: org,
  }),
  get: route({
    method: 'GET',
    path: '/orgs/:id',
    summary: 'An organisation, with its account at its present seller',
    roles: who.everyone,
    input: noInput,
    output: org,
    topics: ['partners', 'receivables', 'orders'],
  }),
};

export const orgRefusals = refusals(409, {
  alreadySetUp: () => phrase('The company is already set up', 'कंपनी पहले से सेट है'),
  wrongSellerTier: () =>
    phrase('A partner buys from the tier directly above it', 'पार्टनर अपने ठीक ऊपर वाले स्तर से ही ख़रीदता है'),
});
