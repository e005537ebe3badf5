export * from './kyc';
