import { FlatList } from 'react-native';
import type { VirtualListProps } from './virtualListProps';

/** FlashList reuses rows out of order, which in a browser scrambles the Tab key and screen readers. */
export function VirtualList<Item>({ pinHeader, onEndReached, ...props }: VirtualListProps<Item>) {
  return (
    <FlatList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={16}
      maxToRenderPerBatch={5}
      windowSize={5}
      stickyHeaderIndices={pinHeader ? [0] : undefined}
      onEndReachedThreshold={1}
      onEndReached={() => onEndReached?.()}
      {...props}
    />
  );
}
