import clsx from 'clsx';
import { type ReactElement, useState } from 'react';
import { Image, View } from 'react-native';
import { chooseDish } from '../domain/dishes/chooseDish';
import type { Recipe } from '../domain/records';
import { useImageUri } from '../hooks/useImageUri';
import { DishIllustration } from './DishIllustration';

interface RecipeImageProps {
  recipe: Pick<Recipe, 'title' | 'imageUrl'> & Partial<Pick<Recipe, 'mealTypes'>>;
  size?: 'thumbnail' | 'display';
  dishSize?: 'regular' | 'large';
  /** Gives the frame its dimensions and radius. */
  className: string;
}

/** The recipe's photo, or its dish illustration if it has none that can be shown. */
export function RecipeImage({
  recipe,
  size = 'thumbnail',
  dishSize,
  className,
}: RecipeImageProps): ReactElement {
  const { uri, isLoading } = useImageUri(recipe.imageUrl, size);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const hasPhoto = Boolean(uri) && uri !== failedUri;

  return (
    <View aria-hidden className={clsx('overflow-hidden bg-surfaceMuted', className)}>
      {uri && hasPhoto ? (
        <Image source={{ uri }} onError={() => setFailedUri(uri)} className="flex-1" />
      ) : null}
      {!hasPhoto && !isLoading && (
        <DishIllustration dish={chooseDish(recipe.title, recipe.mealTypes)} dishSize={dishSize} />
      )}
    </View>
  );
}
