import * as z from 'zod';
import { gstinStateProblem } from '../accounts';
import {
  because,
  field,
  isGstin,
  isPan,
  kycStatuses,
  listQuery,
  noInput,
  orgTypes,
  pageOf,
  partnerTypes,
  phrase,
  refusals,
  route,
  who,
  type KycStatus,
  type OrgType,
  type Phrase,
} from '../core';
import { upload } from '../uploads';

export const MAX_KYC_DOCUMENTS = 10;

export const kycStatusNames: Record<KycStatus, Phrase> = {
  Draft: phrase('Draft', 'ड्राफ़्ट'),
  Submitted: phrase('Submitted', 'जमा'),
  Approved: phrase('Approved', 'स्वीकृत'),
  Rejected: phrase('Rejected', 'अस्वीकृत'),
};

export const kycDocumentTypes = ['gstCertificate', 'panCard', 'shopLicence', 'addressProof', 'other'] as const;

const kycDocument = upload.extend({
  type: z.enum(kycDocumentTypes),
  state: z.enum(['Pending', 'Approved', 'Rejected']),
});
export type KycDocument = z.infer<typeof kycDocument>;

const kycSummary = z.object({
  orgId: z.string(),
  orgName: z.string(),
  orgType: z.enum(orgTypes),
  status: z.enum(kycStatuses),
  taxId: z.string().nullable(),
  updatedAt: z.string(),
});

const addressOnRecord = z.object({ line: z.string(), city: z.string(), pin: z.string() }).nullable();

const kycRecord = kycSummary.extend({
  stateCode: z.string().nullable(),
  /** The GSTIN and address that the company holds for the partner. Approval replaces them, and its name. */
  gstin: z.string().nullable(),
  orgAddress: addressOnRecord,
  businessName: z.string(),
  address: addressOnRecord,
  docs: z.array(kycDocument),
  reason: z.string().nullable(),
  onPaper: z.boolean(),
  /** Rises with every change. A decision names the version that the admin read. */
  version: z.int(),
});
export type KycRecord = z.infer<typeof kycRecord>;

/** Why a well-formed GSTIN or PAN does not do for this partner. */
export function taxIdProblem(
  taxId: string,
  partner: { orgType: OrgType; stateCode: string | null; gstin: string | null },
): Phrase | undefined {
  if (isGstin(taxId)) return gstinStateProblem({ gstin: taxId, stateCode: partner.stateCode });
  if (partner.orgType === 'retailer' && !partner.gstin) return undefined;
  return phrase(
    'Enter your GSTIN. A PAN does only for a retailer without one',
    'अपना GSTIN लिखें। PAN केवल उस रिटेलर के लिए है जिसके पास GSTIN नहीं है',
  );
}

const decision = z.object({ reason: field.reason, version: z.int().nonnegative() });
const reviewing = { method: 'POST', roles: who.admin, ownerOnly: true, output: kycRecord } as const;

export const kycRoutes = {
  own: route({
    method: 'GET',
    path: '/me/kyc',
    summary: 'Your KYC record. Staff logins do not see its documents or a PAN',
    roles: who.partners,
    openBefore: 'kyc',
    input: noInput,
    output: kycRecord,
    topics: ['kyc'],
  }),
  submit: route({
    method: 'POST',
    path: '/me/kyc',
    summary: 'Send your KYC for review, or correct it until it is approved',
    deed: phrase('Submitted KYC', 'KYC जमा किया'),
    roles: who.partners,
    ownerOnly: true,
    openBefore: 'kyc',
    input: z.object({
      businessName: field.name,
      taxId: field
        .text(20)
        .toUpperCase()
        .refine(
          (taxId) => isGstin(taxId) || isPan(taxId),
          because('This is not a valid GSTIN or PAN. Check each character', 'यह मान्य GSTIN या PAN नहीं है। हर अक्षर जाँचें'),
        ),
      address: field.address,
      docs: z
        .array(z.object({ type: z.enum(kycDocumentTypes), uploadId: field.id }))
        .max(MAX_KYC_DOCUMENTS)
        .refine((docs) => docs.length > 0, because('Attach at least one document', 'कम से कम एक दस्तावेज़ जोड़ें'))
        .refine(
          (docs) => new Set(docs.map(({ uploadId }) => uploadId)).size === docs.length,
          because('Attach each document once', 'हर दस्तावेज़ एक ही बार जोड़ें'),
        ),
    }),
    output: kycRecord,
  }),
  list: route({
    method: 'GET',
    path: '/kyc',
    summary: 'KYC records in one status, by name',
    roles: who.admin,
    input: listQuery({ status: z.enum(kycStatuses).default('Submitted'), type: z.enum(partnerTypes).optional() }),
    output: pageOf(kycSummary),
    topics: ['kyc', 'partners'],
  }),
  get: route({
    method: 'GET',
    path: '/kyc/:orgId',
    summary: "A partner's KYC record",
    roles: who.admin,
    input: noInput,
    output: kycRecord,
    topics: ['kyc'],
  }),
  approve: route({
    ...reviewing,
    path: '/kyc/:orgId/approve',
    deed: phrase('Approved KYC', 'KYC स्वीकृत किया'),
    summary: "Approve a submitted record. Its name, GSTIN and address become the partner's",
    input: decision,
  }),
  reject: route({
    ...reviewing,
    path: '/kyc/:orgId/reject',
    deed: phrase('Rejected KYC', 'KYC अस्वीकार किया'),
    summary: 'Reject a submitted record, or withdraw an approval, naming the documents to replace',
    input: decision.extend({ rejectedDocIds: z.array(field.id).max(MAX_KYC_DOCUMENTS).default([]) }),
  }),
  verifyOnPaper: route({
    ...reviewing,
    path: '/kyc/:orgId/verify-on-paper',
    deed: phrase('Verified KYC on paper', 'काग़ज़ पर KYC सत्यापित किया'),
    summary: 'Record a partner as already verified on paper',
    input: decision,
  }),
};

export const kycRefusals = {
  ...refusals(400, { unfitTaxId: (problem: Phrase) => problem }),
  ...refusals(409, {
    kycAlreadyApproved: () => phrase('This KYC is already approved', 'यह KYC पहले से स्वीकृत है'),
    kycNotSubmitted: () => phrase('This KYC is not waiting for review', 'यह KYC जाँच की प्रतीक्षा में नहीं है'),
    kycChanged: () =>
      phrase('This KYC changed after you opened it. Read it again', 'आपके खोलने के बाद यह KYC बदल गया है। इसे फिर से देखें'),
    documentRejected: () => phrase('Replace the rejected document', 'अस्वीकृत दस्तावेज़ बदलें'),
  }),
};
