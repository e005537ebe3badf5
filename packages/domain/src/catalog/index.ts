export * from './catalog';
export * from './products';
export * from './prices';
