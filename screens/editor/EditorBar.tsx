import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useFormState } from 'react-hook-form';
import { Keyboard, View } from 'react-native';

import { Button } from '../../components/Button';
import { DiscardDialog } from '../../components/DiscardDialog';
import { Notice } from '../../components/Notice';
import { TextButton } from '../../components/TextButton';
import { TitleBar } from '../../components/TitleBar';
import { applyEditorValues } from '../../domain/editor/editorForm';
import { type EditorSession, isUnstoredImport } from '../../domain/editor/editorSession';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';
import { useSaveEditorSession } from '../../hooks/useSaveEditorSession';
import type { EditorForm } from './types';
import { useDiscardGuard } from './useDiscardGuard';
import { useEditPersistence } from './useEditPersistence';

const TITLES = { create: 'New recipe', edit: 'Edit recipe', review: 'Review import' };

interface EditorBarProps {
  form: EditorForm;
  session: EditorSession;
  isRestored: boolean;
}

/** The title bar, with the two ways out of the editor: saving and discarding. */
export function EditorBar({ form, session, isRestored }: EditorBarProps): ReactElement {
  const navigation = useNavigation();
  const triggerHaptic = useHapticFeedback();
  const { isDirty } = useFormState({ control: form.control });
  const save = useSaveEditorSession(session);
  const removeStoredEdit = useEditPersistence(form, session);
  const isImport = isUnstoredImport(session);
  const guard = useDiscardGuard(
    (isDirty || isRestored || isImport) && !save.isSuccess,
    removeStoredEdit,
  );
  const recipeId = session.initialDraft.id;
  const isEditing = session.mode === 'edit';

  // Navigates from an effect, because the guard must first render as disabled.
  useEffect(() => {
    if (save.isSuccess) {
      triggerHaptic('success');
      const showRecipe = isEditing ? StackActions.popTo : StackActions.replace;
      navigation.dispatch(showRecipe('Recipe', { recipeId }));
    }
  }, [save.isSuccess, isEditing, navigation, recipeId, triggerHaptic]);

  function submitForm(): void {
    // The first invalid field is then focused anew, which scrolls it into view.
    Keyboard.dismiss();
    void form.handleSubmit(
      values => save.mutate(applyEditorValues(session.initialDraft, values)),
      () => triggerHaptic('warning'),
    )();
  }

  return (
    <>
      <TitleBar
        title={TITLES[session.mode]}
        leading={<TextButton label="Cancel" color="textSecondary" onPress={navigation.goBack} />}
        trailing={
          <Button size="compact" label="Save" isLoading={save.isPending} onPress={submitForm} />
        }
      />
      {save.isError && (
        <View className="w-full max-w-content self-center px-gutter pb-3">
          <Notice
            tone="danger"
            message="Couldn’t save. Nothing is lost."
            action={{ label: 'Try again', onPress: submitForm }}
          />
        </View>
      )}
      <DiscardDialog
        isOpen={guard.isAsking}
        title={isImport ? 'Discard this import?' : undefined}
        message={isEditing ? 'The recipe will stay as it was.' : 'This recipe hasn’t been saved.'}
        onConfirm={guard.confirmDiscard}
        onCancel={guard.cancelDiscard}
      />
    </>
  );
}
