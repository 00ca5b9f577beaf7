import clsx from 'clsx';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { Icon } from '../../components/Icon';
import { type CookingTimer, getTimerStatus } from '../../domain/cooking/cookingTimer';
import { BAR_MAX_FONT_SCALE } from '../../theme/layout';
import { CountdownText } from './CountdownText';
import { TimerToggle } from './TimerToggle';

const STATUS_STYLES = {
  running: { background: 'bg-primaryMuted', color: 'primary', icon: Timer },
  paused: { background: 'bg-surfaceMuted', color: 'textSecondary', icon: Timer },
  finished: { background: 'bg-primary', color: 'onPrimary', icon: BellRing },
} as const;

interface TimerRowProps {
  timer: CookingTimer;
  now: number;
  isRecipeTitleShown: boolean;
  /** The number of further timers that have no row. */
  hiddenTimerCount: number;
  onPress: () => void;
}

export function TimerRow({
  timer,
  now,
  isRecipeTitleShown,
  hiddenTimerCount,
  onPress,
}: TimerRowProps): ReactElement {
  const status = getTimerStatus(timer, now);
  const { background, color, icon } = STATUS_STYLES[status];
  const textProps = { color, numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };
  const caption = [
    hiddenTimerCount > 0 && `+${hiddenTimerCount} more`,
    isRecipeTitleShown && timer.recipeTitle,
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View
      testID="timer-row"
      className={clsx('flex-row items-center rounded-card pr-1', background)}
    >
      <Pressable
        role="button"
        accessibilityHint="Shows all timers"
        onPress={onPress}
        className="min-h-control flex-1 flex-row items-center gap-2.5 pl-4 active:opacity-60"
      >
        <Icon icon={icon} size={22} color={color} />
        <View className="flex-1">
          <ThemedText
            variant="secondary"
            weight="semibold"
            {...textProps}
            numberOfLines={caption ? 1 : 2}
          >
            {timer.label}
          </ThemedText>
          {caption ? (
            <ThemedText variant="tag" {...textProps}>
              {caption}
            </ThemedText>
          ) : null}
        </View>
        <CountdownText timer={timer} now={now} color={color} />
      </Pressable>
      <TimerToggle timer={timer} status={status} variant="plain" color={color} />
    </View>
  );
}
