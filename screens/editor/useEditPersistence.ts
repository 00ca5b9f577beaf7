import { useCallback, useEffect, useEffectEvent, useRef } from 'react';

import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { type EditorSession, isUnstoredImport } from '../../domain/editor/editorSession';
import { useUnsavedEdits } from '../../hooks/useUnsavedEdits';
import type { EditorForm } from './types';

const WRITE_DELAY_MS = 250;

/**
 * Stores the form shortly after each change, and at once when the app leaves the foreground.
 * Returns the function that removes the stored edit and stops further writes.
 */
export function useEditPersistence(form: EditorForm, session: EditorSession): () => void {
  const { appStateMonitor } = useDeviceServices();
  const { storeEdit, removeEdit } = useUnsavedEdits();
  const isRemoved = useRef(false);
  const recipeId = session.initialDraft.id;
  const isStoredOnOpen = isUnstoredImport(session);

  const writeEdit = useEffectEvent(() => {
    if (!isRemoved.current) {
      void storeEdit({ session, values: form.getValues() });
    }
  });

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | null = null;
    function flushWrite(): void {
      if (timer !== null) {
        clearTimeout(timer);
        timer = null;
        writeEdit();
      }
    }
    function scheduleWrite(): void {
      timer ??= setTimeout(flushWrite, WRITE_DELAY_MS);
    }

    if (isStoredOnOpen) {
      writeEdit();
    }
    const unsubscribeFromForm = form.subscribe({
      formState: { values: true },
      callback: scheduleWrite,
    });
    const unsubscribeFromAppState = appStateMonitor.subscribe(flushWrite);
    return () => {
      unsubscribeFromForm();
      unsubscribeFromAppState();
      if (timer !== null) {
        clearTimeout(timer);
      }
    };
  }, [appStateMonitor, form, isStoredOnOpen]);

  return useCallback(() => {
    isRemoved.current = true;
    void removeEdit(recipeId);
  }, [recipeId, removeEdit]);
}
