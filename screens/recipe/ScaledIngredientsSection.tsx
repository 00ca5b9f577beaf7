import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { formatIngredientSegments } from '../../domain/ingredients/formatIngredientLine';
import { parseIngredientLine } from '../../domain/ingredients/parseIngredientLine';
import { groupBySection } from '../../domain/recipes/groupBySection';
import { IngredientsHeader } from './IngredientsHeader';
import { SectionLabel } from './SectionLabel';
import type { RecipeSectionProps } from './types';

interface ScaledIngredientsSectionProps extends RecipeSectionProps {
  onChangeServings: (servings: number) => void;
  onEdit: () => void;
}

export function ScaledIngredientsSection({
  details: { recipe, ingredients },
  servings,
  unitPref,
  onChangeServings,
  onEdit,
}: ScaledIngredientsSectionProps): ReactElement {
  const sections = useMemo(
    () =>
      groupBySection(
        ingredients.map(({ id, section, rawText }) => ({
          id,
          section,
          line: parseIngredientLine(rawText),
        })),
      ),
    [ingredients],
  );
  const options = { scaleFactor: servings / recipe.servings, unitPref };

  return (
    <View testID="ingredients" className="mt-5 gap-3">
      <IngredientsHeader recipe={recipe} servings={servings} onChangeServings={onChangeServings} />
      {sections.map(({ title, startIndex, rows }) => (
        <View key={startIndex} className="gap-1.5">
          {title ? <SectionLabel title={title} /> : null}
          <Card>
            {rows.map(({ id, line }) => (
              <AmountText
                key={id}
                segments={formatIngredientSegments(line, options)}
                className="px-4 py-[11px]"
              />
            ))}
          </Card>
        </View>
      ))}
      {sections.length === 0 && (
        <Card>
          <ListRow title="Add ingredients" icon={Plus} color="primary" onPress={onEdit} />
        </Card>
      )}
    </View>
  );
}
