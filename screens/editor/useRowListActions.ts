import { useMemo } from 'react';

import { useToast } from '../../contexts/ToastContext';
import { ROW_LIST_RULES, type RowListName } from '../../domain/editor/editorForm';
import { createRow, type EditorRow, type RowList, splitRow } from '../../domain/editor/rowList';
import type { EditorForm } from './types';

export interface RowListActions {
  /** Returns the key of the row to focus, or null if the list is full. */
  appendRow(isHeading: boolean): string | null;
  /** Replaces the row with one row for each line of `text`. */
  splitText(key: string, text: string): void;
  /** Handles Return: moves to the next line, adding it unless it is already blank. */
  submitRow(key: string): void;
  /** Handles Backspace in a blank row. */
  joinWithPrevious(key: string): void;
  removeRow(key: string): void;
  moveRow(key: string, offset: number): void;
}

/** The actions read the form when called, so their identity is stable and rows can be memoized. */
export function useRowListActions(
  form: EditorForm,
  listName: RowListName,
  setRows: (rows: EditorRow[]) => void,
): RowListActions {
  const showToast = useToast();

  return useMemo(() => {
    const { maxLineCount, lineCountMessage } = ROW_LIST_RULES[listName];
    const getFieldName = (key: string) => `${listName}.texts.${key}` as const;
    const getRows = () => form.getValues(`${listName}.rows`);
    const getText = (key: string) => form.getValues(getFieldName(key));
    const getIndex = (key: string) => getRows().findIndex(row => row.key === key);
    const isBlankLine = (row: EditorRow) => !row.isHeading && getText(row.key).trim() === '';

    /** Returns false, and changes nothing, if the list would have too many lines. */
    function spliceRows(index: number, deleteCount: number, inserted: RowList): boolean {
      const rows = [...getRows()];
      rows.splice(index, deleteCount, ...inserted.rows);
      if (rows.filter(row => !row.isHeading).length > maxLineCount) {
        showToast({ message: lineCountMessage });
        return false;
      }
      Object.entries(inserted.texts).forEach(([key, text]) =>
        form.setValue(getFieldName(key), text),
      );
      setRows(rows);
      return true;
    }

    function splitText(key: string, text: string): void {
      const index = getIndex(key);
      if (spliceRows(index, 1, splitRow(getRows()[index]!, text))) {
        form.clearErrors(getFieldName(key));
      }
    }

    function removeRow(key: string): void {
      const index = getIndex(key);
      const removed = { rows: [getRows()[index]!], texts: { [key]: getText(key) } };
      setRows(getRows().filter(row => row.key !== key));
      if (getText(key).trim() !== '') {
        const action = { label: 'Undo', onPress: () => spliceRows(index, 0, removed) };
        showToast({ message: 'Line removed', action });
      }
    }

    return {
      splitText,
      removeRow,

      appendRow(isHeading) {
        const rows = getRows();
        const lastRow = rows[rows.length - 1];
        const endsWithBlankLine = lastRow !== undefined && isBlankLine(lastRow);
        if (endsWithBlankLine && !isHeading) {
          form.setFocus(getFieldName(lastRow.key));
          return null;
        }
        const row = createRow(isHeading);
        const index = endsWithBlankLine ? rows.length - 1 : rows.length;
        return spliceRows(index, 0, { rows: [row], texts: { [row.key]: '' } }) ? row.key : null;
      },

      submitRow(key) {
        const nextRow = getRows()[getIndex(key) + 1];
        if (nextRow && isBlankLine(nextRow)) {
          form.setFocus(getFieldName(nextRow.key));
        } else if (getText(key).trim() !== '') {
          splitText(key, `${getText(key)}\n`);
        }
      },

      joinWithPrevious(key) {
        const previousRow = getRows()[getIndex(key) - 1];
        if (previousRow) {
          form.setFocus(getFieldName(previousRow.key));
          removeRow(key);
        }
      },

      moveRow(key, offset) {
        const rows = [...getRows()];
        const index = getIndex(key);
        if (rows[index + offset]) {
          rows.splice(index + offset, 0, ...rows.splice(index, 1));
          setRows(rows);
        }
      },
    };
  }, [form, listName, setRows, showToast]);
}
