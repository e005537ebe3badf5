import * as z from 'zod';
import { field, listQuery, noInput, pageOf, partnerTypes, phrase, refusals, route, type Phrase } from '../core';
import { creditDays, gstinFitsState, newPartner, org, orgDetails, whereabouts } from './orgs';

export const proposalStatuses = ['Pending', 'Approved', 'Rejected'] as const;
export type ProposalStatus = (typeof proposalStatuses)[number];

export const proposalStatusNames: Record<ProposalStatus, Phrase> = {
  Pending: phrase('Waiting', 'प्रतीक्षा में'),
  Approved: phrase('Approved', 'स्वीकृत'),
  Rejected: phrase('Rejected', 'अस्वीकृत'),
};

export const proposers = ['superStockist', 'distributor', 'salesRep'] as const;
const proposersAndAdmin = ['admin', ...proposers] as const;

const proposal = z.object({
  id: z.string(),
  status: z.enum(proposalStatuses),
  type: z.enum(partnerTypes),
  name: z.string(),
  ...whereabouts,
  /** Null when a rep's territory has no distributor yet. */
  parentOrgId: z.string().nullable(),
  sellerName: z.string().nullable(),
  creditLimit: z.int(),
  creditDays: z.int(),
  proposedByName: z.string(),
  reason: z.string().nullable(),
  /** The partner that it became. */
  orgId: z.string().nullable(),
  createdAt: z.string(),
});
export type Proposal = z.infer<typeof proposal>;

export const proposalRoutes = {
  create: route({
    method: 'POST',
    path: '/proposals',
    summary: "Propose a new buyer of your own or, as a rep, a shop in your territory. A rep's credit terms are ignored",
    deed: phrase('Proposed a partner', 'पार्टनर का प्रस्ताव रखा'),
    roles: proposers,
    ownerOnly: true,
    input: orgDetails
      .extend({ creditLimit: field.paise.optional(), creditDays: creditDays.optional() })
      .superRefine(gstinFitsState),
    output: proposal,
  }),
  list: route({
    method: 'GET',
    path: '/proposals',
    summary: 'Proposed partners, newest first: your own, or all for the admin',
    roles: proposersAndAdmin,
    input: listQuery({ status: z.enum(proposalStatuses).optional() }),
    output: pageOf(proposal),
    topics: ['partners'],
  }),
  get: route({
    method: 'GET',
    path: '/proposals/:id',
    summary: 'A proposed partner',
    roles: proposersAndAdmin,
    input: noInput,
    output: proposal,
    topics: ['partners'],
  }),
  approve: route({
    method: 'POST',
    path: '/proposals/:id/approve',
    summary: 'Add the proposed partner, with its details as the admin settles them',
    deed: phrase('Approved a proposed partner', 'प्रस्तावित पार्टनर स्वीकृत किया'),
    roles: ['admin'],
    ownerOnly: true,
    input: newPartner,
    output: org,
  }),
  reject: route({
    method: 'POST',
    path: '/proposals/:id/reject',
    summary: 'Turn down a proposed partner',
    deed: phrase('Rejected a proposed partner', 'प्रस्तावित पार्टनर अस्वीकार किया'),
    roles: ['admin'],
    ownerOnly: true,
    input: z.object({ reason: field.reason }),
    output: proposal,
  }),
};

export const proposalRefusals = refusals(409, {
  proposalDecided: () => phrase('This proposal has already been decided', 'इस प्रस्ताव पर फ़ैसला हो चुका है'),
  noTerritory: () =>
    phrase('You have no territory yet. Ask your company admin', 'आपका कोई क्षेत्र तय नहीं है। कंपनी एडमिन से कहें'),
});
