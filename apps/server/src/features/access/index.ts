export * from './parties';
export * from './visibility';
