export * from './batches';
export * from './levels';
export * from './refusals';
export * from './stock';
