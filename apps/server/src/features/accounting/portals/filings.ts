import { portalRefusals, type portalRoutes, type PortalState, type TaxDocumentSummary } from '@dms/domain/accounting';
import { found, Refusal, type Input } from '@dms/domain/core';
import * as z from 'zod';
import { Download, type Command, type Reader } from '../../../platform/commands';
import { anyOf } from '../../../platform/database';
import { actsAs, allowOnly, announce, findParties, pageOfTrade } from '../../access';
import { findFullDocuments, findTaxDocuments, supplyOf, type TaxDocument } from '../../documents';
import { eInvoiceJson, whyNoEInvoice } from './e-invoice';
import { eWayBillJson, eWayBillNeed } from './e-way-bill';
import type { Filing } from './particulars';

/** Only a document's seller deals with the portals. */
async function findFiling({ db, caller }: Reader, id: string): Promise<Filing> {
  const document = found((await findFullDocuments(db, [id]))[0]);
  allowOnly(actsAs(caller, document.sellerOrgId));
  return { document, parties: await findParties(db, document) };
}

const summaryOf = (document: TaxDocument, hasIrn: boolean): TaxDocumentSummary => ({
  ...document,
  buyerName: document.buyer.name,
  eInvoice: hasIrn ? 'registered' : whyNoEInvoice(document, supplyOf(document).buyerGstin) ? 'none' : 'pending',
});

export async function listTaxDocuments(reader: Reader, input: Input<typeof portalRoutes.list>) {
  const { db } = reader;
  const { book, from = '', to = '9999' } = input;
  const wanted = db.selectFrom(book).where('date', '>=', from).where('date', '<=', to);
  const list = { table: book, wanted, byDate: true, callerAs: 'sellerOrgId', numbers: ['number'] } as const;
  const page = await pageOfTrade(reader, list, db.selectFrom(book).select('id'), input);
  const ids = page.items.map(({ id }) => id);
  const documents = await findTaxDocuments(db, ids);
  const irns = await db.selectFrom('eInvoices').select('documentId').where(anyOf('documentId', ids)).execute();
  const registered = new Set(irns.map(({ documentId }) => documentId));
  return { ...page, items: ids.map((id) => summaryOf(found(documents.get(id)), registered.has(id))) };
}

export async function getPortalState(reader: Reader, { id }: { id: string }): Promise<PortalState> {
  const filing = await findFiling(reader, id);
  const { document } = filing;
  function problemWith(make: (filing: Filing) => unknown) {
    try {
      make(filing);
      return null;
    } catch (error) {
      if (error instanceof Refusal) return error.sentence[reader.language];
      throw error;
    }
  }
  return {
    ...summaryOf(document, document.irn !== null),
    irn: document.irn,
    transport: document.transport,
    eWayBill: eWayBillNeed(document),
    eInvoiceProblem: problemWith(eInvoiceJson),
    eWayBillProblem: problemWith(eWayBillJson),
  };
}

const jsonFile =
  (title: string, make: (filing: Filing) => unknown) =>
  async (reader: Reader, { id }: { id: string }) => {
    const filing = await findFiling(reader, id);
    return new Download(
      `${title} ${filing.document.number}.json`,
      'application/json',
      JSON.stringify(make(filing), null, 1),
    );
  };

export const exportEInvoice = jsonFile('e-invoice', eInvoiceJson);
export const exportEWayBill = jsonFile('e-way bill', eWayBillJson);

function recordChange(tx: Command, { document: { id, number }, parties }: Filing): void {
  tx.concerns({ id, label: number, sellerOrgId: parties.sellerOrgId, buyerOrgId: parties.buyerOrgId });
  announce(tx, 'receivables', parties);
}

/** The document that a signed QR code describes. Its signature is the portal's to check, not ours. */
function readSignedQr(signedQr: string) {
  try {
    const { data } = JSON.parse(Buffer.from(signedQr.split('.')[1] ?? '', 'base64url').toString());
    return z.object({ DocNo: z.string(), Irn: z.string() }).parse(JSON.parse(data));
  } catch {
    return null;
  }
}

export async function saveIrn(tx: Command, { id, irn, signedQr, ackNo, ackDate }: Input<typeof portalRoutes.saveIrn>) {
  const filing = await findFiling(tx, id);
  const { document } = filing;
  const refusal = whyNoEInvoice(document, supplyOf(document).buyerGstin);
  if (refusal) throw refusal;
  const signed = readSignedQr(signedQr);
  if (signed && (signed.Irn.toLowerCase() !== irn || signed.DocNo.toUpperCase() !== document.number.toUpperCase()))
    throw portalRefusals.qrOfAnother().at('signedQr');

  await tx.db.lockName(`irn ${irn}`);
  const holder = await tx.db.selectFrom('eInvoices').select('documentId').where('irn', '=', irn).executeTakeFirst();
  if (holder && holder.documentId !== id) throw portalRefusals.irnTaken().at('irn');
  await tx.db.upsertRows(
    'eInvoices',
    [{ documentId: id, irn, signedQr, ackNo: ackNo ?? null, ackDate: ackDate ?? null }],
    {
      key: ['documentId'],
      set: ['irn', 'signedQr', 'ackNo', 'ackDate'],
    },
  );
  recordChange(tx, filing);
  return getPortalState(tx, { id });
}

export async function saveTransport(tx: Command, { id, ...transport }: Input<typeof portalRoutes.saveTransport>) {
  const filing = await findFiling(tx, id);
  if (eWayBillNeed(filing.document) === 'none') throw portalRefusals.movesNoGoods();
  await tx.db.upsertRows('consignments', [{ invoiceId: id, transport }], { key: ['invoiceId'], set: ['transport'] });
  recordChange(tx, filing);
  return getPortalState(tx, { id });
}
