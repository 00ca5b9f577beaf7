import Check from 'lucide-react-native/icons/check';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';

import { IconButton } from '../../components/IconButton';
import { useAccount } from '../../contexts/AccountContext';
import {
  type CookingTimer,
  pauseTimer,
  resumeTimer,
  type TimerStatus,
} from '../../domain/cooking/cookingTimer';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import type { ColorToken } from '../../theme/colors';

interface TimerToggleProps {
  timer: CookingTimer;
  status: TimerStatus;
  variant: 'plain' | 'round';
  color?: ColorToken;
}

/** Pauses a running timer, resumes a paused one and dismisses a finished one. */
export function TimerToggle({ timer, status, ...styleProps }: TimerToggleProps): ReactElement {
  const { cooking } = useAccount();
  const playHapticEffect = useHapticFeedback();
  const { icon, verb, run } = {
    running: { icon: Pause, verb: 'Pause', run: () => cooking.updateTimer(timer.id, pauseTimer) },
    paused: { icon: Play, verb: 'Resume', run: () => cooking.updateTimer(timer.id, resumeTimer) },
    finished: { icon: Check, verb: 'Dismiss', run: () => cooking.removeTimer(timer.id) },
  }[status];

  return (
    <IconButton
      {...styleProps}
      icon={icon}
      label={`${verb} ${timer.label}`}
      onPress={() => {
        playHapticEffect('selection');
        void run();
      }}
    />
  );
}
