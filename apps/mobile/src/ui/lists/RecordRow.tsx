import { memo, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { Summary } from '../Summary';
import { Text, Words } from '../Text';
import { browserTextScale, isCramped, space, TARGET, useColors } from '../theme';
import { sizeOf, type Column } from './columns';

interface CellsProps<Item> {
  item: Item;
  columns: readonly Column<Item>[];
  onPress?: () => void;
}

const isText = (cell: ReactNode) => typeof cell === 'string' || typeof cell === 'number';
const isShown = (cell: ReactNode) => cell != null && cell !== '' && cell !== false;

const LONGEST_UNBROKEN = 20;

/** A line wraps between its facts, not inside a date or a quantity. */
const inOneLine = (facts: ReactNode[]) =>
  facts
    .map(String)
    .map((fact) => (isCramped || fact.length > LONGEST_UNBROKEN ? fact : fact.replaceAll(' ', '\u00A0')))
    .join(' · ');

/** The whole row takes a tap, but only its title is a button, so that the row may hold controls of its own. */
function Title({ children, onPress }: { children: ReactNode; onPress?: () => void }) {
  const title = <Words variant={onPress ? 'strong' : 'body'}>{children}</Words>;
  return onPress ? (
    <Pressable role="button" onPress={onPress}>
      {title}
    </Pressable>
  ) : (
    title
  );
}

function TableCells<Item>({ item, columns, onPress }: CellsProps<Item>) {
  return (
    <View style={styles.cells}>
      {columns.map((column, index) => (
        <View key={index} style={sizeOf(column, index, columns)}>
          {index === 0 ? (
            <Title onPress={onPress}>{column.cell(item)}</Title>
          ) : (
            <Words align={column.align} style={styles.cell}>
              {column.cell(item)}
            </Words>
          )}
        </View>
      ))}
    </View>
  );
}

function CompactCells<Item>({ item, columns, onPress }: CellsProps<Item>) {
  const cellsAt = (...places: Column<Item>['phone'][]) =>
    columns.flatMap(({ title, cell: cellOf, phone }, index) => {
      if (!places.includes(phone ?? (index === 0 ? 'title' : 'subtitle'))) return [];
      const cell = cellOf(item);
      if (!isShown(cell)) return [];
      return [(phone === 'fact' || phone === 'footnote') && isText(cell) ? `${title} ${cell}` : cell];
    });
  const subtitles = cellsAt('subtitle', 'fact');
  return (
    <View style={styles.compact}>
      <Summary
        end={
          <>
            {cellsAt('value').map((cell, index) => (
              <Words key={index} variant="strong" align="right">
                {cell}
              </Words>
            ))}
            {cellsAt('status').map((cell, index) => (
              <Words key={index} variant="small" align="right">
                {cell}
              </Words>
            ))}
          </>
        }
      >
        {cellsAt('title').map((cell, index) => (
          <Title key={index} onPress={onPress}>
            {cell}
          </Title>
        ))}
        <Words variant="small">{inOneLine(subtitles.filter(isText))}</Words>
        {subtitles.map((cell, index) => !isText(cell) && <Words key={index}>{cell}</Words>)}
      </Summary>
      <Words variant="small" style={styles.footnote}>
        {inOneLine(cellsAt('footnote'))}
      </Words>
      {cellsAt('below').map((cell, index) => (
        <Words key={index} variant="small">
          {cell}
        </Words>
      ))}
    </View>
  );
}

interface Props<Item> extends CellsProps<Item> {
  asTable: boolean;
  highlighted?: boolean;
  checkbox?: ReactNode;
}

function PlainRow<Item>({ asTable, highlighted, checkbox, ...cells }: Props<Item>) {
  const colors = useColors();
  const look = (lit?: boolean) => [
    styles.row,
    checkbox ? styles.ticked : null,
    { borderColor: colors.line, backgroundColor: lit ? colors.selected : colors.surface },
  ];
  const content = (
    <>
      {checkbox}
      {asTable ? <TableCells {...cells} /> : <CompactCells {...cells} />}
    </>
  );
  if (!cells.onPress)
    return (
      <View testID="row" style={look(highlighted)}>
        {content}
      </View>
    );
  return (
    <Pressable
      testID="row"
      accessible={false}
      tabIndex={-1}
      onPress={cells.onPress}
      style={({ pressed, hovered }) => look(highlighted || pressed || hovered)}
    >
      {content}
    </Pressable>
  );
}

/** A list that keeps its `columns` from one render to the next redraws only the rows that changed. */
export const RecordRow = memo(
  PlainRow,
  ({ item: before, ...rest }, { item, ...next }) => shallow(before, item) && shallow(rest, next),
) as typeof PlainRow;

export function TableHead({ columns, checkbox }: { columns: readonly Column<never>[]; checkbox?: ReactNode }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.row,
        styles.head,
        checkbox ? styles.ticked : null,
        { borderColor: colors.outline, backgroundColor: colors.surface },
      ]}
    >
      {checkbox}
      <View style={styles.cells}>
        {columns.map((column, index) => (
          <View key={index} style={sizeOf(column, index, columns)}>
            <Text variant="label" tone="muted" align={column.align}>
              {column.title}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TARGET,
    paddingHorizontal: space.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  head: { minHeight: 40 },
  ticked: { paddingLeft: space.xs },
  cells: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.lg, paddingVertical: space.sm },
  cell: { fontSize: 15 * browserTextScale },
  compact: { flex: 1, paddingVertical: space.md, gap: space.sm },
  footnote: { marginTop: -space.xs },
});
