import { createContext } from 'react';

interface OverlayStack {
  /** The id of the overlay that opened last; undefined while none is open. */
  topOverlayId: string | undefined;
  /** Pushes `overlayId` on the stack and returns the function that removes it. */
  pushOverlay: (overlayId: string) => () => void;
}

export const OverlayContext = createContext<OverlayStack | null>(null);
