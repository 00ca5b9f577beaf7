import { useMemo } from 'react';

import type { Step } from '../../domain/records';
import { formatStepSegments, type StepSegment } from '../../domain/steps/formatStepSegments';
import { parseSteps } from '../../domain/steps/parseSteps';
import type { CookingSectionProps } from './types';

/** Returns the text of `step` with its amounts scaled to `servings` and converted to `unitPref`. */
export function useStepSegments(
  step: Step,
  { details: { recipe, ingredients }, servings, unitPref }: CookingSectionProps,
): StepSegment[] {
  const scaleFactor = servings / recipe.servings;
  return useMemo(
    () =>
      parseSteps([step], ingredients).flatMap(parsedStep =>
        formatStepSegments(parsedStep, { scaleFactor, unitPref }),
      ),
    [step, ingredients, scaleFactor, unitPref],
  );
}
