export * from './ordering';
export * from './orders';
export * from './status';
