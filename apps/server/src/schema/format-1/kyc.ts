export const kycTables = {};
