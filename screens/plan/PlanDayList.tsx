import { useScrollToTop } from '@react-navigation/native';
import clsx from 'clsx';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';
import { RetryMessage } from '../../components/RetryMessage';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { type CalendarDate, listWeekDates } from '../../domain/plan/calendarDates';
import { getDayEntries } from '../../domain/plan/planEntries';
import type { PlanEntry } from '../../domain/plan/types';
import { GRID_EDGE_PADDING } from '../../hooks/useGridColumnCount';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { usePlanEntriesQuery } from '../../hooks/usePlan';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { GUTTER } from '../../theme/layout';
import { useWidthClass } from '../../theme/widthClass';
import { LibrarySyncNotice } from '../sync/LibrarySyncNotice';
import { PlanDayColumn } from './PlanDayColumn';
import { PlanDayRow } from './PlanDayRow';

/** Keeps the top shadow of a day's card in view. */
const TOP_PADDING = 6;
/** At the default text size, the least width that fits seven day columns. */
const MIN_SINGLE_ROW_WIDTH = 1100;

interface PlanDayListProps {
  weekStart: CalendarDate;
  today: CalendarDate;
  onAdd: (date: CalendarDate) => void;
  onOpenMenu: (entry: PlanEntry) => void;
}

/** The days of one week, scrolled to today when they first appear. Key it by `weekStart`. */
export function PlanDayList({
  weekStart,
  today,
  onAdd,
  onOpenMenu,
}: PlanDayListProps): ReactElement {
  const entriesQuery = usePlanEntriesQuery(weekStart);
  const paddingBottom = useTabBarInset();
  // A rotated phone is wide, but too short for a day's column.
  const isWindowShort = useIsWindowShort();
  const isGrid = useWidthClass() === 'wide' && !isWindowShort;
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width >= MIN_SINGLE_ROW_WIDTH * fontScale;
  const PlanDay = isGrid ? PlanDayColumn : PlanDayRow;
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const hasScrolledRef = useRef(false);
  useScrollToTop(scrollViewRef);

  function scrollToRowOnce({ nativeEvent }: LayoutChangeEvent): void {
    if (!hasScrolledRef.current) {
      hasScrolledRef.current = true;
      scrollViewRef.current?.scrollTo({ y: nativeEvent.layout.y - TOP_PADDING, animated: false });
    }
  }

  function renderDay(date: CalendarDate): ReactElement {
    const isToday = date === today;
    const entries = entriesQuery.data && getDayEntries(entriesQuery.data, date);
    return (
      <View
        // A new key once loaded makes today's row report its final offset.
        key={entries ? date : `loading-${date}`}
        onLayout={isToday && entries ? scrollToRowOnce : undefined}
        className={
          isGrid ? clsx('mb-5 px-[7px]', isSingleRow ? 'w-[14.28%]' : 'w-1/4') : 'mb-2.5 w-full'
        }
      >
        <PlanDay
          date={date}
          isToday={isToday}
          entries={entries}
          onAdd={() => onAdd(date)}
          onOpenMenu={onOpenMenu}
        />
      </View>
    );
  }

  return (
    <ScrollView ref={scrollViewRef} refreshControl={<SyncRefreshControl />}>
      <View
        className="flex-row flex-wrap"
        style={{
          paddingTop: TOP_PADDING,
          paddingBottom,
          paddingHorizontal: isGrid ? GRID_EDGE_PADDING : GUTTER,
        }}
      >
        <View className={clsx('w-full', isGrid && 'px-[7px]')}>
          <LibrarySyncNotice className="mb-2.5" />
          {entriesQuery.isError && (
            <RetryMessage title="Couldn’t load your plan" onRetry={entriesQuery.refetch} />
          )}
        </View>
        {!entriesQuery.isError && listWeekDates(weekStart).map(renderDay)}
      </View>
    </ScrollView>
  );
}
