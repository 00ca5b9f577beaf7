import { PortalProvider } from '@gorhom/portal';
import { type ReactElement, type ReactNode, useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';
import { OverlayContext } from '../contexts/OverlayContext';
import { useToast } from '../contexts/ToastContext';
import { FloatingToastHost } from './FloatingToastHost';

/** Draws sheets and dialogs above `children`, which screen readers skip while one is open. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const showToast = useToast();
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const topOverlayId = overlayIds.at(-1);

  const pushOverlay = useCallback(
    (overlayId: string) => {
      // An earlier toast concerns the screen that the overlay covers.
      showToast(null);
      setOverlayIds(ids => [...ids, overlayId]);
      return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
    },
    [showToast],
  );
  const stack = useMemo(() => ({ topOverlayId, pushOverlay }), [topOverlayId, pushOverlay]);

  return (
    <OverlayContext value={stack}>
      <FloatingToastHost isToastHidden={topOverlayId !== undefined}>
        <PortalProvider>
          <View collapsable={false} aria-hidden={topOverlayId !== undefined} className="flex-1">
            {children}
          </View>
        </PortalProvider>
      </FloatingToastHost>
    </OverlayContext>
  );
}
