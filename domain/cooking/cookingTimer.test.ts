import {
  createTimer,
  extendTimer,
  getRemainingMs,
  getTimerStatus,
  pauseTimer,
  resumeTimer,
  sortTimers,
} from './cookingTimer';

const MINUTE = 60_000;
const DETAILS = { id: 'boil', recipeId: 'soup', recipeTitle: 'Soup', label: 'Step 1' };
const timer = createTimer(DETAILS, 5 * MINUTE, 0);

it('derives the remaining time from the clock', () => {
  expect(getRemainingMs(timer, 2 * MINUTE)).toBe(3 * MINUTE);
});

it('finishes at its end time', () => {
  expect(getTimerStatus(timer, 5 * MINUTE - 1)).toBe('running');
  expect(getTimerStatus(timer, 5 * MINUTE)).toBe('finished');
});

it('does not count the time that it is paused', () => {
  const resumedTimer = resumeTimer(pauseTimer(timer, MINUTE), 60 * MINUTE);
  expect(getRemainingMs(resumedTimer, 61 * MINUTE)).toBe(3 * MINUTE);
});

it('stays finished when a pause arrives after the end', () => {
  expect(getTimerStatus(pauseTimer(timer, 6 * MINUTE), 6 * MINUTE)).toBe('finished');
});

describe('extendTimer', () => {
  it('adds a minute to a running timer', () => {
    expect(getRemainingMs(extendTimer(timer, MINUTE), MINUTE)).toBe(5 * MINUTE);
  });

  it('leaves a paused timer paused', () => {
    expect(extendTimer(pauseTimer(timer, 0), MINUTE).countdown).toEqual({
      isPaused: true,
      remainingMs: 6 * MINUTE,
    });
  });

  it('runs a finished timer for one minute from now', () => {
    expect(getRemainingMs(extendTimer(timer, 30 * MINUTE), 30 * MINUTE)).toBe(MINUTE);
  });
});

it('sorts finished timers first, then by remaining time', () => {
  const longTimer = createTimer(DETAILS, 60 * MINUTE, 0);
  const finishedTimer = createTimer(DETAILS, MINUTE, 0);
  expect(sortTimers([longTimer, timer, finishedTimer], 2 * MINUTE)).toEqual([
    finishedTimer,
    timer,
    longTimer,
  ]);
});
