import { who } from '@dms/domain/core';
import {
  mdiBankOutline,
  mdiCashCheck,
  mdiCashClock,
  mdiCashMultiple,
  mdiNotebookOutline,
  mdiReceiptTextOutline,
} from '@mdi/js';
import { defineFeature } from '../../platform';

export { useBillingGate } from './BillingGate';
export { useBatchText } from './useBatchText';
export { useBilledQuantity } from './useBilledQuantity';
export { usePartyColumn } from './usePartyColumn';

declare global {
  interface Screens {
    Invoices: { direction?: string; status?: string; orgId?: string; from?: string; to?: string } | undefined;
    Invoice: { id: string };
    Payments: undefined;
    Payment: { id: string };
    ReceivePayment: { buyerOrgId: string };
    SetOff: { buyerOrgId: string };
    PaymentReports: { status?: string; direction?: string; buyerOrgId?: string } | undefined;
    PaymentReport: { id: string };
    ReportPayment: { buyerOrgId?: string; sellerOrgId?: string; invoiceId?: string } | undefined;
    Account: { sellerOrgId: string; buyerOrgId: string };
    OwnAccount: undefined;
    Collections: { territory?: string; overdue?: string } | undefined;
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
    Collections: {
      path: 'collections',
      title: ['Collections', 'वसूली'],
      roles: [...who.sellers, ...who.rep],
      menu: { group: 'money', icon: mdiCashClock },
      load: () => import('./CollectionsScreen'),
    },
    Account: {
      path: 'accounts/:sellerOrgId/:buyerOrgId',
      title: ['Statement', 'खाता'],
      roles: who.traders,
      parent: 'Invoices',
      load: () => import('./AccountScreen'),
    },
    OwnAccount: {
      path: 'account',
      title: ['What you owe', 'आपका खाता'],
      roles: who.partners,
      menu: { group: 'money', icon: mdiNotebookOutline },
      load: () => import('./OwnAccountScreen'),
    },
    Payments: {
      path: 'payments',
      title: ['Payments', 'भुगतान'],
      roles: who.traders,
      menu: { group: 'money', icon: mdiCashMultiple },
      load: () => import('./PaymentsScreen'),
    },
    Payment: {
      path: 'payments/:id',
      title: ['Receipt', 'रसीद'],
      roles: who.traders,
      parent: 'Payments',
      load: () => import('./PaymentScreen'),
    },
    ReceivePayment: {
      path: 'collections/:buyerOrgId/receipt',
      title: ['Record payment', 'भुगतान दर्ज करें'],
      roles: who.sellers,
      parent: 'Collections',
      load: () => import('./ReceivePaymentScreen'),
    },
    SetOff: {
      path: 'collections/:buyerOrgId/set-off',
      title: ['Set against bills', 'बिलों पर लगाएँ'],
      roles: who.sellers,
      parent: 'Collections',
      load: () => import('./SetOffScreen'),
    },
    PaymentReports: {
      path: 'reported-payments',
      title: ['Reported payments', 'भुगतान की सूचनाएँ'],
      roles: who.everyone,
      menu: { group: 'money', icon: mdiCashCheck },
      load: () => import('./PaymentReportsScreen'),
    },
    PaymentReport: {
      path: 'reported-payments/:id',
      title: ['Reported payment', 'भुगतान की सूचना'],
      roles: who.everyone,
      parent: 'PaymentReports',
      load: () => import('./PaymentReportScreen'),
    },
    ReportPayment: {
      path: 'pay',
      title: ['Report a payment', 'भुगतान की सूचना दें'],
      roles: [...who.partners, ...who.rep],
      parent: 'PaymentReports',
      load: () => import('./ReportPaymentScreen'),
    },
    BillingSettings: {
      path: 'billing-settings',
      title: ['Billing settings', 'बिलिंग सेटिंग'],
      roles: who.sellers,
      when: (me) => !me.staff,
      menu: { group: 'account', icon: mdiBankOutline },
      load: () => import('./BillingSettingsScreen'),
    },
  },
});
