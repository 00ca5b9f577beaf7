import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { MenuSheet } from '../../components/MenuSheet';
import { ServingsStepper } from '../../components/ServingsStepper';
import { TextButton } from '../../components/TextButton';
import { formatServings } from '../../domain/recipes/formatServings';
import { RECIPE_LIMITS } from '../../domain/recipes/recipeDraft';
import type { Recipe } from '../../domain/records';

/** With less room than this, the stepper moves below the title. */
const MIN_TITLE_WIDTH = 140;

const SCALE_PRESETS = [
  { name: 'Half', factor: 0.5 },
  { name: 'As saved', factor: 1 },
  { name: 'Double', factor: 2 },
  { name: 'Triple', factor: 3 },
];

interface IngredientsHeaderProps {
  recipe: Recipe;
  servings: number;
  onChangeServings: (servings: number) => void;
}

export function IngredientsHeader({
  recipe,
  servings,
  onChangeServings,
}: IngredientsHeaderProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const presets = SCALE_PRESETS.map(({ name, factor }) => ({
    name,
    count: recipe.servings * factor,
  })).filter(({ count }) => Number.isInteger(count) && count <= RECIPE_LIMITS.maxServings);

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <View className="grow" style={{ flexBasis: MIN_TITLE_WIDTH * fontScale }}>
        <ThemedText role="heading" variant="section">
          Ingredients
        </ThemedText>
        {servings !== recipe.servings ? (
          <View className="flex-row flex-wrap items-center">
            <ThemedText variant="secondary" color="textSecondary">
              Scaled from {recipe.servings} ·
            </ThemedText>
            <TextButton
              label="Reset"
              variant="secondary"
              className="-my-[13px]"
              onPress={() => onChangeServings(recipe.servings)}
            />
          </View>
        ) : (
          Boolean(recipe.yieldText) && (
            <ThemedText variant="secondary" color="textSecondary">
              Yield: {recipe.yieldText}
            </ThemedText>
          )
        )}
      </View>
      <ServingsStepper
        servings={servings}
        onChange={onChangeServings}
        onPressCount={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title="Scale the recipe"
        items={presets.map(({ name, count }) => ({
          label: `${name} · ${formatServings(count)}`,
          icon: Users,
          isSelected: count === servings,
          onPress: () => onChangeServings(count),
        }))}
      />
    </View>
  );
}
