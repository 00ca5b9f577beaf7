import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import {
  type ComponentRef,
  type ReactElement,
  type RefObject,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { SheetFooter } from '../../components/SheetFooter';
import { SheetScrollView } from '../../components/SheetScrollView';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { createEmptyDraft } from '../../domain/recipes/recipeDraft';
import { useTextImportMutation } from '../../hooks/useImports';
import type { ImportOutcome } from '../../services/imports/runImport';
import type { AddFlow, TextView } from './useAddFlow';

interface TextFormProps {
  flow: AddFlow;
  view: TextView;
  /** Outlives the form, so that closing the sheet does not lose the text. */
  unsentTextRef: RefObject<string>;
}

function getErrorMessage(
  outcome: ImportOutcome | undefined,
  hasError: boolean,
): string | undefined {
  if (hasError) {
    return 'Couldn’t reach Dogear. Reading recipe text needs a connection.';
  }
  if (outcome?.type !== 'failed') {
    return undefined;
  }
  return outcome.reason === 'too_large'
    ? 'That’s over 50,000 characters. Paste just the recipe.'
    : 'We couldn’t find a recipe in this text. It needs a list of ingredients.';
}

export function TextForm({ flow, view, unsentTextRef }: TextFormProps): ReactElement {
  const { sharedText, failedDraft, pendingImportId } = view;
  const { clipboard } = useDeviceServices();
  const importText = useTextImportMutation();
  const [text, setText] = useState(() => sharedText ?? unsentTextRef.current);
  const errorMessage = getErrorMessage(importText.data, importText.isError);
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);

  function changeText(nextText: string): void {
    unsentTextRef.current = nextText;
    setText(nextText);
    importText.reset();
  }

  function reviewOutcome(outcome: ImportOutcome): void {
    if (outcome.type === 'imported') {
      const { draft, isServingsGuessed } = outcome;
      unsentTextRef.current = '';
      flow.openEditor({ mode: 'review', draft, isServingsGuessed, pendingImportId });
    }
  }

  function submitText(): void {
    unsentTextRef.current = text;
    importText.mutate({ text, failedDraft }, { onSuccess: reviewOutcome });
  }

  function enterManually(): void {
    const draft = { ...(failedDraft ?? createEmptyDraft()), notes: text };
    flow.openEditor({ mode: 'create', draft, pendingImportId });
  }

  const submitSharedText = useEffectEvent(submitText);
  useEffect(() => {
    if (sharedText) {
      submitSharedText();
    }
  }, [sharedText]);

  // Above the keyboard, the error can be below the visible part of the field.
  useEffect(() => {
    if (errorMessage) {
      scrollViewRef.current?.scrollToEnd();
    }
  }, [errorMessage]);

  return (
    <>
      <SheetScrollView ref={scrollViewRef}>
        <TextField
          label="Recipe text"
          isLabelHidden
          placeholder="A caption, a note or a message with the ingredients and the method"
          multiline
          className="h-48"
          value={text}
          errorMessage={errorMessage}
          onChangeText={changeText}
        />
      </SheetScrollView>
      <SheetFooter>
        {text.trim() === '' ? (
          <Button
            label="Paste"
            icon={ClipboardPaste}
            onPress={() => clipboard.getText().then(changeText)}
          />
        ) : (
          <Button label="Import recipe" isLoading={importText.isPending} onPress={submitText} />
        )}
        {errorMessage ? <TextButton label="Enter manually" onPress={enterManually} /> : null}
      </SheetFooter>
    </>
  );
}
