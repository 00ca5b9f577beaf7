import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';

import { formatServings } from '../domain/recipes/formatServings';
import { RECIPE_LIMITS } from '../domain/recipes/recipeDraft';
import { useHapticFeedback } from '../hooks/useHapticFeedback';
import { ThemedText } from './ThemedText';
import { IconButton } from './IconButton';

interface ServingsStepperProps {
  servings: number;
  onChange: (servings: number) => void;
  /** Makes the count a button, for a quicker way to a distant count. */
  onPressCount?: () => void;
}

export function ServingsStepper({
  servings,
  onChange,
  onPressCount,
}: ServingsStepperProps): ReactElement {
  const playHapticEffect = useHapticFeedback();

  function changeServings(newServings: number): void {
    playHapticEffect('selection');
    AccessibilityInfo.announceForAccessibility(formatServings(newServings));
    onChange(newServings);
  }

  const count = (
    <ThemedText weight="bold" className="text-center">
      {formatServings(servings)}
    </ThemedText>
  );
  return (
    <View className="max-w-full flex-row items-center rounded-full border border-border bg-surface">
      <IconButton
        variant="plain"
        icon={Minus}
        label="Fewer servings"
        isDisabled={servings <= RECIPE_LIMITS.minServings}
        onPress={() => changeServings(servings - 1)}
      />
      {onPressCount ? (
        <Pressable
          role="button"
          accessibilityHint="Halve or multiply the recipe"
          onPress={onPressCount}
          className="min-h-touch min-w-20 shrink justify-center active:opacity-60"
        >
          {count}
        </Pressable>
      ) : (
        <View className="min-w-20 shrink">{count}</View>
      )}
      <IconButton
        variant="plain"
        icon={Plus}
        label="More servings"
        isDisabled={servings >= RECIPE_LIMITS.maxServings}
        onPress={() => changeServings(servings + 1)}
      />
    </View>
  );
}
