import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import type { EditorSession } from '../../domain/editor/editorSession';
import { getTotalMinutes } from '../../domain/recipes/recipeTimes';
import { FormTextField } from './FormTextField';
import type { EditorControl } from './types';

const NUMBER_INPUT_PROPS = {
  inputMode: 'numeric',
  returnKeyType: 'done',
  selectTextOnFocus: true,
  fontClassName: 'font-medium text-[16px]',
  containerClassName: 'min-w-20 flex-1',
} as const;

interface ServingsAndTimeFieldsProps {
  control: EditorControl;
  session: EditorSession;
}

export function ServingsAndTimeFields({
  control,
  session,
}: ServingsAndTimeFieldsProps): ReactElement {
  const { initialDraft, isServingsGuessed } = session;
  const servings = useWatch({ control, name: 'servings' });
  const hasOwnTotal =
    getTotalMinutes(initialDraft) !== getTotalMinutes({ ...initialDraft, totalMin: null });
  const hasYield = initialDraft.yieldText !== null;

  return (
    <View className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <FormTextField control={control} name="servings" label="Servings" {...NUMBER_INPUT_PROPS} />
        <FormTextField
          control={control}
          name="prepMin"
          label="Prep (min)"
          {...NUMBER_INPUT_PROPS}
        />
        <FormTextField
          control={control}
          name="cookMin"
          label="Cook (min)"
          {...NUMBER_INPUT_PROPS}
        />
      </View>
      {isServingsGuessed && servings === String(initialDraft.servings) && (
        <Notice tone="warning" message="The serving count is a guess. Check it before you save." />
      )}
      {(hasYield || hasOwnTotal) && (
        <View className="flex-row gap-2">
          {hasYield && (
            <FormTextField
              control={control}
              name="yieldText"
              label="Makes"
              returnKeyType="done"
              fontClassName="font-medium text-[16px]"
              containerClassName="flex-[2]"
            />
          )}
          {hasOwnTotal && (
            <FormTextField
              control={control}
              name="totalMin"
              label="Total (min)"
              {...NUMBER_INPUT_PROPS}
            />
          )}
        </View>
      )}
    </View>
  );
}
