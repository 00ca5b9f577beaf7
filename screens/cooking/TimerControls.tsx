import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useAccount } from '../../contexts/AccountContext';
import { type CookingTimer, extendTimer, getTimerStatus } from '../../domain/cooking/cookingTimer';
import { useCountdownTime } from '../../hooks/useCooking';
import { CountdownText } from './CountdownText';
import { TimerToggle } from './TimerToggle';

interface TimerControlsProps {
  timer: CookingTimer;
  onNavigate: () => void;
}

/** A row of `TimersSheet`. Its title opens the timer's recipe in cook mode. */
export function TimerControls({ timer, onNavigate }: TimerControlsProps): ReactElement {
  const navigation = useNavigation();
  const { cooking } = useAccount();
  const now = useCountdownTime();
  const status = getTimerStatus(timer, now);

  function openCookMode(): void {
    onNavigate();
    navigation.navigate('Cooking', { recipeId: timer.recipeId });
  }

  return (
    <View testID="timer-controls" className="gap-2 px-4 py-3">
      <Pressable
        role="button"
        accessibilityHint="Opens the recipe in cook mode"
        onPress={openCookMode}
        className="min-h-touch flex-row items-center gap-2 active:opacity-60"
      >
        <View className="flex-1">
          <ThemedText weight="semibold" numberOfLines={2}>
            {timer.label}
          </ThemedText>
          <ThemedText variant="secondary" color="textSecondary" numberOfLines={1}>
            {timer.recipeTitle}
          </ThemedText>
        </View>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Pressable>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <CountdownText
          timer={timer}
          now={now}
          color={status === 'paused' ? 'textSecondary' : 'primary'}
        />
        <View className="ml-auto flex-row items-center gap-2">
          <Button
            size="compact"
            variant="secondary"
            label="+1 min"
            onPress={() => cooking.updateTimer(timer.id, extendTimer)}
          />
          <TimerToggle timer={timer} status={status} variant="round" />
          {status !== 'finished' && (
            <IconButton
              icon={X}
              label={`Cancel ${timer.label}`}
              onPress={() => cooking.removeTimer(timer.id)}
            />
          )}
        </View>
      </View>
    </View>
  );
}
