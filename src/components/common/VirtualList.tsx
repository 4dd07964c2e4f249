import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, useEffect, useRef } from 'react';

export type ListItem = { key: string; type: string };

type Props<Item> = Pick<
  LegendListProps<Item>,
  | 'ListHeaderComponent'
  | 'refreshControl'
  | 'stickyHeaderIndices'
  | 'keyboardDismissMode'
  | 'keyboardShouldPersistTaps'
  | 'maintainVisibleContentPosition'
> & {
  items: readonly Item[];
  /** Must be defined outside a component, so that its identity is constant. */
  renderItem(info: { item: Item }): ReactElement;
  /** The list returns to its top when this value changes. */
  scrollResetKey?: string;
};

const LIST_STYLE = { flex: 1 };
const CONTENT_STYLE = { paddingLeft: 16, paddingRight: 16, paddingBottom: 24 };
const ESTIMATED_ROW_HEIGHT = 64;

const getItemKey = (item: ListItem): string => item.key;
const getItemType = (item: ListItem): string => item.type;

function areItemsEqual(first: Record<string, unknown>, second: Record<string, unknown>): boolean {
  return Object.keys(first).every((field) => first[field] === second[field]);
}

/** A recycling list in which a row renders again only when a field of its item changes. */
export function VirtualList<Item extends ListItem>({
  items,
  scrollResetKey,
  ...props
}: Props<Item>): ReactElement {
  const listRef = useRef<LegendListRef>(null);
  useEffect(() => {
    const list = listRef.current;
    if (list && list.getState().scroll > 0)
      void list.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <LegendList
      ref={listRef}
      recycleItems
      data={items}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      itemsAreEqual={areItemsEqual}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT}
      style={LIST_STYLE}
      contentContainerStyle={CONTENT_STYLE}
      {...props}
    />
  );
}
