import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import type { EditorSession } from '../../domain/editor/editorSession';
import { getTotalMinutes } from '../../domain/recipes/recipeTimes';
import { FormTextField } from './FormTextField';
import type { EditorControl } from './types';
import { useIsStacked } from './useIsStacked';

const NUMBER_INPUT_PROPS = {
  inputMode: 'numeric',
  returnKeyType: 'done',
  selectTextOnFocus: true,
  fontClassName: 'font-medium text-[16px]',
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
  const isStacked = useIsStacked();
  const rowClassName = clsx('gap-2', !isStacked && 'flex-row');
  const numberProps = { ...NUMBER_INPUT_PROPS, containerClassName: clsx(!isStacked && 'flex-1') };
  const hasYield = initialDraft.yieldText !== null;

  return (
    <View className="gap-3">
      <View className={rowClassName}>
        <FormTextField control={control} name="servings" label="Servings" {...numberProps} />
        <FormTextField control={control} name="prepMin" label="Prep (min)" {...numberProps} />
        <FormTextField control={control} name="cookMin" label="Cook (min)" {...numberProps} />
      </View>
      {isServingsGuessed && servings === String(initialDraft.servings) && (
        <Notice tone="warning" message="The serving count is a guess. Check it before you save." />
      )}
      {(hasYield || hasOwnTotal) && (
        <View className={rowClassName}>
          {hasYield && (
            <FormTextField
              control={control}
              name="yieldText"
              label="Makes"
              returnKeyType="done"
              fontClassName="font-medium text-[16px]"
              containerClassName={clsx(!isStacked && 'flex-[2]')}
            />
          )}
          {hasOwnTotal && (
            <FormTextField control={control} name="totalMin" label="Total (min)" {...numberProps} />
          )}
        </View>
      )}
    </View>
  );
}
