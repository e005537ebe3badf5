export const documentTables = {};
