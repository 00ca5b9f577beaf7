import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Skeleton } from '../../components/Skeleton';
import type { CalendarDate } from '../../domain/plan/calendarDates';
import { DayBadge } from './DayBadge';

interface PlanDaySkeletonProps {
  date: CalendarDate;
  isToday: boolean;
}

export function PlanDaySkeleton({ date, isToday }: PlanDaySkeletonProps): ReactElement {
  return (
    <View aria-hidden className="flex-row gap-3">
      <DayBadge date={date} variant={isToday ? 'filled' : 'plain'} />
      <Skeleton className="flex-1 rounded-card" />
    </View>
  );
}
