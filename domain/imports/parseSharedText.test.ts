import { parseSharedText } from './parseSharedText';

const RECIPE_TEXT = '200 g flour\n'.repeat(40);

test('a link with a short comment is a link', () => {
  expect(parseSharedText('Look! https://example.com/stew')).toEqual({
    type: 'link',
    url: 'https://example.com/stew',
  });
});

test('a recipe that cites a web link is text', () => {
  expect(parseSharedText(`${RECIPE_TEXT}https://example.com`).type).toBe('text');
});

test('a post shared with its caption is a link', () => {
  expect(parseSharedText(`${RECIPE_TEXT}https://vm.tiktok.com/ZM1/`).type).toBe('link');
});

test('text without a link is text', () => {
  expect(parseSharedText('2 eggs').type).toBe('text');
});
