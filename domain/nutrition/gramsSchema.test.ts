import { gramsSchema } from './gramsSchema';

test.each([
  ['120', 120],
  [' 2,5 ', 2.5],
  ['0,125', 0.125],
  ['1,200', 1200],
  ['80 g', 80],
  ['0', 0],
  ['', null],
])('reads %j as %j', (text, expectedGrams) => {
  expect(gramsSchema.parse(text)).toBe(expectedGrams);
});

test.each(['-5', 'lots', '2 cups', '1e3', '100001'])('refuses %j, naming the range', text => {
  expect(gramsSchema.safeParse(text).error?.issues[0]?.message).toContain('0 to 100,000');
});
