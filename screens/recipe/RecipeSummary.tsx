import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { Tag } from '../../components/Tag';
import { describeRecipeTimes } from '../../domain/recipes/describeRecipeTimes';
import { MEAL_TYPE_LABELS } from '../../domain/recipes/mealTypeLabels';
import type { Recipe } from '../../domain/records';
import { describeTriedDate } from './describeTriedDate';
import { SourceLink } from './SourceLink';

/** A longer title is set smaller, so that it does not fill the screen. */
const MAX_LARGE_TITLE_LENGTH = 60;

export function RecipeSummary({ recipe }: { recipe: Recipe }): ReactElement {
  return (
    <View>
      <ThemedText
        role="heading"
        variant={recipe.title.length > MAX_LARGE_TITLE_LENGTH ? 'section' : 'title'}
      >
        {recipe.title}
      </ThemedText>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5 py-2">
        {recipe.sourceUrl ? <SourceLink url={recipe.sourceUrl} /> : null}
        {describeRecipeTimes(recipe).map(label => (
          <ThemedText key={label} variant="secondary" color="textSecondary">
            {label}
          </ThemedText>
        ))}
        {recipe.mealTypes.length > 0 && (
          <View className="shrink flex-row flex-wrap gap-1.5">
            {recipe.mealTypes.map(mealType => (
              <Tag key={mealType} label={MEAL_TYPE_LABELS[mealType]} />
            ))}
          </View>
        )}
        {recipe.triedAt ? (
          <ThemedText variant="secondary" weight="medium" color="success">
            {describeTriedDate(recipe.triedAt)}
          </ThemedText>
        ) : null}
      </View>
    </View>
  );
}
