import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { AccountContext } from '../contexts/AccountContext';
import { ToastContext } from '../contexts/ToastContext';
import { SyncRefreshControl } from './SyncRefreshControl';

jest.useFakeTimers();

test('refreshing is true in the render that follows the pull', async () => {
  const account = { sync: { syncNow: () => new Promise(() => {}) } };
  await render(
    <AccountContext value={account}>
      <ToastContext value={jest.fn()}>
        <QueryClientProvider client={new QueryClient()}>
          <SyncRefreshControl />
        </QueryClientProvider>
      </ToastContext>
    </AccountContext>,
  );

  // `latestRef` is the instance that React Native's Jest mock exposes.
  await act(() => RefreshControl.latestRef.props.onRefresh());

  expect(RefreshControl.latestRef.props.refreshing).toBe(true);
});
