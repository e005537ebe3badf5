import type { Input } from '@dms/domain/core';
import type { documentRoutes } from '@dms/domain/documents';
import type { Reader } from '../../../platform/commands';
import { findOrg } from '../../access';
import { pdfOf } from '../pdf/sheet';
import { visibleDocument, visibleDocuments, type FullDocument } from '../tax-documents';
import { copyNames, taxDocumentPaper } from './tax-document';

async function copiesOf({ db }: Reader, document: FullDocument, copies: number) {
  const seller = await findOrg(db, document.sellerOrgId);
  return copyNames.slice(0, copies).map((copyName) => taxDocumentPaper(document, seller, copyName));
}

export async function invoice(reader: Reader, { id, copies }: Input<typeof documentRoutes.invoice>) {
  const document = await visibleDocument(reader, 'invoices', id);
  return pdfOf(document.number, await copiesOf(reader, document, copies));
}

export async function creditNote(reader: Reader, { id }: { id: string }) {
  const document = await visibleDocument(reader, 'creditNotes', id);
  return pdfOf(document.number, await copiesOf(reader, document, 1));
}

export async function invoices(reader: Reader, { invoiceIds, copies }: Input<typeof documentRoutes.invoices>) {
  async function* papers() {
    for await (const document of visibleDocuments(reader, 'invoices', invoiceIds))
      yield* await copiesOf(reader, document, copies);
  }
  return pdfOf(`Invoices ${reader.today}`, papers());
}
