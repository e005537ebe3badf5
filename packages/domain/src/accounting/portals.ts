import * as z from 'zod';
import {
  because,
  field,
  fileOutput,
  listQuery,
  noInput,
  pageOf,
  phrase,
  refusals,
  route,
  who,
  type Phrase,
} from '../core';

export const MAX_E_INVOICE_LINES = 1_000;
export const MAX_E_WAY_ITEMS = 250;
/** Above this a consignment needs an e-way bill. Some states allow more within their borders. */
export const E_WAY_THRESHOLD_PAISE = 50_000_00;

const shaped = (pattern: RegExp, en: string, hi: string) => (text: z.ZodString) =>
  text.refine((value) => pattern.test(value), because(en, hi));

/** Codes are often copied with spaces or line breaks in them. */
const code = z
  .string()
  .max(4_000)
  .overwrite((value) => value.replace(/\s+/g, ''));

export const irnFields = z.object({
  irn: shaped(
    /^[0-9a-f]{64}$/,
    'An IRN has 64 characters, 0–9 and a–f',
    'IRN में 64 अक्षर होते हैं, 0–9 और a–f',
  )(code.toLowerCase()),
  signedQr: shaped(
    /^[!-~]{1,2000}$/,
    "Paste the text of the portal's signed QR code",
    'पोर्टल के साइन किए हुए QR कोड का टेक्स्ट चिपकाएँ',
  )(code),
  ackNo: shaped(/^\d{1,20}$/, 'Use digits only, at most 20', 'केवल अंक लिखें, अधिकतम 20')(code).nullish(),
  ackDate: field.date.nullish(),
});
export type Irn = z.infer<typeof irnFields>;

export const transportModes = ['road', 'rail', 'air', 'ship'] as const;

export const transportFields = z
  .object({
    mode: z.enum(transportModes),
    distanceKm: z.int().min(0).max(4_000),
    vehicleNo: shaped(
      /^[A-Z0-9]{7,15}$/,
      'A vehicle number looks like MH12AB1234',
      'गाड़ी नंबर ऐसा होता है: MH12AB1234',
    )(code.toUpperCase().overwrite((value) => value.replace(/-/g, ''))).nullish(),
    transporterId: shaped(
      /^\d\d[0-9A-Z]{13}$/,
      "A transporter's GSTIN or ID has 15 characters",
      'ट्रांसपोर्टर के GSTIN या ID में 15 अक्षर होते हैं',
    )(code.toUpperCase()).nullish(),
    transporterName: field.text(100).nullish(),
    documentNo: shaped(
      /^[0-9A-Z/-]{1,15}$/,
      'Use at most 15 letters, digits, - and /',
      'अधिकतम 15 अक्षर, अंक, - और / लिखें',
    )(code.toUpperCase()).nullish(),
    documentDate: field.date.nullish(),
    /** What the portal answered. */
    eWayBillNo: shaped(
      /^\d{12}$/,
      'An e-way bill number has 12 digits',
      'ई-वे बिल नंबर 12 अंकों का होता है',
    )(code).nullish(),
  })
  .refine(
    ({ mode, vehicleNo, transporterId }) => mode !== 'road' || Boolean(vehicleNo ?? transporterId),
    because("Give the vehicle number or the transporter's ID", 'गाड़ी नंबर या ट्रांसपोर्टर की ID लिखें', 'vehicleNo'),
  )
  .refine(
    ({ mode, documentNo, documentDate }) => mode === 'road' || Boolean(documentNo && documentDate),
    because("Give the number and date of the carrier's receipt", 'बिल्टी का नंबर और तारीख़ लिखें', 'documentNo'),
  );
export type Transport = z.infer<typeof transportFields>;

const taxDocument = z.object({
  id: z.string(),
  kind: z.enum(['sale', 'debitNote', 'opening', 'bounce', 'creditNote', 'commercialCredit']),
  number: z.string(),
  date: z.string(),
  buyerName: z.string(),
  amount: z.int(),
  /** `none` where the portal takes no such document. */
  eInvoice: z.enum(['none', 'pending', 'registered']),
});
export type TaxDocumentSummary = z.infer<typeof taxDocument>;
export type TaxDocumentKind = TaxDocumentSummary['kind'];

const portalState = taxDocument.extend({
  irn: irnFields.nullable(),
  transport: transportFields.nullable(),
  eWayBill: z.enum(['none', 'optional', 'needed']),
  /** Why each file cannot be made yet. */
  eInvoiceProblem: z.string().nullable(),
  eWayBillProblem: z.string().nullable(),
});
export type PortalState = z.infer<typeof portalState>;

export const portalRoutes = {
  list: route({
    method: 'GET',
    path: '/tax-documents',
    summary: 'The invoices or credit notes that the caller issued, newest first, with their e-invoice state',
    roles: who.sellers,
    input: listQuery({
      book: z.enum(['invoices', 'creditNotes']).default('invoices'),
      from: field.date.optional(),
      to: field.date.optional(),
    }),
    output: pageOf(taxDocument),
    topics: ['receivables'],
  }),
  get: route({
    method: 'GET',
    path: '/tax-documents/:id',
    summary: 'Where an invoice or credit note stands with the e-invoice and e-way bill portals',
    roles: who.sellers,
    input: noInput,
    output: portalState,
    topics: ['receivables', 'partners', 'products'],
  }),
  eInvoice: route({
    method: 'GET',
    path: '/tax-documents/:id/e-invoice',
    summary: 'An invoice, debit note or credit note as e-invoice JSON (INV-01, version 1.1)',
    roles: who.sellers,
    input: noInput,
    output: fileOutput,
  }),
  saveIrn: route({
    method: 'PUT',
    path: '/tax-documents/:id/irn',
    summary: 'Keep the IRN and QR code that the portal returned, which then print on the document',
    deed: phrase('Entered an IRN', 'IRN दर्ज किया'),
    roles: who.sellers,
    input: irnFields,
    output: portalState,
  }),
  saveTransport: route({
    method: 'PUT',
    path: '/tax-documents/:id/transport',
    summary: "Say how an invoice's goods travel",
    deed: phrase('Entered transport details', 'परिवहन का विवरण दर्ज किया'),
    roles: who.sellers,
    input: transportFields,
    output: portalState,
  }),
  eWayBill: route({
    method: 'GET',
    path: '/tax-documents/:id/e-way-bill',
    summary: "An invoice as JSON for the e-way bill portal's bulk upload",
    roles: who.sellers,
    input: noInput,
    output: fileOutput,
  }),
};

export const portalGaps = {
  sellerGstin: () => phrase('your GSTIN', 'आपका GSTIN'),
  address: (party: string) => phrase(`the address of ${party}`, `${party} का पता`),
  longerName: (name: string) => phrase(`at least 3 letters in place of “${name}”`, `“${name}” की जगह कम से कम 3 अक्षर`),
  hsn: (product: string, others: number) =>
    others === 0
      ? phrase(`the HSN code of ${product}`, `${product} का HSN कोड`)
      : phrase(`the HSN codes of ${product} and ${others} more`, `${product} और ${others} अन्य के HSN कोड`),
  transport: () => phrase('the transport details', 'ढुलाई का विवरण'),
};

export const portalRefusals = refusals(409, {
  detailsMissing: (gaps: Phrase[]) =>
    phrase(
      `The portal needs ${gaps.map(({ en }) => en).join(', ')}`,
      `पोर्टल को चाहिए: ${gaps.map(({ hi }) => hi).join(', ')}`,
    ),
  buyerUnregistered: () =>
    phrase(
      'This was billed to a buyer without a GSTIN, so it takes no e-invoice',
      'यह बिल बिना GSTIN वाले ख़रीदार का है, इसलिए इसका ई-इनवॉइस नहीं बनता',
    ),
  carriesNoGst: () =>
    phrase(
      'This document carries no GST, so it takes no e-invoice',
      'इस दस्तावेज़ में GST नहीं है, इसलिए इसका ई-इनवॉइस नहीं बनता',
    ),
  tooManyLines: (most: number, lines: number) =>
    phrase(
      `The portal takes at most ${most} lines, and this has ${lines}`,
      `पोर्टल अधिकतम ${most} लाइनें लेता है, और इसमें ${lines} हैं`,
    ),
  numberNotAccepted: (number: string) =>
    phrase(
      `The portal refuses the number ${number}. Choose an invoice prefix that starts with a letter`,
      `पोर्टल ${number} नंबर नहीं लेता। अक्षर से शुरू होने वाला बिल प्रीफ़िक्स चुनें`,
    ),
  movesNoGoods: () => phrase('Only an invoice for goods takes an e-way bill', 'ई-वे बिल केवल माल के बिल का बनता है'),
  irnTaken: () => phrase('This IRN is on another document', 'यह IRN किसी और दस्तावेज़ पर दर्ज है'),
  qrOfAnother: () => phrase('This QR code belongs to another document or IRN', 'यह QR कोड किसी और दस्तावेज़ या IRN का है'),
});
