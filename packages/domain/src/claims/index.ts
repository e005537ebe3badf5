export * from './claims';
export * from './settlement';
