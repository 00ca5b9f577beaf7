import CloudOff from 'lucide-react-native/icons/cloud-off';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Spinner } from '../../components/Spinner';
import type { RecipeDetails } from '../../domain/recipes/types';
import { useNutrition } from '../../hooks/useNutrition';
import { useWidthClass } from '../../theme/widthClass';
import { IngredientMatchList } from './IngredientMatchList';
import { NutrientCard } from './NutrientCard';
import { NutrientCardSkeleton } from './NutrientCardSkeleton';

const BASIS_OPTIONS = [
  { value: 'serving', label: 'Per serving' },
  { value: 'recipe', label: 'Per recipe' },
] as const;

export function NutritionPanel({ details }: { details: RecipeDetails }): ReactElement {
  const { status, estimate, retry } = useNutrition(details);
  const [basis, setBasis] = useState<'serving' | 'recipe'>('serving');
  const isWide = useWidthClass() === 'wide';
  const columnClasses = isWide ? 'flex-1 gap-3' : 'gap-3';
  const retryAction = { label: 'Try again', onPress: retry };

  return (
    <View testID={`nutrition-${status}`} className="mt-5 gap-3">
      <View className="min-h-touch flex-row flex-wrap content-center items-center justify-between gap-x-3">
        <View className="flex-row items-center gap-2">
          <ThemedText role="heading" variant="section">
            Nutrition
          </ThemedText>
          {status === 'computing' && <Spinner label="Working out nutrition" />}
        </View>
        {estimate && (
          <SegmentedControl
            size="compact"
            label="Show nutrition"
            options={BASIS_OPTIONS}
            value={basis}
            onChange={setBasis}
          />
        )}
      </View>
      {status === 'none' && (
        <Notice
          icon={CloudOff}
          message="You’re offline. Nutrition will appear once you’re connected."
          action={retryAction}
        />
      )}
      {status === 'failed' && (
        <Notice tone="danger" message="Couldn’t work out the nutrition." action={retryAction} />
      )}
      {status === 'computing' && !estimate && <NutrientCardSkeleton />}
      {estimate && (
        <View className={isWide ? 'flex-row gap-8' : 'gap-3'}>
          <View className={columnClasses}>
            <NutrientCard
              nutrients={estimate.perRecipe}
              servings={details.recipe.servings}
              isPerServing={basis === 'serving'}
            />
            {estimate.unmatchedCount > 0 && (
              <Notice
                tone="warning"
                message={`Estimate; ${estimate.unmatchedCount} ingredients unmatched`}
              />
            )}
          </View>
          <View className={columnClasses}>
            <IngredientMatchList
              ingredients={details.ingredients}
              estimates={estimate.ingredients}
            />
            <ThemedText variant="secondary" color="textSecondary">
              Estimated from USDA food data. Tap an ingredient to change its food or weight.
            </ThemedText>
          </View>
        </View>
      )}
    </View>
  );
}
