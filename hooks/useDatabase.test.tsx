import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { AccountContext } from '../contexts/AccountContext';
import { openTestDatabase } from '../dev/testing/openTestDatabase';
import { saveTestRecipe } from '../dev/testing/saveTestRecipe';
import { getCollectionCounts } from '../services/database/repositories/collectionCounts';
import { setUnitPref } from '../services/database/repositories/preferences';
import { useDatabaseInvalidation, useDatabaseQuery } from './useDatabase';

let database;
let queryFn;
let result;

beforeEach(async () => {
  database = await openTestDatabase();
  queryFn = jest.fn(getCollectionCounts);
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={queryClient}>
      <AccountContext value={{ database }}>{children}</AccountContext>
    </QueryClientProvider>
  );
  ({ result } = await renderHook(
    () => {
      useDatabaseInvalidation(database);
      return useDatabaseQuery({ queryKey: ['counts'], tables: ['recipes'], queryFn }).data;
    },
    { wrapper },
  ));
  await waitFor(() => expect(result.current?.recipeCount).toBe(0));
});

it('refetches a query after a write to one of its tables', async () => {
  await act(() => saveTestRecipe(database));
  await waitFor(() => expect(result.current.recipeCount).toBe(1));
});

it('does not refetch a query after a write to another table', async () => {
  await act(() => setUnitPref(database, 'user-1', 'metric'));
  expect(queryFn).toHaveBeenCalledTimes(1);
});
