export * from './from-purchases';
export * from './from-sales';
export * from './suggestions';
