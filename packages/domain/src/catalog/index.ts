export * from './catalog';
export * from './products';
