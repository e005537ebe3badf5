export const fieldTables = {};
