import { type ReactElement, useState } from 'react';

import { ThemedText } from '../../components/ThemedText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import { FieldError } from '../../components/FieldError';
import { SheetFooter } from '../../components/SheetFooter';
import { SheetScrollView } from '../../components/SheetScrollView';
import { TextField } from '../../components/TextField';
import { useAccount } from '../../contexts/AccountContext';
import { NotesTooLongError } from '../../domain/cooking/appendCookingNote';
import type { Recipe } from '../../domain/records';
import { useSaveCookingResultMutation } from '../../hooks/useCooking';
import { useHapticFeedback } from '../../hooks/useHapticFeedback';

interface FinishFormProps {
  recipe: Recipe;
  initialNote: string;
  onSaved: () => void;
}

function describeError(error: Error): string {
  return error instanceof NotesTooLongError
    ? 'There isn’t room for this in the recipe’s notes. Shorten it, or edit the recipe to make room.'
    : 'Couldn’t save. Your note is still here, so please try again.';
}

/** The content of the sheet that ends a session. The note is kept if the sheet is closed. */
export function FinishForm({ recipe, initialNote, onSaved }: FinishFormProps): ReactElement {
  const { cooking } = useAccount();
  const saveResult = useSaveCookingResultMutation();
  const playHapticEffect = useHapticFeedback();
  const [shouldMarkTried, setShouldMarkTried] = useState(true);
  const [note, setNote] = useState(initialNote);

  function changeNote(text: string): void {
    setNote(text);
    cooking.updateSession(recipe.id, { noteDraft: text });
  }

  function submitForm(): void {
    saveResult.mutate(
      { recipeId: recipe.id, shouldMarkTried, note },
      {
        onSuccess() {
          playHapticEffect('success');
          onSaved();
        },
      },
    );
  }

  return (
    <>
      <SheetScrollView>
        <Card>
          <CheckboxRow isChecked={shouldMarkTried} onChange={setShouldMarkTried}>
            <ThemedText variant="large" weight="semibold">
              {recipe.tried ? 'Mark as cooked again' : 'Mark tried'}
            </ThemedText>
          </CheckboxRow>
        </Card>
        <TextField
          label="Note for next time (optional)"
          placeholder="Less salt, five minutes longer…"
          multiline
          className="max-h-40 min-h-24"
          value={note}
          onChangeText={changeNote}
        />
      </SheetScrollView>
      <SheetFooter>
        <FieldError message={saveResult.error ? describeError(saveResult.error) : undefined} />
        <Button label="Done" isLoading={saveResult.isPending} onPress={submitForm} />
      </SheetFooter>
    </>
  );
}
