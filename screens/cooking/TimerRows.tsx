import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type CookingTimer, sortTimers } from '../../domain/cooking/cookingTimer';
import { useCountdownTime } from '../../hooks/useCooking';
import { TimerRow } from './TimerRow';

interface TimerRowsProps {
  timers: CookingTimer[];
  maxRowCount: number;
  recipeId?: string;
  onPressRow: () => void;
}

export function TimerRows({
  timers,
  maxRowCount,
  recipeId,
  onPressRow,
}: TimerRowsProps): ReactElement {
  const now = useCountdownTime();
  const visibleTimers = sortTimers(timers, now).slice(0, maxRowCount);
  return (
    <View className="gap-2">
      {visibleTimers.map((timer, index) => (
        <TimerRow
          key={timer.id}
          timer={timer}
          now={now}
          isRecipeTitleShown={timer.recipeId !== recipeId}
          hiddenTimerCount={index === maxRowCount - 1 ? timers.length - maxRowCount : 0}
          onPress={onPressRow}
        />
      ))}
    </View>
  );
}
