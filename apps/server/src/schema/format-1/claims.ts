export const claimTables = {};
