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

export const receivablesFeature = defineFeature({ screens: {} });
