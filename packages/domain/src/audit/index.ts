export * from './audit';
export * from './details';
