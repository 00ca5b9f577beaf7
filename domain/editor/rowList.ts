import { v4 as createUuid } from 'uuid';

import { LINE_BREAK, splitPastedText, type PastedLine } from './splitPastedText';

export interface EditorRow {
  /** Identifies the row's text input. */
  key: string;
  /** The id of the ingredient or step that the row is saved as. */
  recordId: string;
  isHeading: boolean;
}

/** Texts are held by row key, so that a keystroke or a move changes no other row's field. */
export interface RowList {
  rows: EditorRow[];
  texts: Record<string, string>;
}

/** An ingredient or a step. */
export interface SectionedLine {
  id: string;
  section: string | null;
  text: string;
}

export function createRow(isHeading: boolean, recordId = createUuid()): EditorRow {
  return { key: createUuid(), recordId, isHeading };
}

/** Inserts a heading row wherever the section changes. An empty list gets one blank line. */
export function createRowList(lines: SectionedLine[]): RowList {
  const list: RowList = { rows: [], texts: {} };
  function appendRow(row: EditorRow, text: string): void {
    list.rows.push(row);
    list.texts[row.key] = text;
  }

  lines.forEach(({ id, section, text }, index) => {
    if (section !== (lines[index - 1]?.section ?? null)) {
      appendRow(createRow(true), section ?? '');
    }
    appendRow(createRow(false, id), text);
  });
  if (lines.length === 0) {
    appendRow(createRow(false), '');
  }
  return list;
}

/** Returns the non-blank lines, each in the section of the heading above it. */
export function getSectionedLines({ rows, texts }: RowList): SectionedLine[] {
  const lines: SectionedLine[] = [];
  let section: string | null = null;
  for (const row of rows) {
    const text = texts[row.key]?.trim() ?? '';
    if (row.isHeading) {
      section = text || null;
    } else if (text) {
      lines.push({ id: row.recordId, section, text });
    }
  }
  return lines;
}

/** Returns the headings that would be lost on saving, because a section is stored on its lines. */
export function findEmptySections({ rows, texts }: RowList): EditorRow[] {
  const hasText = (row: EditorRow) => Boolean(texts[row.key]?.trim());
  return rows
    .filter(row => row.isHeading || hasText(row))
    .filter(
      (row, index, keptRows) =>
        row.isHeading && hasText(row) && (keptRows[index + 1]?.isHeading ?? true),
    );
}

export function countLineBreaks(text: string): number {
  return text.split(LINE_BREAK).length - 1;
}

/**
 * Returns the rows that replace `row` when its input holds the multi-line `text`.
 *
 * The first keeps `recordId`. The last keeps `key`, and so the focus: a new input cannot be focused
 * until it has been measured, and keystrokes would be misplaced meanwhile.
 */
export function splitRow(row: EditorRow, text: string): RowList {
  const lines = splitPastedText(text);
  const blankLine: PastedLine = { text: '', isHeading: false };
  if (lines.length === 0 || text.split(LINE_BREAK).pop()?.trim() === '') {
    lines.push(blankLine);
  }

  const list: RowList = { rows: [], texts: {} };
  lines.forEach((line, index) => {
    const key = index === lines.length - 1 ? row.key : createUuid();
    const recordId = index === 0 ? row.recordId : createUuid();
    list.rows.push({ key, recordId, isHeading: line.isHeading || (index === 0 && row.isHeading) });
    list.texts[key] = line.text;
  });
  return list;
}
