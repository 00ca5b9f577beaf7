import * as fc from 'fast-check';

import { splitPastedText } from './splitPastedText';

test.each([
  ['• 2 eggs', '2 eggs'],
  ['-2 eggs', '2 eggs'],
  ['\u00a0▢ 2 eggs ', '2 eggs'],
  ['- [ ] 2 eggs', '2 eggs'],
  ['✔️ 2 eggs', '2 eggs'],
  ['1. 2 eggs', '2 eggs'],
  ['12) Stir', 'Stir'],
  ['3.Stir', 'Stir'],
  ['Step 4: Stir', 'Stir'],
  ['2️⃣ Stir', 'Stir'],
])('strips the list marker of %j', (line, expected) => {
  expect(splitPastedText(line)).toEqual([{ text: expected, isHeading: false }]);
});

test.each(['1.5 cups milk', '2 eggs', '2-3 shallots', '1/2 lemon', 'Stephen’s chutney'])(
  'keeps %j whole',
  line => {
    expect(splitPastedText(line)).toEqual([{ text: line, isHeading: false }]);
  },
);

test('splits on every kind of line break and drops blank lines', () => {
  const lines = splitPastedText('a\r\n\r\nb\rc\u2028d\n');

  expect(lines.map(line => line.text)).toEqual(['a', 'b', 'c', 'd']);
});

test('reads a line that ends in a colon as a heading', () => {
  expect(splitPastedText('For the sauce:')).toEqual([{ text: 'For the sauce', isHeading: true }]);
});

test('does not read a long sentence that ends in a colon as a heading', () => {
  expect(splitPastedText(`${'Stir well, '.repeat(9)}then add:`)[0]?.isHeading).toBe(false);
});

test('drops list titles and bare step labels', () => {
  expect(splitPastedText('Method:\nStep 1\nStir')).toEqual([{ text: 'Stir', isHeading: false }]);
});

test('returns only non-blank single lines for any text', () => {
  fc.assert(
    fc.property(fc.array(fc.string({ unit: 'binary' })), parts =>
      splitPastedText(parts.join('\n')).every(({ text }) => /^.+$/.test(text)),
    ),
    { seed: 1 },
  );
});
