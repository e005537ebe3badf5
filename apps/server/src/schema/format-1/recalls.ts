export const recallTables = {};
