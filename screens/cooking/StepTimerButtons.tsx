import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { useAccount } from '../../contexts/AccountContext';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import type { StepTimer } from '../../domain/cooking/findStepTimers';
import { formatDuration } from '../../domain/cooking/formatTimerText';
import type { Recipe } from '../../domain/records';
import { useCookingTimers } from '../../hooks/useCooking';
import { TimerPermissionDialog } from './TimerPermissionDialog';
import { TimersSheet } from './TimersSheet';

interface StepTimerButtonsProps {
  recipe: Recipe;
  stepTimers: StepTimer[];
}

/** A button for each duration of a step. It starts the timer, or shows it once started. */
export function StepTimerButtons({ recipe, stepTimers }: StepTimerButtonsProps): ReactElement {
  const { cooking } = useAccount();
  const { haptics } = useDeviceServices();
  const timers = useCookingTimers();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const startTimer = useMutation({
    mutationFn({ id, label, seconds }: StepTimer) {
      haptics.playEffect('impact');
      const details = { id, label, recipeId: recipe.id, recipeTitle: recipe.title };
      return cooking.startTimer(details, seconds * 1000);
    },
  });

  return (
    <View className="mt-5 flex-row flex-wrap gap-2">
      {stepTimers.map(stepTimer => {
        const duration = formatDuration(stepTimer.seconds);
        const isStarted = timers.some(({ id }) => id === stepTimer.id);
        return (
          <Button
            key={stepTimer.id}
            size="compact"
            variant={isStarted ? 'accent' : 'secondary'}
            icon={isStarted ? Check : Timer}
            label={isStarted ? `${duration} started` : `Start ${duration}`}
            onPress={() => (isStarted ? setIsSheetOpen(true) : startTimer.mutate(stepTimer))}
            className="max-w-full"
          />
        );
      })}
      <TimersSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
      {startTimer.data && (
        <TimerPermissionDialog missingPermission={startTimer.data} onClose={startTimer.reset} />
      )}
    </View>
  );
}
