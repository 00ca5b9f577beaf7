import { useNavigation } from '@react-navigation/native';
import List from 'lucide-react-native/icons/list';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { IconButton } from '../../components/IconButton';
import { formatServings } from '../../domain/recipes/formatServings';
import { BAR_MAX_FONT_SCALE } from '../../theme/layout';
import { StepProgress } from './StepProgress';

interface CookingHeaderProps {
  stepIndex: number;
  stepCount: number;
  servings: number;
  onShowSteps: () => void;
  onShowIngredients: () => void;
}

export function CookingHeader({
  stepIndex,
  stepCount,
  servings,
  onShowSteps,
  onShowIngredients,
}: CookingHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="w-full max-w-content gap-4 self-center px-gutter pb-2 pt-1.5">
      <View className="flex-row items-center gap-2">
        <IconButton icon={X} label="Leave cook mode" onPress={navigation.goBack} />
        <Pressable
          role="button"
          accessibilityHint="Shows all steps"
          onPress={onShowSteps}
          className="min-h-touch flex-1 justify-center active:opacity-60"
        >
          <ThemedText
            weight="medium"
            color="textSecondary"
            maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}
            className="text-center"
          >
            Step {stepIndex + 1} of {stepCount} · {formatServings(servings)}
          </ThemedText>
        </Pressable>
        <IconButton icon={List} label="All ingredients" onPress={onShowIngredients} />
      </View>
      <StepProgress stepIndex={stepIndex} stepCount={stepCount} />
    </View>
  );
}
