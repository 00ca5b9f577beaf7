import { type ReactElement, useMemo } from 'react';

import { ThemedText } from '../../components/ThemedText';
import { SheetScrollView } from '../../components/SheetScrollView';
import { useAccount } from '../../contexts/AccountContext';
import { groupBySection } from '../../domain/recipes/groupBySection';
import { IngredientsHeader } from '../recipe/IngredientsHeader';
import { IngredientChecklist } from './IngredientChecklist';
import type { CookingSectionProps } from './types';

/** The content of the sheet that lists every ingredient and changes the servings. */
export function IngredientOverview(sectionProps: CookingSectionProps): ReactElement {
  const { recipe, ingredients } = sectionProps.details;
  const { cooking } = useAccount();
  const sections = useMemo(() => groupBySection(ingredients), [ingredients]);

  return (
    <SheetScrollView>
      <IngredientsHeader
        recipe={recipe}
        servings={sectionProps.servings}
        onChangeServings={count =>
          cooking.updateSession(recipe.id, { servings: count === recipe.servings ? null : count })
        }
      />
      {sections.map(({ title, startIndex, rows }) => (
        <IngredientChecklist key={startIndex} {...sectionProps} title={title} ingredients={rows} />
      ))}
      {sections.length === 0 && (
        <ThemedText color="textSecondary">This recipe doesn’t list any ingredients.</ThemedText>
      )}
    </SheetScrollView>
  );
}
