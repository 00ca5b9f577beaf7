import { zodResolver } from '@hookform/resolvers/zod';
import History from 'lucide-react-native/icons/history';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useAnimatedRef } from 'react-native-reanimated';

import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import {
  createEditorValues,
  editorFormSchema,
  type EditorValues,
} from '../../domain/editor/editorForm';
import type { EditorSession } from '../../domain/editor/editorSession';
import { CookbooksField } from './CookbooksField';
import { EditorBar } from './EditorBar';
import { FormTextField } from './FormTextField';
import { MealTypesField } from './MealTypesField';
import { PhotoAndTitleFields } from './PhotoAndTitleFields';
import { RowListField } from './RowListField';
import { ServingsAndTimeFields } from './ServingsAndTimeFields';

interface RecipeEditorProps {
  session: EditorSession;
  /** The inputs as they were when the app last stopped. */
  restoredValues?: EditorValues;
}

/** Each field subscribes to its own value, so a keystroke renders only that field. */
export function RecipeEditor({ session, restoredValues }: RecipeEditorProps): ReactElement {
  const [defaultValues] = useState(
    () => restoredValues ?? createEditorValues(session.initialDraft),
  );
  const form = useForm({ defaultValues, resolver: zodResolver(editorFormSchema) });
  const { control } = form;
  const scrollViewRef = useAnimatedRef<KeyboardAwareScrollViewRef>();
  const isRestored = restoredValues !== undefined;

  return (
    <Screen>
      <EditorBar form={form} session={session} isRestored={isRestored} />
      <ScreenScrollView ref={scrollViewRef}>
        <View className="gap-4">
          {isRestored && <Notice icon={History} message="Your unsaved changes are still here." />}
          <PhotoAndTitleFields control={control} initialDraft={session.initialDraft} />
          <ServingsAndTimeFields control={control} session={session} />
          <MealTypesField control={control} />
          <CookbooksField control={control} />
          <RowListField form={form} listName="ingredients" scrollViewRef={scrollViewRef} />
          <RowListField form={form} listName="steps" scrollViewRef={scrollViewRef} />
          <FormTextField
            control={control}
            name="notes"
            label="Notes"
            placeholder="Swaps, tips, what to serve it with"
            multiline
            scrollEnabled={false}
            className="min-h-24"
            containerClassName="mt-2"
          />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
