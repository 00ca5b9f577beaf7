import clsx from 'clsx';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { ThemedText } from '../../components/ThemedText';
import { DayBadge } from './DayBadge';
import { describeAddButton } from './describeAddButton';
import { PlanEntryCard } from './PlanEntryCard';
import type { PlanDayProps } from './types';

/** A day in a wide window: one cell of the week's grid, as tall as the other days of its row. */
export function PlanDayColumn({
  date,
  isToday,
  entries,
  onAdd,
  onOpenMenu,
}: PlanDayProps): ReactElement {
  return (
    <View testID={`plan-day-${date}`} className="grow gap-2.5">
      <View aria-hidden className="items-center">
        <DayBadge date={date} variant={isToday ? 'filled' : 'plain'} />
      </View>
      {entries?.map(entry => (
        <PlanEntryCard key={entry.id} entry={entry} onOpenMenu={() => onOpenMenu(entry)} />
      ))}
      {entries ? (
        <Pressable
          role="button"
          aria-label={describeAddButton(date, isToday)}
          onPress={onAdd}
          className={clsx(
            'grow flex-row items-center justify-center gap-2 rounded-card border border-dashed border-border p-2 active:opacity-60',
            entries.length === 0 ? 'min-h-60' : 'min-h-touch',
          )}
        >
          <Icon icon={Plus} size={18} color="textSecondary" />
          <ThemedText weight="medium" color="textSecondary" className="shrink">
            Add a recipe
          </ThemedText>
        </Pressable>
      ) : (
        <Skeleton className="h-60 rounded-card" />
      )}
    </View>
  );
}
