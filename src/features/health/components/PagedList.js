import { useMemo } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { QueryContent, useContentStyle } from '../../../components/ui';

/**
 * A virtualised list of the records of an infinite `query`, which reads the next page near its end.
 * `renderRecord(record, { isFirst, isLast })` includes the space around the record.
 *
 * `query` must not come from useFocusedQuery: a write discards the pages of a skipped query, so
 * editing an old record would lose the scroll position.
 */
export function PagedList({ label, query, header, emptyState, renderRecord }) {
  const contentStyle = useContentStyle({ hasFloatingButton: true });
  const pages = query.isError ? undefined : query.data?.pages;
  const records = useMemo(() => pages?.flatMap((page) => page.records) ?? [], [pages]);

  function loadNextPage() {
    if (query.hasNextPage) {
      query.fetchNextPage();
    }
  }

  return (
    <FlatList
      role="group"
      aria-label={label}
      data={records}
      renderItem={({ item, index }) =>
        renderRecord(item, { isFirst: index === 0, isLast: index === records.length - 1 })
      }
      ListHeaderComponent={header}
      ListEmptyComponent={<QueryContent query={query}>{() => emptyState}</QueryContent>}
      onEndReached={loadNextPage}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 0 },
});
