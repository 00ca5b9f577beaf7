import { describeRefusal } from './describeRefusal';

it.each([
  ['rawText: String should have at most 1000 characters', 'An ingredient wasn’t accepted.'],
  ['position: Input should be a valid integer', 'One of its details wasn’t accepted.'],
  ['A recipe can have at most 200 steps.', 'A recipe can have at most 200 steps.'],
])('describes "%s"', (error, expected) => {
  expect(describeRefusal(error)).toBe(expected);
});
