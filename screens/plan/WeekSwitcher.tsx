import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { IconButton } from '../../components/IconButton';
import { addCalendarWeeks, type CalendarDate } from '../../domain/plan/calendarDates';
import { formatWeekRange } from '../../domain/plan/formatCalendarDate';

interface WeekSwitcherProps {
  weekStart: CalendarDate;
  today: CalendarDate;
  onChange: (weekStart: CalendarDate) => void;
}

export function WeekSwitcher({ weekStart, today, onChange }: WeekSwitcherProps): ReactElement {
  function changeWeek(weekCount: number): void {
    const newWeekStart = addCalendarWeeks(weekStart, weekCount);
    AccessibilityInfo.announceForAccessibility(formatWeekRange(newWeekStart, today));
    onChange(newWeekStart);
  }

  return (
    <View className="-mx-3 max-w-full flex-row items-center">
      <IconButton
        variant="plain"
        icon={ChevronLeft}
        label="Previous week"
        onPress={() => changeWeek(-1)}
      />
      {/* The minimum width keeps "Next week" under the thumb as the label's length changes. */}
      <ThemedText weight="semibold" className="-mx-1.5 min-w-[76px] shrink text-center">
        {formatWeekRange(weekStart, today)}
      </ThemedText>
      <IconButton
        variant="plain"
        icon={ChevronRight}
        label="Next week"
        onPress={() => changeWeek(1)}
      />
    </View>
  );
}
