export * from './beats';
export * from './targets';
export * from './visits';
