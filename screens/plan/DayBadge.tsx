import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import type { CalendarDate } from '../../domain/plan/calendarDates';
import { formatCalendarDate } from '../../domain/plan/formatCalendarDate';
import { BAR_MAX_FONT_SCALE } from '../../theme/layout';

const VARIANTS = {
  plain: { container: 'bg-transparent', color: 'textPrimary' },
  tinted: { container: 'bg-primaryMuted', color: 'primary' },
  filled: { container: 'bg-primary', color: 'onPrimary' },
} as const;

interface DayBadgeProps {
  date: CalendarDate;
  variant: keyof typeof VARIANTS;
}

/** The weekday above the day of the month. Its parent gives the accessible label. */
export function DayBadge({ date, variant }: DayBadgeProps): ReactElement {
  const { container, color } = VARIANTS[variant];
  const textProps = { color, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };
  return (
    <View className={clsx('w-touch items-center rounded-input py-2', container)}>
      <ThemedText variant="secondary" weight="medium" {...textProps}>
        {formatCalendarDate(date, 'weekday')}
      </ThemedText>
      <ThemedText variant="section" {...textProps}>
        {formatCalendarDate(date, 'dayOfMonth')}
      </ThemedText>
    </View>
  );
}
