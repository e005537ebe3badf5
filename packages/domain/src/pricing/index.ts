export * from './apportion';
export * from './most-within';
export * from './offers';
export * from './price-order';
export * from './tax';
