export * from './documents';
export * from './upi';
