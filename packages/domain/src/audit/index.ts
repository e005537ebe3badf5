export * from './audit';
export * from './deeds';
export * from './details';
