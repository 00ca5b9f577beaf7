import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { notifyManager } from '@tanstack/react-query';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import { createTestServices } from './dev/standIns/createTestServices';
import { saveTestRecipe } from './dev/testing/saveTestRecipe';
import { getSessionManager } from './services/account/SessionManager';
import { saveSession } from './services/account/sessionStorage';
import { openDatabase } from './services/database/database';
import type { DeviceServices } from './services/deviceServices';

jest.mock('./global.css', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// By default, updates arrive in a timer, outside act().
notifyManager.setScheduler(queueMicrotask);
// Reanimated warns that the mocked scroll views have no native tag.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

const SESSION = { token: 'token', user: { id: 'user-1', email: 'ada@example.com' } };
const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

let services: DeviceServices;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick', 'setImmediate'] });
  const testServices = createTestServices();
  testServices.controls.setOnline(false);
  services = testServices.services;
});

afterEach(async () => {
  await getSessionManager(services).endSession('signedOut');
  jest.restoreAllMocks();
});

function renderApp() {
  return render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <App services={services} />
    </SafeAreaProvider>,
  );
}

async function renderSignedInApp(recipeFields = {}) {
  await saveSession(services, SESSION);
  const database = await openDatabase(services.sqlDriver, SESSION.user.id);
  await saveTestRecipe(database, { servings: 4, ingredients: ['2 cups flour'], ...recipeFields });
  await database.close();
  await renderApp();
  await screen.findByRole('heading', { name: 'Library' });
}

async function pressButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function silenceConsoleErrors() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
}

describe('signed out', () => {
  test('shows Sign in', async () => {
    await renderApp();

    expect(await screen.findByLabelText('Email address')).toBeOnTheScreen();
  });

  test('hides the splash screen', async () => {
    const hide = jest.spyOn(services.splashScreen, 'hide');

    await renderApp();
    await screen.findByLabelText('Email address');

    expect(hide).toHaveBeenCalled();
  });
});

describe('signed in', () => {
  test('a stored recipe opens and scales', async () => {
    await renderSignedInApp();

    await pressButton(/^Lentil Soup/);
    await pressButton('More servings');
    await pressButton('More servings');

    expect(screen.getByText('3 cups flour')).toBeOnTheScreen();
  });

  test('a stored recipe opens in the editor', async () => {
    await renderSignedInApp();

    await pressButton(/^Lentil Soup/);
    await pressButton('Edit');

    expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Lentil Soup');
  });

  test("the status bar turns light over a recipe's photo", async () => {
    await renderSignedInApp({ imageUrl: '/images/7d8f2c1e-5b3a-4c6d-9e0f-1a2b3c4d5e6f' });

    await pressButton(/^Lentil Soup/);
    await screen.findByText('2 cups flour');

    const stackScreens = screen.container.queryAll(({ props }) => Boolean(props.statusBarStyle));
    expect(stackScreens.map(({ props }) => props.statusBarStyle)).toEqual(['dark', 'light']);
  });

  test('a remount, as when Android recreates the activity, reuses the open database', async () => {
    await renderSignedInApp();
    const open = jest.spyOn(services.sqlDriver, 'open');

    await screen.unmount();
    await renderApp();
    await screen.findByText('Lentil Soup');

    expect(open).not.toHaveBeenCalled();
  });

  test('an open sheet hides the screen from screen readers', async () => {
    await renderSignedInApp();

    await pressButton('Add a recipe');

    expect(screen.queryByRole('heading', { name: 'Library' })).toBeNull();
  });

  test("Android's back button closes a sheet", async () => {
    await renderSignedInApp();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressButton('Add a recipe');

    await act(() => addListener.mock.lastCall[1]());

    expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  });
});

describe('failures', () => {
  test('a rendering error shows the error screen', async () => {
    silenceConsoleErrors();
    await saveSession(services, SESSION);
    jest.spyOn(services.shareReceiver, 'subscribe').mockImplementation(() => {
      throw new Error('Subscription failed.');
    });

    await renderApp();

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  test('a database that failed to open opens on retry', async () => {
    silenceConsoleErrors();
    await saveSession(services, SESSION);
    jest.spyOn(services.sqlDriver, 'open').mockRejectedValueOnce(new Error('Disk full.'));
    await renderApp();

    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  });
});
