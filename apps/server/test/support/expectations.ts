import { pdfOf } from './papers';
import { address, productSheet, type Part, type Scene } from './scene';
import { PASSWORD } from './world';

const parts = (names: string) => names.split(' ') as Part[];
const but = (group: Part[], names: string) => group.filter((part) => !parts(names).includes(part));

const admin = parts('admin');
const sellers = parts('seller clerk admin parent rival stranger');
const traders = [...sellers, ...parts('buyer sibling')];
const reps = parts('rep otherRep');
const approved = [...traders, ...reps];
const signedIn: Part[] = [...approved, 'pending'];
const theSeller = parts('seller clerk');
const itsOwner = parts('seller');
const theBuyer = parts('buyer');
const sellerAndAdmin = parts('seller clerk admin');
const parties = parts('buyer seller clerk admin');
const partiesAndRep = [...parties, ...parts('rep')];
const network = parts('admin parent');

/** Who may make the request. Everyone else is refused. */
export type Expectation = [allowed: Part[], request?: object];

/** A line for every route. A route that shows the caller's own records is also searched for other people's. */
export function expectationsFor(scene: Scene): Record<string, Expectation> {
  const { cast, productId, batch, money, back, kyc } = scene;
  const at = ({ id }: { id: string }, more = {}) => ({ id, ...more });
  const reason = { reason: 'A reason' };
  const shop = { id: cast.buyer.orgId };
  const user = { id: cast.buyer.userId };
  const ofBuyer = { buyerOrgId: shop.id };
  const ofSeller = { orgId: cast.seller.orgId };
  const branch = { orgId: cast.parent.orgId };
  const account = { sellerOrgId: cast.seller.orgId, ...ofBuyer };
  const dates = { from: '2027-04-01', to: '2027-04-30' };
  const lines = [{ productId, qty: 1 }];
  const invoiceIds = [scene.invoice.id];
  const partner = {
    type: 'retailer',
    name: 'New Stores',
    stateCode: '27',
    parentOrgId: cast.seller.orgId,
    creditLimit: 0,
  };
  const earlier = {
    ...back,
    lines: [{ ...back.lines[0], price: 100 }],
    earlierBill: { number: 'OLD-1', date: '2027-01-05' },
  };
  const scheme = {
    name: 'Deal',
    type: 'percent',
    value: 100,
    minQty: 1,
    productIds: [productId],
    orgTypes: ['retailer'],
  };
  const owners = (group: Part[]) => but(group, 'clerk');

  return {
    'POST /sessions': [[...signedIn, 'deactivated'], { login: 'rep', password: PASSWORD }],
    'GET /sessions': [signedIn],
    'DELETE /sessions/current': [signedIn],
    'GET /me': [signedIn],
    'POST /me/password': [signedIn, { current: PASSWORD, next: 'another-password' }],
    'POST /me/deletion-request': [signedIn],
    'POST /users': [admin, { orgId: shop.id, role: 'retailer', name: 'New', login: 'new', password: PASSWORD }],
    'GET /users': [admin],
    'GET /users/:id': [admin, user],
    'PATCH /users/:id': [admin, at(user, { name: 'Renamed' })],
    'POST /users/:id/reset-password': [admin, user],
    'POST /users/:id/erase': [admin, { id: cast.deactivated.userId }],

    'POST /company/setup': [admin, { name: 'Sahyadri', stateCode: '27' }],
    'GET /first-run': [admin],
    'POST /orgs': [admin, partner],
    'GET /orgs': [[...sellers, ...reps]],
    'GET /orgs/:id': [partiesAndRep, shop],
    'PATCH /orgs/:id': [admin, at(shop, { name: 'Renamed' })],
    'POST /orgs/:id/credit-terms': [parts('seller admin'), at(shop, { creditLimit: 1 })],
    'POST /orgs/:id/move': [admin, { id: cast.sibling.orgId, parentOrgId: cast.rival.orgId, creditLimit: 1 }],
    'GET /territories': [[...sellers, ...reps]],
    'POST /proposals': [parts('seller parent rival stranger rep otherRep'), { name: 'New Stores', stateCode: '27' }],
    'GET /proposals': [[...sellers, ...reps]],
    'GET /proposals/:id': [sellerAndAdmin, at(scene.proposal)],
    'POST /proposals/:id/approve': [admin, at(scene.proposal, partner)],
    'POST /proposals/:id/reject': [admin, at(scene.proposal, reason)],

    'POST /uploads': [[...traders, 'pending'], { bytes: pdfOf() }],
    'GET /uploads/:id': [parties, at(scene.photo)],
    'GET /uploads/:id (a KYC document)': [parts('pending admin'), at(scene.licence)],
    'GET /me/kyc': [[...but(traders, 'admin'), 'pending']],
    'POST /me/kyc': [
      parts('pending buyer sibling seller parent rival stranger'),
      { businessName: 'Laxmi', taxId: 'ABCDE1234F', address, docs: [{ type: 'panCard', uploadId: scene.licence.id }] },
    ],
    'GET /kyc': [admin],
    'GET /kyc/:orgId': [admin, kyc],
    'POST /kyc/:orgId/approve': [admin, kyc],
    'POST /kyc/:orgId/reject': [admin, kyc],
    'POST /kyc/:orgId/verify-on-paper': [admin, kyc],

    'GET /notifications': [approved],
    'GET /notifications/unread': [approved],
    'POST /notifications/:id/read': [theBuyer, at(scene.notification)],
    'POST /notifications/read': [approved],
    'GET /audit': [parts('seller admin'), ofSeller],

    'GET /products': [traders],
    'GET /product-groups': [traders],
    'GET /products/:id': [admin, { id: productId }],
    'POST /products': [admin, { sku: 'new', name: 'New', unit: 'PCS', basePrice: 100, taxRateBps: 0 }],
    'PATCH /products/:id': [admin, { id: productId, name: 'Renamed' }],
    'PUT /products/:id/prices': [admin, { id: productId, retailer: 100 }],
    'PATCH /products/:productId/batch': [admin, { ...batch, batchNo: 'B2', expiry: '2028-02-01' }],
    'GET /own-prices': [sellerAndAdmin, ofBuyer],
    'PUT /own-prices': [parts('seller admin'), { ...ofBuyer, productId, price: 100 }],
    'GET /catalog': [partiesAndRep, ofBuyer],
    'GET /catalog/counter': [partiesAndRep, ofBuyer],
    'GET /catalog/counters': [reps],
    'POST /catalog/range': [parts('buyer seller clerk admin rep sibling rival otherRep'), { tier: 'retailer' }],
    'POST /catalog/stock': [
      [...partiesAndRep, 'sibling'],
      { sellerOrgId: cast.seller.orgId, digests: Array(256).fill(0) },
    ],
    'GET /suggested-order': [partiesAndRep, ofBuyer],

    'GET /schemes': [approved],
    'GET /schemes/:id': [approved, at(scene.scheme)],
    'GET /schemes/:id/results': [admin, at(scene.scheme)],
    'POST /schemes': [admin, { ...scheme, startAt: '2027-01-01T00:00:00Z', endAt: '2028-01-01T00:00:00Z' }],
    'PATCH /schemes/:id': [admin, at(scene.scheme, { name: 'Renamed' })],

    'POST /orders/quote': [partiesAndRep, { ...ofBuyer, lines }],
    'POST /orders': [but(partiesAndRep, 'admin'), { ...ofBuyer, lines }],
    'GET /orders': [approved],
    'GET /orders/:id': [partiesAndRep, at(scene.placed)],
    'POST /orders/details': [approved, { ids: [scene.placed.id] }],
    'POST /orders/:id/approve': [theSeller, at(scene.placed)],
    'POST /orders/:id/reject': [theSeller, at(scene.placed, reason)],
    'POST /orders/:id/cancel': [but(partiesAndRep, 'admin'), at(scene.placed, reason)],
    'POST /orders/:id/close': [theSeller, at(scene.partlySent, reason)],
    'POST /orders/:id/send': [theSeller, at(scene.placed)],
    'POST /desk/runs': [sellers, { orderIds: [scene.placed.id] }],

    'GET /orders/:id/dispatch-plan': [theSeller, at(scene.partlySent)],
    'POST /orders/:id/delivery-notes': [theSeller, at(scene.partlySent, { lines })],
    'GET /delivery-notes': [approved],
    'GET /delivery-notes/:id': [partiesAndRep, at(scene.inTransit)],
    'POST /delivery-notes/:id/grn': [
      but(parties, 'admin'),
      at(scene.inTransit, { lines: [{ productId, receivedQty: 2 }] }),
    ],
    'POST /delivery-notes/:id/take-back': [itsOwner, at(scene.inTransit, reason)],
    'POST /delivery-notes/:id/dispute': [theSeller, at(scene.received, reason)],
    'GET /disputes': [traders],
    'GET /disputes/:id': [parties, at(scene.dispute)],
    'POST /disputes/:id/uphold': [admin, at(scene.dispute, reason)],
    'POST /disputes/:id/overturn': [admin, at(scene.dispute, reason)],

    'GET /stock': [sellerAndAdmin, ofSeller],
    'GET /stock/batches': [sellerAndAdmin, ofSeller],
    'GET /stock/:productId': [sellerAndAdmin, { ...ofSeller, productId }],
    'GET /stock/:productId/ledger': [sellerAndAdmin, { ...ofSeller, productId }],
    'PATCH /stock/:productId': [parts('seller admin'), { ...ofSeller, productId, reorderLevel: 3 }],
    'POST /stock/adjustments': [parts('seller admin'), { ...ofSeller, reason: 'count', lines }],
    'POST /stock/counts': [
      parts('seller admin'),
      { ...ofSeller, lines: [{ productId: scene.world.productIds.soap, expected: 1_000, counted: 1 }] },
    ],
    'POST /stock/write-offs': [parts('seller admin'), { ...ofSeller, lines }],
    'GET /batches': [admin],
    'GET /batches/trace': [admin, batch],
    'GET /batches/holders': [sellers, batch],
    'POST /recalls': [admin, { ...batch, batchNo: 'B2', ...reason }],
    'GET /recalls': [traders],
    'GET /recalls/:id': [parties, at(scene.recall)],

    'GET /invoices': [traders],
    'GET /invoices/:id': [parties, scene.invoice],
    'POST /invoices/:id/payments': [theSeller, at(scene.invoice, money)],
    'POST /invoices/:id/write-off/reverse': [itsOwner, at(scene.invoice, reason)],
    'POST /invoices/:id/write-off': [itsOwner, at(scene.invoice, { amount: 1, ...reason })],
    'GET /payments': [traders],
    'GET /payments/:id': [parties, at(scene.payment)],
    'POST /payments': [theSeller, { ...ofBuyer, ...money }],
    'POST /payments/:id/reverse': [itsOwner, at(scene.payment, reason)],
    'GET /payment-reports': [approved],
    'GET /payment-reports/:id': [partiesAndRep, at(scene.paymentReport)],
    'POST /payment-reports': [parts('buyer rep'), { ...account, ...money }],
    'POST /payment-reports/:id/confirm': [theSeller, at(scene.paymentReport)],
    'POST /payment-reports/:id/reject': [theSeller, at(scene.paymentReport, reason)],
    'GET /accounts/:sellerOrgId/:buyerOrgId': [parties, account],
    'GET /statement': [parties, account],
    'GET /collections': [[...sellers, ...reps]],
    'GET /collections/ageing': [[...sellers, ...reps]],
    'POST /set-offs': [theSeller, ofBuyer],
    'POST /refunds': [itsOwner, { ...ofBuyer, ...money }],
    'POST /opening-balances': [parts('seller admin'), { ...account, number: 'OLD-1', date: '2027-01-05', amount: 100 }],
    'GET /billing-settings': [sellers],
    'PATCH /billing-settings': [owners(sellers), { upiId: 'shop@upi' }],

    'GET /returns': [traders],
    'GET /returns/:id': [parties, at(scene.returnRequest)],
    'GET /invoices/:id/returnable': [parties, scene.invoice],
    'POST /invoices/:id/returns': [itsOwner, at(scene.invoice, back)],
    'POST /invoices/:id/return-requests': [theBuyer, at(scene.invoice, back)],
    'POST /returns': [itsOwner, { ...ofBuyer, ...earlier }],
    'POST /return-requests': [parts('buyer sibling seller clerk parent rival stranger'), earlier],
    'POST /returns/:id/accept': [itsOwner, at(scene.returnRequest)],
    'POST /returns/:id/reject': [itsOwner, at(scene.returnRequest, reason)],
    'POST /returns/:id/withdraw': [theBuyer, at(scene.returnRequest)],

    'GET /invoices/:id/pdf': [parties, scene.invoice],
    'GET /credit-notes/:id/pdf': [parties, at(scene.creditNote)],
    'GET /delivery-notes/:id/pdf': [parties, at(scene.inTransit)],
    'GET /payments/:id/pdf': [parties, at(scene.payment)],
    'GET /documents/statement': [parties, account],
    'POST /documents/invoices': [parties, { invoiceIds }],
    'POST /documents/pick-list': [sellerAndAdmin, { invoiceIds }],
    'POST /documents/load-sheet': [sellerAndAdmin, { invoiceIds }],
    'GET /exports/summary': [traders, dates],
    'GET /exports/tally': [traders, dates],
    'GET /exports/gstr1': [sellers, { ...dates, section: 'b2b' }],
    'GET /exports/lists/:name': [approved, { name: 'orders', format: 'csv' }],
    'GET /tax-documents': [sellers],
    'GET /tax-documents/:id': [theSeller, scene.invoice],
    'GET /tax-documents/:id/e-invoice': [theSeller, scene.invoice],
    'GET /tax-documents/:id/e-way-bill': [theSeller, scene.invoice],
    'PUT /tax-documents/:id/irn': [theSeller, at(scene.invoice, { irn: 'a'.repeat(64), signedQr: 'e30.e30.e30' })],
    'PUT /tax-documents/:id/transport': [
      theSeller,
      at(scene.invoice, { mode: 'road', distanceKm: 5, vehicleNo: 'MH12AB1234' }),
    ],

    'GET /imports/template': [approved, { kind: 'order' }],
    'POST /imports': [admin, { kind: 'products', bytes: productSheet }],
    'POST /imports/:id/preview': [admin, at(scene.sheet)],
    'POST /imports/:id/apply': [admin, at(scene.sheet)],
    'GET /imports/:id/problems': [admin, at(scene.sheet)],
    'GET /imports/:id/progress': [admin, at(scene.sheet)],

    'GET /incentive-rules': [admin],
    'GET /incentive-rules/:id': [parts('admin buyer sibling'), at(scene.rule)],
    'POST /incentive-rules': [admin, scene.ruleTerms],
    'PUT /incentive-rules/:id': [admin, at(scene.rule, scene.ruleTerms)],
    'POST /incentive-rules/:id/withdraw': [admin, at(scene.rule)],
    'GET /incentives': [traders],
    'GET /incentive-summary': [traders],
    'GET /incentives/:id': [parts('buyer admin'), at(scene.incentive)],
    'POST /incentives/:id/approve': [admin, at(scene.incentive)],
    'POST /incentives/:id/pay': [admin, at(scene.approvedIncentive, { reference: 'NEFT 1' })],
    'POST /incentive-approvals': [admin, { period: '2027-03' }],
    'POST /incentive-payouts': [admin, { period: '2027-02', reference: 'NEFT 1' }],
    'GET /claims': [traders],
    'GET /claims/:id': [sellerAndAdmin, at(scene.claim)],
    'GET /claim-lines': [sellerAndAdmin, { claimId: scene.claim.id }],
    'POST /claims/:id/approve': [admin, at(scene.claim)],
    'POST /claims/:id/settle': [admin, at(scene.approvedClaim)],

    'GET /dashboard': [approved],
    'GET /reports/trend': [[...admin, ...reps], dates],
    'GET /reports/sales': [[...admin, ...reps], { ...dates, by: 'partner' }],
    'GET /reports/field': [[...admin, ...reps]],
    'GET /beats': [[...admin, ...reps]],
    'PUT /beats/:id': [parts('rep admin'), at(shop, { weekdays: ['mon'] })],
    'GET /today': [reps],
    'POST /visits': [parts('rep'), { shopOrgId: shop.id, reason: 'closed' }],
    'GET /visits': [[...admin, ...reps]],
    'PUT /targets': [admin, { territory: 'Pune', period: '2027-04', amount: 100 }],
    'GET /network/partners/:id': [network, { id: cast.seller.orgId }],
    'GET /network/partners': [network, branch],
    'GET /network/products': [network, branch],
    'GET /network/running-out': [network, branch],
    'GET /network/cover': [network, branch],
    'GET /network/lapsed': [network, branch],
    'GET /network/lapsed-shops': [admin, ofSeller],
  };
}

/** A second line for a route names its case in brackets. */
export const routeNameOf = (line: string) => line.replace(/ \(.*/, '');
