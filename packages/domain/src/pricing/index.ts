export * from './apportion';
export * from './offers';
export * from './price-order';
export * from './tax';
