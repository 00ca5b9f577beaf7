import type { ReactElement } from 'react';
import { AccountContext } from '../contexts/AccountContext';
import { QueryProvider } from '../contexts/QueryProvider';
import { useSessionManager, useSessionState } from '../contexts/SessionContext';
import { FatalErrorScreen } from '../screens/FatalErrorScreen';
import { NavigationRoot } from './NavigationRoot';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/** Switches on the session. Each account gets its own query cache and navigation state. */
export function SessionNavigator(): ReactElement | null {
  const sessionManager = useSessionManager();
  const session = useSessionState();

  switch (session.status) {
    case 'loading':
      // The native splash screen still covers the app.
      return null;
    case 'failed':
      return <FatalErrorScreen resetErrorBoundary={() => sessionManager.restoreSession()} />;
    case 'signedOut':
      return (
        <QueryProvider>
          <NavigationRoot>
            <SignedOutNavigator />
          </NavigationRoot>
        </QueryProvider>
      );
    case 'signedIn':
      return (
        <AccountContext value={session.account}>
          <QueryProvider>
            <NavigationRoot>
              <SignedInNavigator />
            </NavigationRoot>
          </QueryProvider>
        </AccountContext>
      );
  }
}
