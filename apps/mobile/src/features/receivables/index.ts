import { who } from '@dms/domain/core';
import { mdiReceiptTextOutline } from '@mdi/js';
import { defineFeature } from '../../platform';

declare global {
  interface Screens {
    Invoices: { direction?: string; status?: string; orgId?: string; from?: string; to?: string } | undefined;
    Invoice: { id: string };
    Payment: { id: string };
    PaymentReports: undefined;
    PaymentReport: { id: string };
    ReportPayment: { buyerOrgId?: string; invoiceId?: string } | undefined;
    Account: { sellerOrgId: string; buyerOrgId: string };
    Collections: undefined;
    BillingSettings: undefined;
  }
}

export const receivablesFeature = defineFeature({
  screens: {
    Invoices: {
      path: 'invoices',
      title: ['Invoices', 'बिल'],
      roles: who.traders,
      menu: { group: 'money', icon: mdiReceiptTextOutline },
      load: () => import('./InvoicesScreen'),
    },
    Invoice: {
      path: 'invoices/:id',
      title: ['Invoice', 'बिल'],
      roles: who.traders,
      parent: 'Invoices',
      load: () => import('./InvoiceScreen'),
    },
  },
});
