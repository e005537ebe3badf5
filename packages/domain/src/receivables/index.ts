export * from './accounts';
export * from './billing';
export * from './credit';
export * from './invoices';
export * from './numbering';
export * from './payment-reports';
export * from './payments';
export * from './spread';
