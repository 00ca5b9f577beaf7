import clsx from 'clsx';
import { type ReactElement, useMemo } from 'react';
import { Pressable } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SheetScrollView } from '../../components/SheetScrollView';
import { formatStepSegments } from '../../domain/steps/formatStepSegments';
import { parseSteps } from '../../domain/steps/parseSteps';
import type { RecipeSectionProps } from '../recipe/types';

interface StepOverviewProps extends RecipeSectionProps {
  stepIndex: number;
  onSelect: (stepIndex: number) => void;
}

/** The content of the sheet that jumps to any step. */
export function StepOverview({
  details: { recipe, ingredients, steps },
  servings,
  unitPref,
  stepIndex,
  onSelect,
}: StepOverviewProps): ReactElement {
  const scaleFactor = servings / recipe.servings;
  const rows = useMemo(
    () =>
      parseSteps(steps, ingredients).map(step => ({
        id: step.id,
        segments: formatStepSegments(step, { scaleFactor, unitPref }),
      })),
    [steps, ingredients, scaleFactor, unitPref],
  );

  return (
    <SheetScrollView>
      <Card>
        {rows.map(({ id, segments }, index) => (
          <Pressable
            key={id}
            role="button"
            accessibilityState={{ selected: index === stepIndex }}
            onPress={() => onSelect(index)}
            className={clsx(
              'min-h-control flex-row items-center gap-3 px-4 py-2.5 active:opacity-60',
              index === stepIndex ? 'bg-primaryMuted' : 'bg-surface',
            )}
          >
            <AppText weight="bold" color="primary" className="min-w-5">
              {index + 1}
            </AppText>
            <AppText numberOfLines={2} className="flex-1">
              {segments.map(({ text }) => text).join('')}
            </AppText>
          </Pressable>
        ))}
      </Card>
    </SheetScrollView>
  );
}
