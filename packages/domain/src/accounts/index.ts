export * from './orgs';
export * from './sessions';
export * from './users';
