export * from './cells';
export * from './dates';
export * from './headers';
export * from './imports';
export * from './kinds';
export * from './refusals';
