export * from './measures';
export * from './network';
