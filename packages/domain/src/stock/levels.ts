/** From best to worst. */
export const stockLevels = ['ok', 'low', 'out'] as const;
export type StockLevel = (typeof stockLevels)[number];

export const availableOf = (item: { onHand: number; reserved: number }): number => item.onHand - item.reserved;

export function levelOf(item: { onHand: number; reserved: number; reorderLevel: number }): StockLevel {
  const available = availableOf(item);
  if (available === 0) return 'out';
  return available <= item.reorderLevel ? 'low' : 'ok';
}

export const isWorse = (level: StockLevel, than: StockLevel): boolean =>
  stockLevels.indexOf(level) > stockLevels.indexOf(than);
