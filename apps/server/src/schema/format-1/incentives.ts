export const incentiveTables = {};
