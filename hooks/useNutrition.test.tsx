import { notifyManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { AccountContext } from '../contexts/AccountContext';
import { DeviceServicesContext } from '../contexts/DeviceServicesContext';
import { createTestServices } from '../dev/standIns/createTestServices';
import type { Account } from '../services/account/openAccount';
import { queryKeys } from './queryKeys';
import { useMatchingFoodsQuery } from './useNutrition';

// By default, updates arrive in a timer, outside act().
notifyManager.setScheduler(queueMicrotask);
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const FOODS = [{ id: '19296' }];

async function typeHoneyInTwoEdits() {
  const api = axios.create();
  const get = jest.spyOn(api, 'get').mockResolvedValue({ data: { foods: FOODS } });
  const { services } = createTestServices();
  const queryClient = new QueryClient();
  const { result, rerender } = await renderHook(useMatchingFoodsQuery, {
    initialProps: 'ho',
    wrapper: ({ children }) => (
      <DeviceServicesContext value={services}>
        <AccountContext value={{ api } as Account}>
          <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
        </AccountContext>
      </DeviceServicesContext>
    ),
  });
  await rerender('honey');
  await waitFor(() => expect(result.current.data).toEqual(FOODS));
  return { get, queryClient };
}

test('a food search requests only the text at which typing pauses', async () => {
  const { get } = await typeHoneyInTwoEdits();

  expect(get.mock.calls).toEqual([['/nutrition/foods', { params: { query: 'honey' } }]]);
});

test('a food search caches no result for a text that it did not request', async () => {
  const { queryClient } = await typeHoneyInTwoEdits();

  expect(queryClient.getQueryData(queryKeys.foodSearch('ho'))).toBeUndefined();
});
