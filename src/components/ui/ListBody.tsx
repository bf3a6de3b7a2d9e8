import type { ReactElement } from 'react';
import { FlatList } from 'react-native';
import { usePageScroll, type Refresh } from './usePageScroll';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  refresh?: Refresh;
}

/** A screen's content when it is one long list, of which only the visible part is drawn. */
export function ListBody<Item>({
  items,
  keyOf,
  renderItem,
  empty,
  header,
  footer,
  refresh,
}: Props<Item>): ReactElement {
  const pageScroll = usePageScroll(refresh);
  return (
    <FlatList
      {...pageScroll}
      keyboardDismissMode="on-drag"
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => renderItem(item)}
      ListEmptyComponent={empty}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
    />
  );
}
