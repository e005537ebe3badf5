export const sheetTables = {};
