import { Portal } from '@gorhom/portal';
import { type ReactElement, type ReactNode, use, useEffect, useId } from 'react';
import { Keyboard, View } from 'react-native';
import { OverlayContext } from '../contexts/OverlayContext';
import { CurrentToastContext } from '../contexts/ToastContext';
import { useRequiredContext } from '../contexts/useRequiredContext';
import { useBackButton } from '../hooks/useBackButton';

interface OverlayProps {
  role: 'dialog' | 'alertdialog';
  label: string;
  /** False while the content animates out: it then takes no touches. */
  isActive: boolean;
  onClose: () => void;
  /** Must include a `Toast`: the floating one is hidden while an overlay is open. */
  children: ReactNode;
}

/**
 * The modal layer of `Sheet` and `ConfirmDialog`. It is a portal and not React Native's `Modal`,
 * because iOS cannot present a modal or a system picker while another modal is being dismissed.
 */
export function Overlay({ role, label, isActive, onClose, children }: OverlayProps): ReactElement {
  const overlayId = useId();
  const { topOverlayId, pushOverlay } = useRequiredContext(OverlayContext, 'OverlayContext');
  const isOnTop = topOverlayId === overlayId;
  const toast = use(CurrentToastContext);

  useEffect(() => {
    Keyboard.dismiss();
    return isActive ? pushOverlay(overlayId) : undefined;
  }, [isActive, overlayId, pushOverlay]);
  useBackButton(isOnTop, onClose);

  return (
    <Portal>
      <View
        // The portal host renders a list: without a key, closing one overlay remounts the next.
        key={overlayId}
        role={role}
        aria-label={label}
        aria-modal={isOnTop}
        aria-hidden={!isOnTop}
        onAccessibilityEscape={onClose}
        className={`absolute inset-0 ${isActive ? 'pointer-events-auto' : 'pointer-events-none'}`}
      >
        <CurrentToastContext value={isOnTop && isActive ? toast : null}>
          {children}
        </CurrentToastContext>
      </View>
    </Portal>
  );
}
