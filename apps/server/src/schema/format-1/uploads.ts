export const uploadTables = {};
