export * from './parties';
export * from './visibility';
export * from './trade-list';
