import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { getImportUrl, type ImportJob } from '../../domain/imports/importJob';
import type { RecipeDraft } from '../../domain/recipes/recipeDraft';
import { useImportMutation, useQueueImportMutation } from '../../hooks/useImports';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { EditorParams } from '../../navigation/types';
import type { ImportOutcome } from '../../services/imports/runImport';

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
  /** An import in progress continues as a pending import. */
  dismissSheet: () => void;
  startImport: (job: ImportJob) => void;
  cancelImport: (url: string) => void;
  queueLink: (url: string) => void;
  openEditor: (params: EditorParams) => void;
}

/** The state of the Add sheet, and the transitions between its views. */
export function useAddFlow(): AddFlow {
  const navigation = useNavigation();
  const showToast = useToast();
  const importRecipe = useImportMutation();
  const queueImport = useQueueImportMutation();
  const isOnline = useIsOnline();
  const abortControllerRef = useRef<AbortController>(null);
  const [isOpen, setIsOpen] = useState(false);
  const [view, setView] = useState<AddView>({ name: 'link' });

  function showView(nextView: AddView): void {
    setView(nextView);
    setIsOpen(true);
  }

  function closeSheet(): void {
    abortControllerRef.current?.abort();
    importRecipe.reset();
    setIsOpen(false);
  }

  function showQueuedToast(): void {
    const message = isOnline
      ? 'Link saved. It will be in Library to review.'
      : 'Link saved. Will import when online.';
    showToast({ message });
  }

  function queueLink(url: string): void {
    queueImport.mutate(url, { onSuccess: showQueuedToast });
  }

  function dismissSheet(): void {
    closeSheet();
    if (view.name === 'importing') {
      queueLink(view.url);
    }
  }

  function cancelImport(url: string): void {
    closeSheet();
    showToast({
      message: 'Import cancelled',
      action: { label: 'Keep link', onPress: () => queueLink(url) },
    });
  }

  function openEditor(params: EditorParams): void {
    closeSheet();
    // A share can arrive while an editor is open; `navigate` would replace that editor's draft.
    navigation.dispatch(StackActions.push('Editor', params));
  }

  function handleOutcome(outcome: ImportOutcome, { job }: { job: ImportJob }): void {
    switch (outcome.type) {
      case 'imported': {
        const { draft, isServingsGuessed, pendingImportId } = outcome;
        return openEditor({ mode: 'review', draft, isServingsGuessed, pendingImportId });
      }
      case 'failed':
        return showView({ name: 'failed', job, outcome });
      case 'duplicate':
        return showView({ name: 'duplicate', job, outcome });
      case 'queued':
        closeSheet();
        return showQueuedToast();
    }
  }

  function handleError(): void {
    closeSheet();
    showToast({ message: 'Couldn’t save that link. Please try again.' });
  }

  function startImport(job: ImportJob): void {
    const { source } = job;
    // A finished pending import opens without a request.
    if (source.type === 'link' || source.pendingImport.status !== 'done') {
      showView({ name: 'importing', url: getImportUrl(source) });
    }
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    importRecipe.mutate({ job, signal }, { onSuccess: handleOutcome, onError: handleError });
  }

  return { isOpen, view, showView, dismissSheet, startImport, cancelImport, queueLink, openEditor };
}
