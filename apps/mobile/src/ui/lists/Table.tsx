import { StyleSheet, View } from 'react-native';
import { useFitsTable, type Column } from './columns';
import { RecordRow, TableHead } from './RecordRow';

interface Props<Item> {
  items: readonly Item[];
  columns: readonly Column<Item>[];
  onOpen?: (item: Item) => void;
}

/** A few rows inside a screen that scrolls. Long lists belong in `RecordList` or `LinesList`. */
export function Table<Item>({ items, columns, onOpen }: Props<Item>) {
  const { asTable, onLayout } = useFitsTable(columns);
  return (
    <View onLayout={onLayout} style={{ marginBottom: -StyleSheet.hairlineWidth }}>
      {asTable && <TableHead columns={columns} />}
      {items.map((item, index) => (
        <RecordRow
          key={index}
          item={item}
          columns={columns}
          asTable={asTable}
          onPress={onOpen && (() => onOpen(item))}
        />
      ))}
    </View>
  );
}
