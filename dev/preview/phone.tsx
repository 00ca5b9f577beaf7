import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { App } from '../../App';
import { createBrowserServices } from '../standIns/createBrowserServices';
import { API_URL } from './apiUrl';
import { installPreviewControls } from './previewControls';

const PHONE_INSETS = { top: 48, bottom: 24, left: 0, right: 0 };

const { services, controls } = createBrowserServices({ apiUrl: API_URL });
installPreviewControls(services, controls);

function Phone(): ReactElement {
  const { width, height } = useWindowDimensions();
  return (
    <SafeAreaFrameContext value={{ x: 0, y: 0, width, height }}>
      <SafeAreaInsetsContext value={PHONE_INSETS}>
        <App services={services} />
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

createRoot(document.getElementById('root')!).render(<Phone />);
