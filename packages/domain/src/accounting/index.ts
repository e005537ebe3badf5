export * from './books';
export * from './portals';
export * from './units';
