import { Fragment, memo, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCurrentDay } from '../../hooks/useNow';
import { useOpenEvent } from '../../hooks/useOpenEvent';
import { nearDayText } from '../../i18n/dates';
import { comesBefore, useHistoryPage, type HistoryFilter, type HistoryKey } from '../../store/insights';
import EventRow from '../events/EventRow';
import Loaded from '../ui/Loaded';
import Txt from '../ui/Txt';

const PAGE_ROWS = 15;
const USUAL_ROW_HEIGHT = 84;

export interface PageMark {
  /** The last row of the page before. */
  after?: HistoryKey;
}

/** A page that comes back into the window keeps its room while it reads, so the list does not jump. */
const heights = new WeakMap<PageMark, number>();

interface HistoryPageProps {
  filter: HistoryFilter;
  mark: PageMark;
  /** Its last row, once a page follows it. */
  until?: HistoryKey;
  /** It has more rows than a page holds: a new page should begin after `last`. */
  onOverflow: (mark: PageMark, last: HistoryKey) => void;
  empty?: ReactElement;
}

function HistoryPage({ filter, mark, until, onOverflow, empty }: HistoryPageProps) {
  const today = useCurrentDay();
  const openEvent = useOpenEvent();
  const query = useHistoryPage({ filter, after: mark.after, count: PAGE_ROWS + 1 });
  // The last answer stays up while a search is typed.
  const page = query.data;
  const own = page?.rows.filter((row) => !until || !comesBefore(until, row)) ?? [];
  const last = query.currentData && own.length > PAGE_ROWS ? own[PAGE_ROWS - 1] : undefined;

  useEffect(() => {
    if (last) onOverflow(mark, { day: last.day, startMs: last.startMs, id: last.id });
  }, [last, mark, onOverflow]);

  if (query.isError) return <Loaded query={query}>{() => null}</Loaded>;
  if (!page) return <View style={{ height: heights.get(mark) ?? PAGE_ROWS * USUAL_ROW_HEIGHT }} />;
  if (page.rows.length === 0) return empty;
  return (
    <View
      testID="history-page"
      onLayout={({ nativeEvent }) => nativeEvent.layout.height > 0 && heights.set(mark, nativeEvent.layout.height)}
    >
      {own.slice(0, PAGE_ROWS).map(({ day, event }, index) => (
        <Fragment key={`${day} ${event.id}`}>
          {(index === 0 ? page.opensDay : day !== own[index - 1]?.day) && (
            <Txt variant="strong" tone="muted" heading={2} className="px-1 pb-1 pt-5">
              {nearDayText(day, today)}
            </Txt>
          )}
          <View className="pt-2">
            <EventRow event={event} links={page.links[event.id]} day={day} onOpen={openEvent} />
          </View>
        </Fragment>
      ))}
    </View>
  );
}

export default memo(HistoryPage);
