import clsx from 'clsx';
import { type ComponentRef, type ReactElement, useMemo, useRef } from 'react';
import { Pressable, type ScrollView, View } from 'react-native';

import { ThemedText } from '../../components/ThemedText';
import { Card } from '../../components/Card';
import { SheetScrollView } from '../../components/SheetScrollView';
import { joinSegments } from '../../domain/ingredients/formatIngredientLine';
import { formatStepSegments } from '../../domain/steps/formatStepSegments';
import { parseSteps } from '../../domain/steps/parseSteps';
import type { RecipeSectionProps } from '../recipe/types';

/** Keeps part of the previous step in view. */
const SCROLL_MARGIN = 96;

interface StepOverviewProps extends RecipeSectionProps {
  stepIndex: number;
  onSelect: (stepIndex: number) => void;
}

/** The content of the sheet that jumps to any step. It opens scrolled to the current one. */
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
        text: joinSegments(formatStepSegments(step, { scaleFactor, unitPref })),
      })),
    [steps, ingredients, scaleFactor, unitPref],
  );

  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const listRef = useRef<ComponentRef<typeof View>>(null);
  const currentRowRef = useRef<ComponentRef<typeof View>>(null);

  function scrollToCurrentRow(): void {
    if (listRef.current) {
      currentRowRef.current?.measureLayout(listRef.current, (_x, y) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(y - SCROLL_MARGIN, 0), animated: false }),
      );
    }
  }

  return (
    <SheetScrollView ref={scrollViewRef}>
      <View ref={listRef} onLayout={scrollToCurrentRow}>
        <Card>
          {rows.map(({ id, text }, index) => (
            <Pressable
              key={id}
              ref={index === stepIndex ? currentRowRef : undefined}
              role="button"
              aria-label={index === stepIndex ? `Current step: ${index + 1}. ${text}` : undefined}
              onPress={() => onSelect(index)}
              className={clsx(
                'min-h-control flex-row items-center gap-3 px-4 py-2.5 active:opacity-60',
                index === stepIndex ? 'bg-primaryMuted' : 'bg-surface',
              )}
            >
              <ThemedText weight="bold" color="primary" className="min-w-5">
                {index + 1}
              </ThemedText>
              <ThemedText numberOfLines={2} className="flex-1">
                {text}
              </ThemedText>
            </Pressable>
          ))}
        </Card>
      </View>
    </SheetScrollView>
  );
}
