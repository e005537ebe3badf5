export * from './credit';
export * from './invoices';
export * from './numbering';
export * from './payments';
