import { createSession } from './cookingSession';
import { EMPTY_COOKING_STATE, EXPIRY_MS, removeExpiredEntries } from './cookingState';
import { createTimer, pauseTimer } from './cookingTimer';

const DETAILS = { id: 'rest', recipeId: 'bread', recipeTitle: 'Bread', label: 'Step 1' };
const session = createSession('bread');

function removeExpired(entries, now = EXPIRY_MS + 1) {
  return removeExpiredEntries({ ...EMPTY_COOKING_STATE, ...entries }, now);
}

it('keeps a session until it expires', () => {
  expect(removeExpired({ sessions: [session] }, EXPIRY_MS).sessions).toEqual([session]);
});

it('removes an expired session', () => {
  expect(removeExpired({ sessions: [session] }).sessions).toEqual([]);
});

it('keeps an old session that has a timer', () => {
  const timers = [createTimer(DETAILS, 2 * EXPIRY_MS, 0)];
  expect(removeExpired({ sessions: [session], timers }).sessions).toEqual([session]);
});

it('keeps an old session that has an unsaved note', () => {
  const sessions = [{ ...session, noteDraft: 'More salt' }];
  expect(removeExpired({ sessions }).sessions).toEqual(sessions);
});

it('removes a timer that finished long ago', () => {
  expect(removeExpired({ timers: [createTimer(DETAILS, 1000, 0)] }, 2 * EXPIRY_MS).timers).toEqual(
    [],
  );
});

it('keeps a paused timer', () => {
  const timers = [pauseTimer(createTimer(DETAILS, 1000, 0), 0)];
  expect(removeExpired({ timers }, 2 * EXPIRY_MS).timers).toEqual(timers);
});
