import * as fc from 'fast-check';
import { findLink } from './findLink';

test.each([
  ['shared text', 'Look at this! https://vm.tiktok.com/ZM1/', 'https://vm.tiktok.com/ZM1/'],
  ['outer spaces', ' \u200bhttps://example.com/stew\n', 'https://example.com/stew'],
  ['a sentence', 'Try https://example.com/stew.', 'https://example.com/stew'],
  ['parentheses', '(see https://example.com/stew)', 'https://example.com/stew'],
  ['a path with parentheses', 'https://example.com/a_(b)', 'https://example.com/a_(b)'],
  ['an address without a scheme', 'www.example.com/stew', 'https://www.example.com/stew'],
  ['a capitalised scheme', 'Https://Example.com/Stew', 'https://example.com/Stew'],
])('finds the link in %s', (_description, text, expected) => {
  expect(findLink(text)).toBe(expected);
});

test.each(['', 'lentil soup', '1.5', 'ftp://example.com/stew', 'mailto:a@example.com', 'https://'])(
  'finds no link in "%s"',
  text => {
    expect(findLink(text)).toBeNull();
  },
);

test('returns an http or https link, or null, for any text', () => {
  fc.assert(
    fc.property(fc.constantFrom('', 'https://'), fc.string({ unit: 'binary' }), (prefix, text) => {
      expect(findLink(prefix + text) ?? 'https://').toMatch(/^https?:\/\//);
    }),
    { seed: 1 },
  );
});
