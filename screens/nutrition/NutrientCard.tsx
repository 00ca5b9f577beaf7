import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Card } from '../../components/Card';
import { formatNutrient, getEnergyShare, type Nutrients } from '../../domain/nutrition/nutrients';

const MACRONUTRIENTS = [
  { nutrient: 'protein', label: 'Protein', trackClass: 'bg-primaryMuted', barClass: 'bg-primary' },
  { nutrient: 'fat', label: 'Fat', trackClass: 'bg-warningMuted', barClass: 'bg-warning' },
  {
    nutrient: 'carbohydrate',
    label: 'Carbohydrate',
    trackClass: 'bg-successMuted',
    barClass: 'bg-success',
  },
] as const;

/** The columns are equal until one would break its label; with large text they wrap. */
const CHARACTER_WIDTH = 7.5;
const MIN_COLUMN_LENGTH = 8;

const OTHER_NUTRIENTS = [
  { nutrient: 'fibre', label: 'Fibre' },
  { nutrient: 'sugar', label: 'Sugar' },
  { nutrient: 'sodium', label: 'Sodium' },
] as const;

interface NutrientCardProps {
  /** The totals of the recipe as saved, which makes `servings`. */
  nutrients: Nutrients;
  servings: number;
  isPerServing: boolean;
}

export function NutrientCard({
  nutrients,
  servings,
  isPerServing,
}: NutrientCardProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const portionCount = isPerServing ? servings : 1;
  return (
    <Card>
      <View className="gap-1.5 px-4 pb-4 pt-2">
        <View accessible className="flex-row flex-wrap items-baseline gap-x-2.5">
          <ThemedText variant="hero">
            {formatNutrient(nutrients, 'calories', portionCount)}
          </ThemedText>
          <ThemedText color="textSecondary">
            {isPerServing || servings === 1 ? 'calories' : `calories in ${servings} servings`}
          </ThemedText>
        </View>
        <View className="flex-row flex-wrap gap-3">
          {MACRONUTRIENTS.map(({ nutrient, label, trackClass, barClass }) => (
            <View
              key={nutrient}
              accessible
              className="flex-1"
              style={{
                minWidth: Math.max(label.length, MIN_COLUMN_LENGTH) * CHARACTER_WIDTH * fontScale,
              }}
            >
              <ThemedText variant="large" weight="bold">
                {formatNutrient(nutrients, nutrient, portionCount)}
              </ThemedText>
              <ThemedText variant="secondary" color="textSecondary">
                {label}
              </ThemedText>
              <View className={`mt-1.5 h-1.5 overflow-hidden rounded-full ${trackClass}`}>
                <View
                  className={`h-full rounded-full ${barClass}`}
                  style={{ width: `${getEnergyShare(nutrients, nutrient) * 100}%` }}
                />
              </View>
            </View>
          ))}
        </View>
      </View>
      {OTHER_NUTRIENTS.map(({ nutrient, label }) => (
        <View
          key={nutrient}
          accessible
          className="min-h-touch flex-row items-center justify-between gap-3 px-4 py-2"
        >
          <ThemedText>{label}</ThemedText>
          <ThemedText weight="bold">{formatNutrient(nutrients, nutrient, portionCount)}</ThemedText>
        </View>
      ))}
    </Card>
  );
}
