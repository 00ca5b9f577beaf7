import { useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, View } from 'react-native';
import { RetryMessage } from '../../components/RetryMessage';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { type CalendarDate, listWeekDates } from '../../domain/plan/calendarDates';
import { getDayEntries } from '../../domain/plan/planEntries';
import type { PlanEntry } from '../../domain/plan/types';
import { usePlanEntriesQuery } from '../../hooks/usePlan';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { LibrarySyncNotice } from '../sync/LibrarySyncNotice';
import { PlanDay } from './PlanDay';
import { PlanDaySkeleton } from './PlanDaySkeleton';

/** Keeps the top shadow of a day's card in view. */
const TOP_PADDING = 6;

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
    if (!entriesQuery.data) {
      return <PlanDaySkeleton key={date} date={date} isToday={isToday} />;
    }
    return (
      <View key={date} onLayout={isToday ? scrollToRowOnce : undefined}>
        <PlanDay
          date={date}
          isToday={isToday}
          entries={getDayEntries(entriesQuery.data, date)}
          onAdd={() => onAdd(date)}
          onOpenMenu={onOpenMenu}
        />
      </View>
    );
  }

  return (
    <ScrollView ref={scrollViewRef} refreshControl={<SyncRefreshControl />}>
      <View className="gap-2.5 px-gutter" style={{ paddingTop: TOP_PADDING, paddingBottom }}>
        <LibrarySyncNotice />
        {entriesQuery.isError ? (
          <RetryMessage title="Couldn’t load your plan" onRetry={entriesQuery.refetch} />
        ) : (
          listWeekDates(weekStart).map(renderDay)
        )}
      </View>
    </ScrollView>
  );
}
