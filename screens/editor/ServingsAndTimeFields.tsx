import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Notice } from '../../components/Notice';
import type { EditorSession } from '../../domain/editor/editorSession';
import { getTotalMinutes } from '../../domain/recipes/recipeTimes';
import { type FieldOptions, FieldRow } from './FieldRow';
import type { EditorControl } from './types';

const NUMBER_INPUT_PROPS = { inputMode: 'numeric', selectTextOnFocus: true } as const;

const MAIN_FIELDS: FieldOptions[] = [
  { name: 'servings', label: 'Servings', ...NUMBER_INPUT_PROPS },
  { name: 'prepMin', label: 'Prep (min)', ...NUMBER_INPUT_PROPS },
  { name: 'cookMin', label: 'Cook (min)', ...NUMBER_INPUT_PROPS },
];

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

  const extraFields: FieldOptions[] = [];
  if (initialDraft.yieldText !== null) {
    extraFields.push({ name: 'yieldText', label: 'Makes', containerClassName: 'flex-[2]' });
  }
  if (hasOwnTotal) {
    extraFields.push({ name: 'totalMin', label: 'Total (min)', ...NUMBER_INPUT_PROPS });
  }

  return (
    <View className="gap-3">
      <FieldRow control={control} fields={MAIN_FIELDS} />
      {isServingsGuessed && servings === String(initialDraft.servings) && (
        <Notice tone="warning" message="The serving count is a guess. Check it before you save." />
      )}
      {extraFields.length > 0 && <FieldRow control={control} fields={extraFields} />}
    </View>
  );
}
