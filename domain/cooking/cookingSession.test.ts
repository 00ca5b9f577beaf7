import { createSession, getStepIndex, hasProgress, toggleIngredient } from './cookingSession';

const createSteps = (...ids) => ids.map(id => ({ id }));

describe('getStepIndex', () => {
  const session = { ...createSession('soup'), stepId: 'c', stepIndex: 2 };

  it('is 0 for a new session', () => {
    expect(getStepIndex(createSession('soup'), createSteps('a', 'b'))).toBe(0);
  });

  it('follows the step when another is inserted before it', () => {
    expect(getStepIndex(session, createSteps('new', 'a', 'b', 'c'))).toBe(3);
  });

  it('keeps the index when the step is deleted', () => {
    expect(getStepIndex(session, createSteps('a', 'b', 'd', 'e'))).toBe(2);
  });

  it('clamps the index when the recipe gets shorter', () => {
    expect(getStepIndex(session, createSteps('a', 'b'))).toBe(1);
  });
});

describe('hasProgress', () => {
  it.each([
    [{ servings: 6 }, false],
    [{ stepIndex: 1 }, true],
    [{ checkedIngredientIds: ['salt'] }, true],
  ])('for %j is %s', (change, expected) => {
    expect(hasProgress({ ...createSession('soup'), ...change })).toBe(expected);
  });
});

describe('toggleIngredient', () => {
  const session = { ...createSession('soup'), checkedIngredientIds: ['salt'] };

  it('checks an unchecked ingredient', () => {
    expect(toggleIngredient(session, 'oil').checkedIngredientIds).toEqual(['salt', 'oil']);
  });

  it('unchecks a checked ingredient', () => {
    expect(toggleIngredient(session, 'salt').checkedIngredientIds).toEqual([]);
  });
});
