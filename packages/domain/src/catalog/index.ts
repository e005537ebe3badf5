export * from './catalog';
export * from './copy';
export * from './mrp';
export * from './prices';
export * from './products';
export * from './search';
export * from './stock-digest';
