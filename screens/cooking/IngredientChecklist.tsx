import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { Card } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import { useAccount } from '../../contexts/AccountContext';
import { toggleIngredient } from '../../domain/cooking/cookingSession';
import { formatIngredientSegments } from '../../domain/ingredients/formatIngredientLine';
import { parseIngredientLine } from '../../domain/ingredients/parseIngredientLine';
import type { Ingredient } from '../../domain/records';
import { SectionLabel } from '../recipe/SectionLabel';
import type { CookingSectionProps } from './types';

interface IngredientChecklistProps extends CookingSectionProps {
  title: string | null;
  ingredients: Ingredient[];
}

export function IngredientChecklist({
  details: { recipe },
  session,
  servings,
  unitPref,
  title,
  ingredients,
}: IngredientChecklistProps): ReactElement {
  const { cooking } = useAccount();
  const rows = useMemo(
    () => ingredients.map(({ id, rawText }) => ({ id, line: parseIngredientLine(rawText) })),
    [ingredients],
  );
  const options = { scaleFactor: servings / recipe.servings, unitPref };

  return (
    <View className="gap-1.5">
      {title ? <SectionLabel title={title} /> : null}
      <Card>
        {rows.map(({ id, line }) => (
          <CheckboxRow
            key={id}
            isChecked={session.checkedIngredientIds.includes(id)}
            onChange={() => cooking.updateSession(recipe.id, toggleIngredient(session, id))}
          >
            <AmountText variant="large" segments={formatIngredientSegments(line, options)} />
          </CheckboxRow>
        ))}
      </Card>
    </View>
  );
}
