export * from './schemes';
export * from './terms';
