import { getField, pressButton } from '../support/editor';
import { API_URL } from '../support/environment';
import { getButton, openRecipe } from '../support/navigation';
import { blockRequests, setOffline } from '../support/faults';
import { test } from './fixtures';

const TOFFEE = {
  title: 'Toffee',
  servings: 4,
  ingredients: ['200 g butter', '100 g sugar', '50 g almonds', '2 tbsp xyzzy powder'],
};

test('the Nutrition panel and the food picker', async ({ openSeededApp, captureState }) => {
  const app = await openSeededApp({ recipes: [TOFFEE] });
  await setOffline(app, true);
  await openRecipe(app, 'Toffee');
  await captureState('offline', app.getByTestId('nutrition-none'));

  const failRequests = await blockRequests(app, `${API_URL}/nutrition`);
  await setOffline(app, false);
  await captureState('loading', app.getByTestId('nutrition-computing'));
  failRequests();
  await captureState('error', app.getByTestId('nutrition-failed'));

  await app.unrouteAll();
  await pressButton(app, 'Try again');
  await captureState('filled', getButton(app, /xyzzy powder/));

  await getButton(app, /xyzzy powder/).click();
  await getField(app, 'Search foods').clear();
  await captureState('picker-start', 'Search for a food');
  await getField(app, 'Search foods').fill('xyzzy');
  await captureState('picker-empty', 'No foods found');
  await getField(app, 'Search foods').fill('honey');
  await app.getByRole('radio', { name: /^Honey \d+ calories/ }).click();
  await captureState('picker-filled', 'Choose a food');
  await app.route(`${API_URL}/nutrition/foods?*`, route => route.fulfill({ status: 503 }));
  await getField(app, 'Search foods').fill('treacle');
  await captureState('picker-error', 'Couldn’t search foods');
  await setOffline(app, true);
  await captureState('picker-offline', 'Connect to search foods');
});
