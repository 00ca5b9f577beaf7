import { useScrollToTop } from '@react-navigation/native';
import { type ComponentRef, type ReactElement, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { type CalendarDate, listWeekDates } from '../../domain/plan/calendarDates';
import { getDayEntries } from '../../domain/plan/planEntries';
import type { PlanEntry } from '../../domain/plan/types';
import { usePlanEntriesQuery } from '../../hooks/usePlan';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import { LibrarySyncNotice } from '../sync/LibrarySyncNotice';
import { SyncRefreshControl } from '../sync/SyncRefreshControl';
import { PlanDay } from './PlanDay';
import { ShopWeekButton } from './ShopWeekButton';
import { WeekSwitcher } from './WeekSwitcher';

interface PlanWeekProps {
  weekStart: CalendarDate;
  today: CalendarDate;
  onChangeWeek: (weekStart: CalendarDate) => void;
  onAdd: (date: CalendarDate) => void;
  onOpenMenu: (entry: PlanEntry) => void;
}

export function PlanWeek({
  weekStart,
  today,
  onChangeWeek,
  onAdd,
  onOpenMenu,
}: PlanWeekProps): ReactElement {
  const entriesQuery = usePlanEntriesQuery(weekStart);
  const paddingBottom = useTabBarInset();
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollViewRef);

  return (
    <>
      <View className="-mt-1 w-full max-w-content flex-row flex-wrap items-center justify-between self-center px-gutter pb-1">
        <WeekSwitcher weekStart={weekStart} today={today} onChange={onChangeWeek} />
        <ShopWeekButton weekStart={weekStart} today={today} />
      </View>
      <ScrollView ref={scrollViewRef} refreshControl={<SyncRefreshControl />}>
        <View
          className="w-full max-w-content gap-2.5 self-center px-gutter pt-1.5"
          style={{ paddingBottom }}
        >
          <LibrarySyncNotice />
          {entriesQuery.isError ? (
            <ErrorState title="Couldn’t load your plan" onRetry={entriesQuery.refetch} />
          ) : (
            listWeekDates(weekStart).map(date => (
              <PlanDay
                key={date}
                date={date}
                isToday={date === today}
                entries={entriesQuery.data && getDayEntries(entriesQuery.data, date)}
                onAdd={() => onAdd(date)}
                onOpenMenu={onOpenMenu}
              />
            ))
          )}
        </View>
      </ScrollView>
    </>
  );
}
