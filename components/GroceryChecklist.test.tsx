import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccountContext } from '../contexts/AccountContext';
import { DeviceServicesContext } from '../contexts/DeviceServicesContext';
import {
  createFakeGroceryService,
  FAKE_GROCERY_URL,
} from '../dev/standIns/createFakeGroceryService';
import { createTestServices } from '../dev/standIns/createTestServices';
import type { Account } from '../services/account/openAccount';
import { GroceryChecklist } from './GroceryChecklist';

// By default, updates arrive in a timer, outside act().
notifyManager.setScheduler(queueMicrotask);

const ITEMS = [
  {
    key: 'leek',
    segments: [
      { text: '2', isAmount: true },
      { text: ' leeks', isAmount: false },
    ],
    recipeTitles: ['Soup', 'Pie'],
  },
  { key: 'salt', segments: [{ text: 'Salt', isAmount: false }] },
];

async function renderChecklist({ isOnline = true } = {}) {
  const { services, controls } = createTestServices();
  controls.setOnline(isOnline);
  const grocery = createFakeGroceryService();
  const onSent = jest.fn();
  // A finite gcTime would leave a timer running after the test.
  const queryClient = new QueryClient({ defaultOptions: { mutations: { gcTime: Infinity } } });
  await render(
    <DeviceServicesContext value={services}>
      <AccountContext value={{ grocery } as Account}>
        <QueryClientProvider client={queryClient}>
          <GroceryChecklist listTitle="This week" items={ITEMS} onSent={onSent} />
        </QueryClientProvider>
      </AccountContext>
    </DeviceServicesContext>,
  );
  return {
    onSent,
    send: jest.spyOn(grocery, 'send'),
    openUrl: jest.spyOn(services.linkOpener, 'openUrl'),
    shareText: jest.spyOn(services.shareSheet, 'shareText'),
  };
}

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

test('sends only the checked items', async () => {
  const { send } = await renderChecklist();
  await userEvent.press(screen.getByRole('checkbox', { name: 'Salt' }));

  await userEvent.press(getButton('Send 1 item'));

  expect(send).toHaveBeenCalledWith(
    [{ text: '2 leeks', recipeTitles: ['Soup', 'Pie'] }],
    'This week',
  );
});

test('opens the page that the service returns', async () => {
  const { openUrl, onSent } = await renderChecklist();

  await userEvent.press(getButton('Send 2 items'));

  await waitFor(() => expect(onSent).toHaveBeenCalled());
  expect(openUrl).toHaveBeenCalledWith(FAKE_GROCERY_URL);
});

test('a refusal is shown and the list stays open', async () => {
  const { send, onSent } = await renderChecklist();
  send.mockRejectedValue(new Error('Refused'));

  await userEvent.press(getButton('Send 2 items'));

  expect(await screen.findByText("Couldn't create list, try again")).toBeOnTheScreen();
  expect(onSent).not.toHaveBeenCalled();
});

test('Send needs a checked item', async () => {
  await renderChecklist();

  await userEvent.press(getButton('Select none'));

  expect(getButton('Send')).toBeDisabled();
});

test('Send needs a connection', async () => {
  await renderChecklist({ isOnline: false });

  expect(getButton('Send 2 items')).toBeDisabled();
});

test('the list can be shared as text while offline', async () => {
  const { shareText } = await renderChecklist({ isOnline: false });

  await userEvent.press(getButton('Share as text'));

  expect(shareText).toHaveBeenCalledWith('This week\n\n• 2 leeks\n• Salt');
});
