import { formatIngredientLine, joinSegments } from '../ingredients/formatIngredientLine';
import { parseIngredientLine } from '../ingredients/parseIngredientLine';
import type { UnitPref } from '../records';
import { formatStepSegments } from '../steps/formatStepSegments';
import { parseSteps } from '../steps/parseSteps';
import { describeRecipeTimes } from './describeRecipeTimes';
import { formatServings } from './formatServings';
import { groupBySection } from './groupBySection';
import type { RecipeDetails } from './types';

function formatList<T extends { section: string | null }>(
  heading: string,
  rows: T[],
  formatRow: (row: T, index: number) => string,
): string | null {
  const lines = groupBySection(rows).flatMap(section => [
    ...(section.title ? [`${section.title}:`] : []),
    ...section.rows.map((row, offset) => formatRow(row, section.startIndex + offset)),
  ]);
  return lines.length > 0 ? [heading, ...lines].join('\n') : null;
}

/** Returns the recipe as plain text for a message, at the given servings and units. */
export function formatRecipeText(
  { recipe, ingredients, steps }: RecipeDetails,
  servings: number,
  unitPref: UnitPref,
): string {
  const options = { scaleFactor: servings / recipe.servings, unitPref };
  const summary = [formatServings(servings), ...describeRecipeTimes(recipe)].join(' · ');
  const paragraphs = [
    `${recipe.title}\n${summary}`,
    formatList(
      'Ingredients',
      ingredients,
      ({ rawText }) => `• ${formatIngredientLine(parseIngredientLine(rawText), options)}`,
    ),
    formatList(
      'Steps',
      parseSteps(steps, ingredients),
      (step, index) => `${index + 1}. ${joinSegments(formatStepSegments(step, options))}`,
    ),
    recipe.notes && `Notes\n${recipe.notes}`,
    recipe.sourceUrl,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
