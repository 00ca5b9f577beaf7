import clsx from 'clsx';
import pluralize from 'pluralize';
import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { type CalendarDate, getWeekStart, listWeekDates } from '../../domain/plan/calendarDates';
import { formatCalendarDate } from '../../domain/plan/formatCalendarDate';
import { getDayEntries } from '../../domain/plan/planEntries';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { usePlanEntriesQuery } from '../../hooks/usePlan';
import { useToday } from '../../hooks/useToday';
import { DayBadge } from './DayBadge';
import { WeekSwitcher } from './WeekSwitcher';

interface DayPickerProps {
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** One week of days at a time. Today is tinted, and a dot marks a day that has entries. */
export function DayPicker({ value, onChange }: DayPickerProps): ReactElement {
  const today = useToday();
  const [weekStart, setWeekStart] = useState(() => getWeekStart(value));
  const entries = usePlanEntriesQuery(weekStart).data ?? [];
  const playHapticEffect = useHapticFeedback();

  function selectDate(date: CalendarDate): void {
    playHapticEffect('selection');
    onChange(date);
  }

  function renderDay(date: CalendarDate): ReactElement {
    const entryCount = getDayEntries(entries, date).length;
    const unselectedVariant = date === today ? 'tinted' : 'plain';
    const labelParts = [
      formatCalendarDate(date, 'long'),
      date === today && 'today',
      entryCount > 0 && `${pluralize('recipe', entryCount, true)} planned`,
    ];
    return (
      <Pressable
        key={date}
        role="radio"
        aria-checked={date === value}
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => selectDate(date)}
        className="items-center gap-1 active:opacity-60"
      >
        <DayBadge date={date} variant={date === value ? 'filled' : unselectedVariant} />
        <View
          className={clsx(
            'size-[5px] rounded-full',
            entryCount > 0 ? 'bg-primary' : 'bg-transparent',
          )}
        />
      </Pressable>
    );
  }

  return (
    <View className="items-center">
      <WeekSwitcher weekStart={weekStart} today={today} onChange={setWeekStart} />
      {/* Seven 44 pt targets: on a narrow phone the row extends into the gutters. */}
      <View
        role="radiogroup"
        aria-label="Day"
        className="w-full min-w-[308px] flex-row justify-between"
      >
        {listWeekDates(weekStart).map(renderDay)}
      </View>
    </View>
  );
}
