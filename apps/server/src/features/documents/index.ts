import { documentRoutes } from '@dms/domain/documents';
import { download, type Feature } from '../../platform/commands';

export * from './tax-documents';

// The PDF library and its fonts load with the first print, so that the server starts small.
const papers = () => import('./papers');

export const documents: Feature = {
  endpoints: [
    download(documentRoutes.invoice, async (...call) => (await papers()).invoice(...call)),
    download(documentRoutes.invoices, async (...call) => (await papers()).invoices(...call)),
    download(documentRoutes.creditNote, async (...call) => (await papers()).creditNote(...call)),
    download(documentRoutes.deliveryNote, async (...call) => (await papers()).deliveryNote(...call)),
    download(documentRoutes.pickList, async (...call) => (await papers()).pickList(...call)),
    download(documentRoutes.loadSheet, async (...call) => (await papers()).loadSheet(...call)),
    download(documentRoutes.receipt, async (...call) => (await papers()).receipt(...call)),
    download(documentRoutes.statement, async (...call) => (await papers()).statement(...call)),
  ],
};
