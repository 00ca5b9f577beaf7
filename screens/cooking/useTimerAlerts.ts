import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { useToast } from '../../contexts/ToastContext';
import {
  type CookingTimer,
  getRemainingMs,
  getTimerStatus,
} from '../../domain/cooking/cookingTimer';
import { useCookingTimers } from '../../hooks/useCooking';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';

/** Reports each timer that ends while the app is open, with or without notification permission. */
export function useTimerAlerts(): void {
  const { cooking } = useAccount();
  const timers = useCookingTimers();
  const navigationContainer = use(NavigationContainerRefContext);
  const playHapticEffect = useHapticFeedback();
  const showToast = useToast();

  const reportTimerEnd = useEffectEvent((timer: CookingTimer) => {
    const message = `Time’s up: ${timer.label}`;
    playHapticEffect('warning');
    // Cook mode already shows the timer, and a toast would cover the step.
    if (navigationContainer?.getCurrentRoute()?.name === 'Cooking') {
      AccessibilityInfo.announceForAccessibility(message);
    } else {
      showToast({
        message,
        action: { label: 'Dismiss', onPress: () => cooking.removeTimer(timer.id) },
      });
    }
  });

  useEffect(() => {
    const now = Date.now();
    const timeouts = timers
      .filter(timer => getTimerStatus(timer, now) === 'running')
      .map(timer => setTimeout(() => reportTimerEnd(timer), getRemainingMs(timer, now)));
    return () => timeouts.forEach(timeout => clearTimeout(timeout));
  }, [timers]);
}
