import { formatStepSegments } from '../steps/formatStepSegments';
import { parseSteps } from '../steps/parseSteps';
import { findStepTimers } from './findStepTimers';

function findTimers(text, scaleFactor = 1) {
  const [step] = parseSteps([{ text }], [{ name: 'flour', rawText: '1 cup flour' }]);
  return findStepTimers('step', 1, formatStepSegments(step, { scaleFactor, unitPref: 'original' }));
}

it.each([
  ['Brown the beef for 8 minutes.', ['Step 2 · Brown the beef']],
  ['Heat the oil. Fry the onion, stirring, about 5 min.', ['Step 2 · Fry the onion']],
  ['Boil for 5 minutes, then simmer for 1 hour.', ['Step 2 · Boil', 'Step 2 · Simmer']],
  ['Add 2 tbsp. oil and fry for 1 minute.', ['Step 2 · Add 2 tbsp']],
  ['Meanwhile, in a large pan, boil the pasta for 9 minutes.', ['Step 2 · Boil the pasta']],
  ['Once the oil and butter are hot, fry the leeks for 5 min.', ['Step 2 · Fry the leeks']],
  ['In a bowl beat the eggs, 2 minutes.', ['Step 2 · In a bowl beat the eggs']],
  ['After 10 minutes, turn it over.', ['Step 2']],
  ['Season to taste.', []],
])('labels the timers of "%s"', (text, expected) => {
  expect(findTimers(text).map(({ label }) => label)).toEqual(expected);
});

it('uses the lower bound of a range', () => {
  expect(findTimers('Bake for 10–12 minutes.')).toMatchObject([{ seconds: 600 }]);
});

it('gives equal durations distinct ids', () => {
  const [first, second] = findTimers('Fry for 2 minutes, flip and fry for 2 minutes.');
  expect(first.id).not.toBe(second.id);
});

it('keeps an id when the servings change', () => {
  const text = 'Add 1 cup flour and rest for 5 minutes.';
  expect(findTimers(text, 2)[0].id).toBe(findTimers(text)[0].id);
});

it.each(['Rest for 0 minutes.', 'Cure for 1000 hours.'])('offers no timer for "%s"', text => {
  expect(findTimers(text)).toEqual([]);
});
