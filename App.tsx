import './global.css';
import { type ReactElement, useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from './components/ToastHost';
import { DeviceServicesContext } from './contexts/DeviceServicesContext';
import { SessionContext } from './contexts/SessionContext';
import { RootNavigator } from './navigation/RootNavigator';
import { FatalErrorScreen } from './screens/FatalErrorScreen';
import { SessionManager } from './services/account/SessionManager';
import type { DeviceServices } from './services/deviceServices';
import { layoutStyles } from './theme/layout';

export function App({ services }: { services: DeviceServices }): ReactElement {
  const [sessionManager] = useState(() => new SessionManager(services));
  const isDark = useColorScheme() === 'dark';

  useEffect(() => {
    void sessionManager.restoreSession();
  }, [sessionManager]);

  return (
    <DeviceServicesContext value={services}>
      <SessionContext value={sessionManager}>
        <GestureHandlerRootView style={layoutStyles.fill}>
          <KeyboardProvider>
            <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
            <ErrorBoundary FallbackComponent={FatalErrorScreen}>
              <ToastHost>
                <RootNavigator />
              </ToastHost>
            </ErrorBoundary>
          </KeyboardProvider>
        </GestureHandlerRootView>
      </SessionContext>
    </DeviceServicesContext>
  );
}
