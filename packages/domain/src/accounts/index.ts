export * from './orgs';
export * from './proposals';
export * from './sessions';
export * from './users';
