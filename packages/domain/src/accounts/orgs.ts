import * as z from 'zod';
import {
  field,
  kycStatuses,
  listQuery,
  noInput,
  orgTypes,
  pageOf,
  partnerTypes,
  phrase,
  refusals,
  route,
  stateNames,
  who,
  type OrgType,
  type Phrase,
} from '../core';

export const DEFAULT_CREDIT_DAYS = 30;
export const creditDays = z.int().min(0).max(365);
export const territory = field.text(60);

export const orgTypeNames: Record<OrgType, Phrase> = {
  company: phrase('Company', 'कंपनी'),
  superStockist: phrase('Super stockist', 'सुपर स्टॉकिस्ट'),
  distributor: phrase('Distributor', 'डिस्ट्रीब्यूटर'),
  retailer: phrase('Retailer', 'रिटेलर'),
};

/** Where an organisation is and how it is reached. */
export const whereabouts = {
  stateCode: z.string().nullable(),
  territory: z.string().nullable(),
  gstin: z.string().nullable(),
  address: z.object({ line: z.string(), city: z.string(), pin: z.string() }).nullable(),
  phone: z.string().nullable(),
};

export const org = z.object({
  id: z.string(),
  type: z.enum(orgTypes),
  name: z.string(),
  parentOrgId: z.string().nullable(),
  sellerName: z.string().nullable(),
  ...whereabouts,
  kycStatus: z.enum(kycStatuses),
  creditLimit: z.int(),
  creditDays: z.int(),
  outstanding: z.int(),
  onAccount: z.int(),
  exposure: z.int(),
});
export type Org = z.infer<typeof org>;

const orgDetail = org.extend({
  /** Its accounts at earlier sellers. Only the admin and the partner itself see them. */
  formerAccounts: z.array(z.object({ sellerOrgId: z.string(), sellerName: z.string(), outstanding: z.int() })),
});
export type OrgDetail = z.infer<typeof orgDetail>;

export const orgDetails = z.object({
  name: field.name,
  stateCode: field.stateCode,
  territory: territory.nullish(),
  gstin: field.gstin.nullish(),
  address: field.address.nullish(),
  phone: field.text(20).nullish(),
});

export const creditTerms = { creditLimit: field.paise, creditDays: creditDays.default(DEFAULT_CREDIT_DAYS) };

export const newPartner = orgDetails.extend({
  type: z.enum(partnerTypes),
  parentOrgId: field.id,
  ...creditTerms,
  kycVerified: z.boolean().default(false),
});

/** A GSTIN begins with its state's code. Gives the sentence to show when it names another state. */
export function gstinStateProblem({ gstin, stateCode }: { gstin?: string | null; stateCode: string | null }) {
  const issuedIn = stateNames[gstin?.slice(0, 2) ?? ''];
  const state = stateNames[stateCode ?? ''];
  if (!issuedIn || !state || issuedIn === state) return undefined;
  return phrase(`This GSTIN is from ${issuedIn}, not ${state}`, `यह GSTIN ${issuedIn} का है, ${state} का नहीं`);
}

/** A refinement for inputs that hold both a GSTIN and a state. */
export function gstinFitsState(details: Parameters<typeof gstinStateProblem>[0], context: z.RefinementCtx): void {
  const sentence = gstinStateProblem(details);
  if (sentence) context.addIssue({ code: 'custom', path: ['gstin'], params: { sentence } });
}

export const orgRoutes = {
  setUpCompany: route({
    method: 'POST',
    path: '/company/setup',
    summary: "Give a new installation its company's name and state",
    deed: phrase('Set up the company', 'कंपनी सेट की'),
    roles: who.admin,
    input: orgDetails.pick({ name: true, stateCode: true, gstin: true, address: true }).superRefine(gstinFitsState),
    output: org,
  }),
  create: route({
    method: 'POST',
    path: '/orgs',
    summary: 'Add a partner under its seller',
    deed: phrase('Added a partner', 'पार्टनर जोड़ा'),
    roles: who.admin,
    ownerOnly: true,
    input: newPartner,
    output: org,
  }),
  list: route({
    method: 'GET',
    path: '/orgs',
    summary: "Partners by name, with their dues: a seller's buyers, a rep's retailers, or all for the admin",
    roles: [...who.sellers, ...who.rep],
    input: listQuery({
      type: z.enum(orgTypes).optional(),
      territory: territory.optional(),
      parentOrgId: field.id.optional(),
      kycStatus: z.enum(kycStatuses).optional(),
    }),
    output: pageOf(org),
    topics: ['partners', 'receivables'],
  }),
  get: route({
    method: 'GET',
    path: '/orgs/:id',
    summary: 'An organisation, with its account at its present seller',
    roles: who.everyone,
    input: noInput,
    output: orgDetail,
    topics: ['partners', 'receivables', 'orders'],
  }),
  update: route({
    method: 'PATCH',
    path: '/orgs/:id',
    summary: "Change a partner's details, or the company's own",
    deed: phrase('Changed business details', 'कारोबार का विवरण बदला'),
    roles: who.admin,
    ownerOnly: true,
    input: orgDetails.partial(),
    output: org,
  }),
  setCreditTerms: route({
    method: 'POST',
    path: '/orgs/:id/credit-terms',
    summary: "Set a buyer's credit limit and days, as its seller or the admin",
    deed: phrase('Set credit terms', 'उधार की शर्तें तय कीं'),
    roles: who.sellers,
    ownerOnly: true,
    input: z.object({ creditLimit: field.paise, creditDays: creditDays.optional() }),
    output: org,
  }),
  move: route({
    method: 'POST',
    path: '/orgs/:id/move',
    summary: 'Move a partner without open orders to another seller. Its debts stay with the old one',
    deed: phrase('Moved a partner to another seller', 'पार्टनर का विक्रेता बदला'),
    roles: who.admin,
    ownerOnly: true,
    input: z.object({ parentOrgId: field.id, ...creditTerms }),
    output: org,
  }),
  territories: route({
    method: 'GET',
    path: '/territories',
    summary: "The territories of the caller's partners and, for the admin, of reps",
    roles: [...who.sellers, ...who.rep],
    input: listQuery({}),
    output: pageOf(z.object({ name: z.string() })),
    topics: ['partners'],
  }),
};

export const orgRefusals = refusals(409, {
  alreadySetUp: () => phrase('The company is already set up', 'कंपनी पहले से सेट है'),
  wrongSellerTier: () =>
    phrase('A partner buys from the tier directly above it', 'पार्टनर अपने ठीक ऊपर वाले स्तर से ही ख़रीदता है'),
  sameSeller: () => phrase('It already buys from this seller', 'यह पहले से इसी विक्रेता से ख़रीदता है'),
  gstinOfOtherState: (problem: Phrase) => problem,
  hasOpenOrder: (number: string) =>
    phrase(
      `Order ${number} is still open. Finish or cancel it first`,
      `ऑर्डर ${number} अभी खुला है। पहले उसे पूरा या रद्द करें`,
    ),
});
