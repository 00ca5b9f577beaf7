import { MutationCache, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useToast } from './ToastContext';

declare module '@tanstack/react-query' {
  interface Register {
    /** A mutation whose screen shows the failure sets `hasInlineError`, and gets no toast. */
    mutationMeta: { hasInlineError?: boolean };
  }
}

function createQueryClient(onMutationError: () => void): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onError(_error, _variables, _result, mutation) {
        if (!mutation.meta?.hasInlineError) {
          onMutationError();
        }
      },
    }),
    defaultOptions: {
      // Queries read the device database: they run offline, and only a write makes them stale.
      queries: { networkMode: 'always', retry: false, staleTime: Infinity },
      mutations: { networkMode: 'always' },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }): ReactElement {
  const showToast = useToast();
  const [queryClient] = useState(() =>
    createQueryClient(() => showToast({ message: 'That didn’t work. Please try again.' })),
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
