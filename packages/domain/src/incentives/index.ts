export * from './incentives';
export * from './rules';
export * from './slabs';
