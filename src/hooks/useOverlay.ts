import {createContext} from 'react';
import {useRequiredContext} from './useRequiredContext';

export interface ToastRequest {
  message: string;
  /** At most two fit. Pressing one dismisses the toast. */
  actions?: readonly {label: string; onPress: () => void}[];
  durationMs?: number;
  /**
   * A toast replaces only the previous one of its group. By default, toasts with actions form one
   * group and plain toasts another, so a plain toast never displaces a pending Undo.
   */
  group?: string;
}

export interface ChoiceRequest<Value> {
  title: string;
  message?: string;
  choices: readonly {
    value: Value;
    label: string;
    variant?: 'primary' | 'secondary' | 'accent' | 'plain';
  }[];
}

export interface ConfirmRequest {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** The object and its functions keep their identity between renders. */
export interface OverlayActions {
  /** Returns the function that dismisses the toast. */
  showToast: (request: ToastRequest) => () => void;
  /** Resolves with null when the dialog is dismissed. */
  requestChoice: <const Value>(request: ChoiceRequest<Value>) => Promise<Value | null>;
  requestConfirmation: (request: ConfirmRequest) => Promise<boolean>;
  /** Ignores the error of a cancelled operation. */
  showError: (error: unknown) => void;
}

export const OverlayContext = createContext<OverlayActions | null>(null);

export function useOverlay(): OverlayActions {
  return useRequiredContext(OverlayContext, 'OverlayProvider');
}
