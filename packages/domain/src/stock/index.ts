export * from './levels';
export * from './stock';
