import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { chooseDish } from '../domain/dishes/chooseDish';
import type { Recipe } from '../domain/records';
import { DishIllustration } from './DishIllustration';

interface RecipeImageProps {
  recipe: Pick<Recipe, 'title' | 'imageUrl'> & Partial<Pick<Recipe, 'mealTypes'>>;
  size?: 'thumbnail' | 'display';
  dishSize?: 'regular' | 'large';
  /** Gives the frame its dimensions and radius. */
  className: string;
}

export function RecipeImage({ recipe, dishSize, className }: RecipeImageProps): ReactElement {
  return (
    <View aria-hidden className={clsx('overflow-hidden bg-surfaceMuted', className)}>
      <DishIllustration dish={chooseDish(recipe.title, recipe.mealTypes)} dishSize={dishSize} />
    </View>
  );
}
