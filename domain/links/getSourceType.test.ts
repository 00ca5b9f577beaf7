import { getSourceType } from './getSourceType';

test.each([
  ['https://www.tiktok.com/@chef/video/1', 'tiktok'],
  ['https://vm.tiktok.com/ZM1/', 'tiktok'],
  ['https://www.instagram.com/reel/X/', 'instagram'],
  ['https://tiktok.com.example.org/x', 'web'],
  ['https://nottiktok.com/x', 'web'],
])('classifies %s as %s', (url, expected) => {
  expect(getSourceType(url)).toBe(expected);
});
