export const returnTables = {};
