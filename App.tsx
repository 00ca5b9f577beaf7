import './global.css';
import { type ReactElement, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from './components/ToastHost';
import { DeviceServicesContext } from './contexts/DeviceServicesContext';
import { SessionContext } from './contexts/SessionContext';
import { SessionNavigator } from './navigation/SessionNavigator';
import { FatalErrorScreen } from './screens/FatalErrorScreen';
import { getSessionManager } from './services/account/SessionManager';
import type { DeviceServices } from './services/deviceServices';
import { layoutStyles } from './theme/layout';

export function App({ services }: { services: DeviceServices }): ReactElement {
  const sessionManager = getSessionManager(services);

  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);

  return (
    <DeviceServicesContext value={services}>
      <SessionContext value={sessionManager}>
        <GestureHandlerRootView style={layoutStyles.fill}>
          <KeyboardProvider>
            <ErrorBoundary FallbackComponent={FatalErrorScreen}>
              <ToastHost>
                <SessionNavigator />
              </ToastHost>
            </ErrorBoundary>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </SessionContext>
    </DeviceServicesContext>
  );
}
