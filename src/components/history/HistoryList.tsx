import { useCallback, useState, type ReactElement } from 'react';
import { FlatList, Keyboard } from 'react-native';

import type { HistoryFilter, HistoryKey } from '../../store/insights';
import HistoryPage, { type PageMark } from './HistoryPage';

interface HistoryListProps {
  /** Keep it the same between renders: a new one starts the list again. */
  filter: HistoryFilter;
  header: ReactElement;
  empty: ReactElement;
}

const firstPages = (filter: HistoryFilter) => ({ filter, marks: [{}] as PageMark[] });

/**
 * The list's items are pages, and it holds only where each begins. A page reads its rows while it is near the window
 * and lets them go when it leaves, so memory stays flat however far the list is scrolled.
 */
export default function HistoryList({ filter, header, empty }: HistoryListProps) {
  const [pages, setPages] = useState(() => firstPages(filter));
  if (pages.filter !== filter) setPages(firstPages(filter));

  const split = useCallback((mark: PageMark, after: HistoryKey) => {
    setPages((known) => {
      const next = known.marks.indexOf(mark) + 1;
      if (next === 0 || JSON.stringify(known.marks[next]?.after) === JSON.stringify(after)) return known;
      return { ...known, marks: [...known.marks.slice(0, next), { after }, ...known.marks.slice(next)] };
    });
  }, []);

  return (
    <FlatList
      data={pages.marks}
      keyExtractor={({ after }) => (after ? `${after.day} ${after.startMs} ${after.id}` : filter.childId)}
      renderItem={({ item, index }) => (
        <HistoryPage
          filter={pages.filter}
          mark={item}
          until={pages.marks[index + 1]?.after}
          onOverflow={split}
          empty={index === 0 ? empty : undefined}
        />
      )}
      ListHeaderComponent={header}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      // In a browser `keyboardDismissMode` acts on any scroll, also the one that a shorter list of results causes.
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerClassName="px-5 pb-6"
    />
  );
}
