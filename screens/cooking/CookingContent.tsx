import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { useAccount } from '../../contexts/AccountContext';
import { createSession, getStepIndex } from '../../domain/cooking/cookingSession';
import type { RecipeDetails } from '../../domain/recipes/types';
import type { UnitPref } from '../../domain/records';
import { useCookingSession } from '../../hooks/useCooking';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { BottomBar } from './BottomBar';
import { CookingHeader } from './CookingHeader';
import { FinishForm } from './FinishForm';
import { IngredientOverview } from './IngredientOverview';
import { StepOverview } from './StepOverview';
import { StepPage } from './StepPage';
import { StepPager } from './StepPager';
import { TimerList } from './TimerList';

interface CookingContentProps {
  /** Has at least one step. */
  details: RecipeDetails;
  unitPref: UnitPref;
}

export function CookingContent({ details, unitPref }: CookingContentProps): ReactElement {
  const { recipe, steps } = details;
  const navigation = useNavigation();
  const { cooking } = useAccount();
  const playHapticEffect = useHapticFeedback();
  const isWindowShort = useIsWindowShort();
  const [openSheet, setOpenSheet] = useState<'ingredients' | 'steps' | 'finish' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  // Keeps the last step on screen while the screen closes after its session has ended.
  const [endedSession, setEndedSession] = useState(() => createSession(recipe.id));
  const session = useCookingSession(recipe.id) ?? endedSession;
  const servings = session.servings ?? recipe.servings;
  const sectionProps = { details, session, servings, unitPref };
  const stepIndex = getStepIndex(session, steps);
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;

  function showStep(index: number): void {
    const targetStep = steps[index];
    if (targetStep) {
      playHapticEffect('selection');
      cooking.updateSession(recipe.id, { stepId: targetStep.id, stepIndex: index });
    }
  }

  function endSession(): void {
    closeSheet();
    setEndedSession(session);
    cooking.endSession(recipe.id);
    navigation.goBack();
  }

  return (
    <Screen>
      <CookingHeader
        stepIndex={stepIndex}
        stepCount={steps.length}
        servings={servings}
        onShowSteps={() => setOpenSheet('steps')}
        onShowIngredients={() => setOpenSheet('ingredients')}
      />
      <StepPager stepIndex={stepIndex} onChangeStep={showStep}>
        {step && <StepPage key={step.id} {...sectionProps} step={step} stepIndex={stepIndex} />}
      </StepPager>
      <BottomBar>
        <TimerList maxRowCount={isWindowShort ? 1 : 2} recipeId={recipe.id} />
        <View className="flex-row gap-2">
          <Button
            variant="secondary"
            label="Back"
            isDisabled={stepIndex === 0}
            onPress={() => showStep(stepIndex - 1)}
            className="min-w-[110px]"
          />
          <Button
            label={isLastStep ? 'Finish' : 'Next step'}
            onPress={() => (isLastStep ? setOpenSheet('finish') : showStep(stepIndex + 1))}
            className="flex-1"
          />
        </View>
      </BottomBar>

      <Sheet isOpen={openSheet === 'ingredients'} onClose={closeSheet} title={recipe.title}>
        <IngredientOverview {...sectionProps} />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'steps'}
        onClose={closeSheet}
        title="All steps"
        subtitle={recipe.title}
      >
        <StepOverview
          {...sectionProps}
          stepIndex={stepIndex}
          onSelect={index => {
            closeSheet();
            showStep(index);
          }}
        />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'finish'}
        onClose={closeSheet}
        title="How did it go?"
        subtitle={recipe.title}
      >
        <FinishForm recipe={recipe} initialNote={session.noteDraft} onSaved={endSession} />
      </Sheet>
    </Screen>
  );
}
