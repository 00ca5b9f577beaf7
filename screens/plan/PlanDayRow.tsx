import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Icon } from '../../components/Icon';
import { Skeleton } from '../../components/Skeleton';
import { shadows } from '../../theme/shadows';
import { DayBadge } from './DayBadge';
import { describeAddButton } from './describeAddButton';
import { PlanEntryRow } from './PlanEntryRow';
import type { PlanDayProps } from './types';

/** A day on a phone: its date beside its entries. */
export function PlanDayRow({
  date,
  isToday,
  entries,
  onAdd,
  onOpenMenu,
}: PlanDayProps): ReactElement {
  const badge = (
    <View aria-hidden>
      <DayBadge date={date} variant={isToday ? 'filled' : 'plain'} />
    </View>
  );
  const addButtonProps = {
    role: 'button',
    'aria-label': describeAddButton(date, isToday),
    onPress: onAdd,
  } as const;

  if (!entries) {
    return (
      <View className="flex-row gap-3">
        {badge}
        <Skeleton className="flex-1 rounded-card" />
      </View>
    );
  }
  if (entries.length === 0) {
    return (
      <View className="flex-row gap-3">
        {badge}
        <Pressable
          {...addButtonProps}
          className="flex-1 flex-row items-center gap-2 rounded-card border border-dashed border-border px-4 py-2 active:opacity-60"
        >
          <Icon icon={Plus} size={18} color="textSecondary" />
          <ThemedText weight="medium" color="textSecondary" className="shrink">
            Add a recipe
          </ThemedText>
        </Pressable>
      </View>
    );
  }
  return (
    <View testID={`plan-day-${date}`} className="flex-row gap-3">
      <View>
        {badge}
        {/* The 44 pt target overlaps the badge, so the column is no taller than one entry. */}
        <Pressable
          {...addButtonProps}
          className="-mt-6 size-touch items-center justify-end active:opacity-60"
        >
          <Icon icon={Plus} size={16} color="textSecondary" />
        </Pressable>
      </View>
      <View className="flex-1 justify-center rounded-card bg-surface" style={shadows.card}>
        {entries.map(entry => (
          <PlanEntryRow key={entry.id} entry={entry} onOpenMenu={() => onOpenMenu(entry)} />
        ))}
      </View>
    </View>
  );
}
