import { type ReactElement, useEffect } from 'react';
import { RetryMessage } from '../components/RetryMessage';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { useDeviceServices } from '../contexts/DeviceServicesContext';

interface FatalErrorScreenProps {
  resetErrorBoundary: () => void;
}

/** Shown if rendering throws or the stored session cannot be opened. */
export function FatalErrorScreen({ resetErrorBoundary }: FatalErrorScreenProps): ReactElement {
  const { splashScreen } = useDeviceServices();

  useEffect(() => {
    void splashScreen.hide();
  }, [splashScreen]);

  return (
    <Screen>
      <ScreenScrollView>
        <RetryMessage title="Something went wrong" onRetry={resetErrorBoundary} />
      </ScreenScrollView>
    </Screen>
  );
}
