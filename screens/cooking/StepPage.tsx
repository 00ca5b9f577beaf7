import { type ReactElement, useMemo } from 'react';
import { ScrollView, View } from 'react-native';

import { AmountText } from '../../components/AmountText';
import { findStepTimers } from '../../domain/cooking/findStepTimers';
import type { Step } from '../../domain/records';
import { findMentionedIngredients } from '../../domain/steps/findMentionedIngredients';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useWidthClass } from '../../theme/widthClass';
import { SectionLabel } from '../recipe/SectionLabel';
import { IngredientChecklist } from './IngredientChecklist';
import { NextStepPreview } from './NextStepPreview';
import { StepTimerButtons } from './StepTimerButtons';
import type { CookingSectionProps } from './types';
import { useStepSegments } from './useStepSegments';
import { useStepTextVariant } from './useStepTextVariant';

interface StepPageProps extends CookingSectionProps {
  step: Step;
  stepIndex: number;
}

export function StepPage({ step, stepIndex, ...sectionProps }: StepPageProps): ReactElement {
  const { recipe, ingredients, steps } = sectionProps.details;
  const nextStep = steps[stepIndex + 1];
  const isWide = useWidthClass() === 'wide';
  const segments = useStepSegments(step, sectionProps);
  const mentionedIngredients = useMemo(
    () => findMentionedIngredients(step, ingredients),
    [step, ingredients],
  );
  const textVariant = useStepTextVariant(step.text);
  const stepTimers = findStepTimers(step.id, stepIndex, segments);
  useAnnouncement(`Step ${stepIndex + 1}. ${segments.map(({ text }) => text).join('')}`);

  return (
    <ScrollView
      testID="cooking-step"
      alwaysBounceVertical={false}
      contentContainerClassName="w-full max-w-content self-center px-gutter pb-4 pt-6"
    >
      <View className="gap-2">
        {step.section ? <SectionLabel title={step.section} /> : null}
        <AmountText variant={textVariant} segments={segments} />
      </View>
      {stepTimers.length > 0 && <StepTimerButtons recipe={recipe} stepTimers={stepTimers} />}
      {mentionedIngredients.length > 0 && (
        <View className="mt-6">
          <IngredientChecklist
            {...sectionProps}
            title="For this step"
            ingredients={mentionedIngredients}
          />
        </View>
      )}
      {isWide && nextStep && <NextStepPreview {...sectionProps} step={nextStep} />}
    </ScrollView>
  );
}
