import * as fc from 'fast-check';

import { createRow, createRowList, getSectionedLines, splitRow, type RowList } from './rowList';

function describeRows({ rows, texts }: RowList) {
  return rows.map(row => (row.isHeading ? `# ${texts[row.key]}` : texts[row.key]));
}

test('lines survive a round trip through rows, whatever their sections', () => {
  const line = fc.record({
    id: fc.uuid(),
    section: fc.constantFrom(null, 'Dough', 'Glaze'),
    text: fc.constantFrom('2 eggs', 'Salt'),
  });

  fc.assert(
    fc.property(fc.array(line), lines => {
      expect(getSectionedLines(createRowList(lines))).toEqual(lines);
    }),
    { seed: 1 },
  );
});

describe('splitRow', () => {
  test('adds a blank line after a trailing line break', () => {
    expect(describeRows(splitRow(createRow(false), '2 eggs\n'))).toEqual(['2 eggs', '']);
  });

  test('keeps a heading a heading', () => {
    expect(describeRows(splitRow(createRow(true), 'Dough\n'))).toEqual(['# Dough', '']);
  });

  test('leaves one row when only line breaks are pasted', () => {
    expect(describeRows(splitRow(createRow(false), '\n\n'))).toEqual(['']);
  });

  test('gives the record id to the first row and the input key to the last', () => {
    const row = createRow(false);

    const { rows } = splitRow(row, 'a\nb\nc');

    expect(rows.map(({ recordId }) => recordId === row.recordId)).toEqual([true, false, false]);
    expect(rows.map(({ key }) => key === row.key)).toEqual([false, false, true]);
  });
});
