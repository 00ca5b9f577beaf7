import { chooseDish } from './chooseDish';

test('a kind of dish takes precedence over an ingredient', () => {
  expect(chooseDish('Chicken Soup')).toBe('soup');
});

test('the main dish takes precedence over its side', () => {
  expect(chooseDish('Salmon with Rice')).toBe('fish');
});

test('plurals and accents match', () => {
  expect(chooseDish('Crêpes Suzette')).toBe('pancakes');
});

test('a keyword inside a longer word does not match', () => {
  expect(chooseDish('Stuffed Eggplant')).not.toBe('egg');
});

test('the meal type decides if no title word matches', () => {
  expect(chooseDish('Grandma’s Special', ['breakfast'])).toBe('egg');
});
