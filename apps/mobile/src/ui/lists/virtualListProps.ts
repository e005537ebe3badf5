import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

export interface VirtualListProps<Item> {
  data: readonly Item[];
  keyExtractor(item: Item, index: number): string;
  renderItem(info: { item: Item }): ReactElement;
  ListHeaderComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
  ListFooterComponent?: ReactElement | null;
  refreshControl?: ReactElement<RefreshControlProps>;
  onEndReached?: () => void;
  /** Keeps the header in view, in a browser. */
  pinHeader?: boolean;
}
