import { getField, pressButton, saveRecipe } from '../support/editor';
import { closeSheet, getButton, openRecipe } from '../support/navigation';
import { blockReads, denyPermissions, failReads, setSqlFault } from '../support/faults';
import { test } from './fixtures';
import { createRaguSeed, RAGU_TITLE } from './seeds';

test('cook mode', async ({ context, openSeededApp, captureState }) => {
  // A countdown that renders during a colour scheme change makes Chromium drop the change event.
  const startTime = Date.now();
  await context.clock.setFixedTime(startTime);
  const app = await openSeededApp(createRaguSeed());
  await openRecipe(app, RAGU_TITLE);
  await pressButton(app, 'Start cooking');
  await captureState('first-step', 'Step 1 of 5');

  await denyPermissions(app);
  await pressButton(app, 'Next step');
  await pressButton(app, 'Start 8 min');
  await captureState('permission-denied', 'Timers can’t ring');
  await pressButton(app, 'Not now');

  await pressButton(app, 'Next step');
  await app.getByRole('checkbox', { name: /red wine/ }).click();
  await captureState('running-timer', 'Step 3 of 5');
  await pressButton(app, 'Start 2 h');
  await context.clock.setFixedTime(startTime + 8 * 60_000);
  await captureState('finished-timer', 'Time’s up');

  for (const [buttonName, stateName] of [
    ['2 h started', 'timers-sheet'],
    ['All ingredients', 'ingredients-sheet'],
    ['Step 3 of 5', 'steps-sheet'],
  ] as const) {
    await getButton(app, buttonName).click();
    await captureState(stateName, app.getByRole('dialog'));
    await closeSheet(app);
  }

  await pressButton(app, 'Next step');
  await pressButton(app, 'Next step');
  await pressButton(app, 'Finish');
  await captureState('finish-sheet', 'How did it go?');
  await closeSheet(app);

  await pressButton(app, 'Leave cook mode');
  await captureState('timer-on-recipe', 'Continue from step');
  await pressButton(app, 'Back');
  await captureState('timer-on-library', app.getByRole('heading', { name: 'Library' }));
});

test('cook mode opened from a timer', async ({
  context,
  openSeededApp,
  openSecondDevice,
  captureState,
}) => {
  await context.clock.setFixedTime(Date.now());
  const app = await openSeededApp({ recipes: [{ title: 'Egg', steps: ['Boil for 6 minutes.'] }] });
  await openRecipe(app, 'Egg');
  await pressButton(app, 'Start cooking');
  await pressButton(app, 'Start 6 min');
  await pressButton(app, 'Leave cook mode');

  // A restart empties the query cache, so cook mode has to read the recipe.
  await app.reload();
  await app.getByTestId('timer-row').getByText('Step 1').click();
  await blockReads(app);
  await app.getByTestId('timer-controls').getByText('Step 1').click();
  await captureState('loading', app.getByRole('progressbar', { name: 'Loading steps' }));
  await failReads(app);
  await captureState('error', 'Couldn’t open this recipe');
  await setSqlFault(app, null);
  await pressButton(app, 'Try again');

  const secondDevice = await openSecondDevice();
  await openRecipe(secondDevice, 'Egg');
  await pressButton(secondDevice, 'Edit');
  await getField(secondDevice, 'Step 1').clear();
  await saveRecipe(secondDevice);
  await captureState('empty', 'No steps yet');
});
