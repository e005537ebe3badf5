export const limits = {
  linesPerOrder: 2_000,
  piecesPerLine: 1_000_000,
  /** ₹100 crore */
  documentPaise: 100_000_000_000,
  pageSize: 200,
  uploadBytes: 5 * 1024 * 1024,
};
