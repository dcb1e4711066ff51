import {createContext} from 'react';

export interface OverlayStack {
  topOverlayId: string | undefined;
  /** Returns the function that removes the overlay from the stack. */
  pushOverlay: (overlayId: string) => () => void;
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);
