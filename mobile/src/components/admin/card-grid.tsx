import { useDeferredValue, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';
import { Notice } from '@/components/ui/notice';
import { pageColumn } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import { matching } from './search';
import { SearchBox } from './search-box';

const SEARCH_FROM = 9;
const CARD_WIDTH = 350;

interface Props<Item> {
  items: Item[];
  searchLabel: string;
  textOf: (item: Item) => string;
  renderCard: (item: Item) => ReactElement;
  /** Why the last refresh failed, if it did. */
  refreshError: Error | null;
  lead?: ReactNode;
}

/** Cards in as many columns as fit. Only those near the screen are drawn. */
export function CardGrid<Item extends { id: string }>({
  items,
  searchLabel,
  textOf,
  renderCard,
  refreshError,
  lead,
}: Props<Item>) {
  const [search, setSearch] = useState('');
  // The typed letter shows first, and the cards follow.
  const settledSearch = useDeferredValue(search);
  const { width, fontScale } = useWindowDimensions();
  const searchable = items.length >= SEARCH_FROM || search !== '';
  const columns = Math.max(1, Math.min(3, Math.floor((width - 40) / (CARD_WIDTH * fontScale))));
  return (
    <FlatList
      key={columns}
      numColumns={columns}
      data={matching(items, settledSearch, textOf)}
      keyExtractor={({ id }) => id}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...pageColumn(), paddingHorizontal: 14, paddingBottom: 18 }}
      renderItem={({ item }) => (
        <View style={{ width: `${100 / columns}%`, padding: 6 }}>{renderCard(item)}</View>
      )}
      ListHeaderComponent={
        <View className={`gap-3 px-1.5 ${searchable || lead || refreshError ? 'py-1.5' : ''}`}>
          <Notice mood="warn">
            {refreshError && `This list may be out of date. ${refreshError.message}`}
          </Notice>
          {lead}
          {searchable && <SearchBox label={searchLabel} value={search} onChangeText={setSearch} />}
        </View>
      }
      ListEmptyComponent={
        <Text tone="quiet" className="py-10 text-center">
          Nothing matches. Try fewer letters.
        </Text>
      }
    />
  );
}
