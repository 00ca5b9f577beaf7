import { getSourceKey } from './getSourceKey';

test.each([
  ['https://example.com/stew?id=4', 'https://example.com/stew?id=4&utm_source=x#top'],
  ['https://example.com/stew', 'http://www.example.com/stew/'],
  ['https://example.com/stew?a=1&b=2', 'https://example.com/stew?b=2&a=1'],
  ['https://www.instagram.com/p/X/', 'https://instagram.com/reel/X/?igsh=1'],
  ['https://www.instagram.com/p/X/', 'https://www.instagram.com/chef/reel/X'],
  ['https://www.tiktok.com/@chef/video/1', 'https://m.tiktok.com/v/1.html?_r=1'],
])('%s is a duplicate of %s', (first, second) => {
  expect(getSourceKey(first)).toBe(getSourceKey(second));
});

test.each([
  ['https://example.com/stew?id=4', 'https://example.com/stew?id=5'],
  ['https://example.com/#/recipe/1', 'https://example.com/#/recipe/2'],
  ['https://www.instagram.com/p/X/', 'https://www.instagram.com/p/x/'],
  ['https://www.instagram.com/p/X/', 'https://www.instagram.com/share/p/X/'],
  ['https://vm.tiktok.com/ZM1/', 'https://vm.tiktok.com/ZM2/'],
])('%s is not a duplicate of %s', (first, second) => {
  expect(getSourceKey(first)).not.toBe(getSourceKey(second));
});
