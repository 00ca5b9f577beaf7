import { findDurations } from './findDurations';

function readDurations(text) {
  return findDurations(text).map(({ start, end, seconds }) => [
    text.slice(start, end),
    seconds / 60,
  ]);
}

test.each([
  ['25 minutes', 25],
  ['90 secs', 1.5],
  ['1½ hours', 90],
  ['1 hour 30 minutes', 90],
  ['1 hr and 15 min', 75],
  ['half an hour', 30],
  ['an hour and a half', 90],
  ['a quarter of an hour', 15],
  ['forty-five minutes', 45],
  ['5 more minutes', 5],
  ['1,5 Stunden', 90],
  ['eine halbe Stunde', 30],
  ['1h30', 90],
  ['une demi-heure', 30],
  ['media hora', 30],
  ['1 hora y media', 90],
  ['mezz’ora', 30],
  ['dieci minuti', 10],
])('reads "%s" as %d minutes', (duration, minutes) => {
  expect(readDurations(`Cook: ${duration}, stirring.`)).toEqual([[duration, minutes]]);
});

test.each([
  ['10-12 minutes', 600, 720],
  ['10 to 12 mins', 600, 720],
  ['45 minutes to 1 hour', 2700, 3600],
  ['between 2 and 3 hours', 7200, 10800],
  ['10 à 12 minutes', 600, 720],
])('reads both bounds of "%s"', (text, seconds, maxSeconds) => {
  expect(findDurations(text)).toMatchObject([{ seconds, maxSeconds }]);
});

test('finds each duration of a step', () => {
  expect(readDurations('Fry 2 minutes and 3 minutes more, then give it a 20-minute rest.')).toEqual(
    [
      ['2 minutes', 2],
      ['3 minutes', 3],
      ['20-minute', 20],
    ],
  );
});

test.each([
  'Whisk in a second bowl.',
  'Bake at 180°C in a 20 cm tin.',
  'Stir for a few minutes.',
  'Keeps for 3 days.',
])('finds none in "%s"', text => {
  expect(findDurations(text)).toEqual([]);
});
