import { useNavigation } from '@react-navigation/native';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { RecipeDetails } from '../../domain/recipes/types';
import type { UnitPref } from '../../domain/records';
import { useWidthClass } from '../../theme/widthClass';
import { NutritionPanel } from '../nutrition/NutritionPanel';
import { ConflictNotice } from '../sync/ConflictNotice';
import { CollapsingPhotoLayout } from './CollapsingPhotoLayout';
import { GroceriesTile } from './GroceriesTile';
import { CookbookTile } from './CookbookTile';
import { ScaledIngredientsSection } from './ScaledIngredientsSection';
import { NotesSection } from './NotesSection';
import { PlanTile } from './PlanTile';
import { RecipeMenuButton } from './RecipeMenuButton';
import { RecipeSummary } from './RecipeSummary';
import { StartCookingBar } from './StartCookingBar';
import { StepsSection } from './StepsSection';
import { TriedTile } from './TriedTile';
import { useChosenServings } from './useChosenServings';

interface RecipeContentProps {
  details: RecipeDetails;
  initialServings?: number;
  unitPref: UnitPref;
  onDelete: () => void;
}

export function RecipeContent({
  details,
  initialServings,
  unitPref,
  onDelete,
}: RecipeContentProps): ReactElement {
  const { recipe } = details;
  const navigation = useNavigation();
  const isWide = useWidthClass() === 'wide';
  // Null follows the saved servings, which an edit or a sync can change.
  const [chosenServings, setChosenServings] = useChosenServings(recipe.id, initialServings ?? null);
  const servings = chosenServings ?? recipe.servings;
  const sectionProps = { details, servings, unitPref };
  const openEditor = (): void =>
    navigation.navigate('Editor', { mode: 'edit', recipeId: recipe.id });

  return (
    <CollapsingPhotoLayout
      recipe={recipe}
      onEdit={openEditor}
      footer={
        details.steps.length > 0 && (
          <StartCookingBar details={details} chosenServings={chosenServings} />
        )
      }
      menuButton={<RecipeMenuButton {...sectionProps} onEdit={openEditor} onDelete={onDelete} />}
    >
      <RecipeSummary recipe={recipe} />
      <ConflictNotice recipeId={recipe.id} className="my-1" />
      <View className="mt-2 flex-row flex-wrap gap-2">
        <TriedTile recipe={recipe} />
        <CookbookTile details={details} />
        <GroceriesTile {...sectionProps} />
        <PlanTile {...sectionProps} />
      </View>
      <View className={clsx(isWide && 'mt-2 flex-row gap-8')}>
        <View className={clsx(isWide && 'flex-1')}>
          <ScaledIngredientsSection
            {...sectionProps}
            onChangeServings={count => setChosenServings(count === recipe.servings ? null : count)}
            onEdit={openEditor}
          />
        </View>
        <View className={clsx(isWide && 'flex-1')}>
          <StepsSection {...sectionProps} onEdit={openEditor} />
          {recipe.notes ? <NotesSection notes={recipe.notes} /> : null}
        </View>
      </View>
      {details.ingredients.length > 0 && <NutritionPanel details={details} />}
    </CollapsingPhotoLayout>
  );
}
