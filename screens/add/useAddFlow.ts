import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useToast } from '../../contexts/ToastContext';
import type { RecipeDraft } from '../../domain/recipes/recipeDraft';
import { useImportMutation } from '../../hooks/useImports';
import type { EditorParams } from '../../navigation/types';
import type { ImportJob, ImportOutcome } from '../../services/imports/runImport';

export interface TextView {
  name: 'text';
  /** Text that another app shared: it is imported at once. */
  sharedText?: string;
  failedDraft?: RecipeDraft;
  pendingImportId?: string;
}

export interface OutcomeView<Type extends ImportOutcome['type']> {
  name: Type;
  job: ImportJob;
  outcome: Extract<ImportOutcome, { type: Type }>;
}

export type AddView =
  | { name: 'link' }
  | { name: 'importing'; url: string }
  | TextView
  | OutcomeView<'failed'>
  | OutcomeView<'duplicate'>;

export interface AddFlow {
  isOpen: boolean;
  /** Keeps its value while the sheet slides out. */
  view: AddView;
  showView: (view: AddView) => void;
  /** Also abandons an import in progress. */
  closeSheet: () => void;
  startImport: (job: ImportJob) => void;
  openEditor: (params: EditorParams) => void;
}

export function getPendingImportId({ source }: ImportJob): string | undefined {
  return source.type === 'pending' ? source.pendingImport.id : undefined;
}

/** The state of the Add sheet, and the transitions between its views. */
export function useAddFlow(): AddFlow {
  const navigation = useNavigation();
  const showToast = useToast();
  const importRecipe = useImportMutation();
  const [isOpen, setIsOpen] = useState(false);
  const [view, setView] = useState<AddView>({ name: 'link' });

  function showView(nextView: AddView): void {
    setView(nextView);
    setIsOpen(true);
  }

  function closeSheet(): void {
    importRecipe.reset();
    setIsOpen(false);
  }

  function openEditor(params: EditorParams): void {
    closeSheet();
    // A share can arrive while an editor is open; `navigate` would replace that editor's draft.
    navigation.dispatch(StackActions.push('Editor', params));
  }

  function handleOutcome(outcome: ImportOutcome, job: ImportJob): void {
    switch (outcome.type) {
      case 'imported': {
        const { draft, isServingsGuessed } = outcome;
        const pendingImportId = getPendingImportId(job);
        return openEditor({ mode: 'review', draft, isServingsGuessed, pendingImportId });
      }
      case 'failed':
        return showView({ name: 'failed', job, outcome });
      case 'duplicate':
        return showView({ name: 'duplicate', job, outcome });
      case 'queued':
        closeSheet();
        return showToast({ message: 'Link saved. Will import when online.' });
    }
  }

  function handleError(): void {
    closeSheet();
    showToast({ message: 'Couldn’t save that link. Please try again.' });
  }

  function startImport(job: ImportJob): void {
    const { source } = job;
    if (source.type === 'link') {
      showView({ name: 'importing', url: source.url });
    } else if (source.pendingImport.status !== 'done') {
      showView({ name: 'importing', url: source.pendingImport.url });
    }
    importRecipe.mutate(job, { onSuccess: handleOutcome, onError: handleError });
  }

  return { isOpen, view, showView, closeSheet, startImport, openEditor };
}
