export * from './dashboard';
export * from './periods';
export * from './sales';
