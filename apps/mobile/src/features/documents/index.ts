import { who } from '@dms/domain/core';
import { mdiBookOpenOutline } from '@mdi/js';
import { defineFeature } from '../../platform';

export { PortalSections } from './PortalSections';
export { PrintButton } from './PrintButton';

declare global {
  interface Screens {
    Accountant: undefined;
    TaxDocuments: { book?: string; from?: string; to?: string } | undefined;
    TaxDocument: { id: string };
  }
}

export const documentsFeature = defineFeature({
  screens: {
    Accountant: {
      path: 'accountant',
      title: ['For the accountant', 'अकाउंटेंट के लिए'],
      roles: who.traders,
      menu: { group: 'money', icon: mdiBookOpenOutline },
      load: () => import('./AccountantScreen'),
    },
    TaxDocuments: {
      path: 'tax-documents',
      title: ['E-invoices and e-way bills', 'ई-इनवॉइस और ई-वे बिल'],
      roles: who.sellers,
      parent: 'Accountant',
      load: () => import('./TaxDocumentsScreen'),
    },
    TaxDocument: {
      path: 'tax-documents/:id',
      title: ['Tax document', 'कर दस्तावेज़'],
      roles: who.sellers,
      parent: 'TaxDocuments',
      load: () => import('./TaxDocumentScreen'),
    },
  },
});
