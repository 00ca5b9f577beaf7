import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RecipeImage } from '../../components/RecipeImage';
import type { RecipeSummary } from '../../domain/recipes/types';
import type { Cookbook } from '../../domain/records';

interface CookbookCoverProps {
  cookbook: Cookbook;
  recipes: readonly RecipeSummary[];
  /** `tile` is a square with one large picture; `banner` is a strip of equal ones. */
  layout: 'tile' | 'banner';
}

/** The cookbook's cover photo, or else a collage of `recipes`, which holds at most three. */
export function CookbookCover({ cookbook, recipes, layout }: CookbookCoverProps): ReactElement {
  const frameClasses = clsx(
    'w-full overflow-hidden rounded-card',
    layout === 'tile' ? 'aspect-square' : 'aspect-[7/3]',
  );
  const [firstRecipe, ...otherRecipes] = recipes;

  if (cookbook.coverUrl || !firstRecipe) {
    return (
      <RecipeImage
        recipe={{ title: cookbook.name, imageUrl: cookbook.coverUrl }}
        size={layout === 'tile' ? 'thumbnail' : 'display'}
        className={frameClasses}
      />
    );
  }

  const otherImages = otherRecipes.map(recipe => (
    <RecipeImage key={recipe.id} recipe={recipe} dishSize="large" className="flex-1" />
  ));
  const hasSideColumn = layout === 'tile' && otherImages.length > 0;
  return (
    <View className={clsx('flex-row gap-0.5', frameClasses)}>
      <RecipeImage
        recipe={firstRecipe}
        dishSize={otherImages.length > 0 ? 'large' : 'regular'}
        className="flex-1"
      />
      {hasSideColumn ? <View className="w-2/5 gap-0.5">{otherImages}</View> : otherImages}
    </View>
  );
}
