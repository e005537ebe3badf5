import { useState, type ReactNode } from 'react';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { space, textScale, useIsWide } from '../theme';

export interface Column<Item> {
  title: string;
  cell(item: Item): ReactNode;
  /**
   * Its place in a narrow row. The first column is the title, and the others are subtitles unless they say otherwise.
   * `fact` is a subtitle that repeats the column's title, `footnote` is a fact on a line under the rest, and `below` takes the row's whole width.
   */
  phone?: 'title' | 'subtitle' | 'fact' | 'footnote' | 'value' | 'status' | 'below' | 'hidden';
  align?: 'right';
  flex?: number;
  width?: number;
}

export const sizeOf = (
  { width, flex, align }: Column<never>,
  index: number,
  columns: readonly Column<never>[],
): ViewStyle => ({
  // Figures would otherwise run into the words that follow them.
  marginLeft: !align && columns[index - 1]?.align ? space.lg : 0,
  ...(width ? { width: width * textScale } : { flex: flex ?? (index === 0 ? 2 : 1), minWidth: 0 }),
  alignItems: align === 'right' ? 'flex-end' : 'stretch',
});

const CELL_WIDTH = 110;

/** Whether the columns fit side by side in the view that takes `onLayout`. */
export function useFitsTable(columns: readonly Column<never>[]) {
  const wide = useIsWide();
  const [width, setWidth] = useState<number>();
  const needed = columns.reduce((sum, column) => sum + (column.width ?? CELL_WIDTH), CELL_WIDTH);
  // A covered screen measures 0 in a browser.
  const onLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => layout.width > 0 && setWidth(layout.width);
  return { asTable: wide && (width === undefined || width >= needed * textScale), onLayout };
}
