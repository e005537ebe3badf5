import { FlashList } from '@shopify/flash-list';
import type { VirtualListProps } from './virtualListProps';

// Holding the position would hide a new record that arrives at the top.
const position = { disabled: true };

export function VirtualList<Item>({ pinHeader: _, ...props }: VirtualListProps<Item>) {
  return <FlashList keyboardShouldPersistTaps="handled" maintainVisibleContentPosition={position} {...props} />;
}
