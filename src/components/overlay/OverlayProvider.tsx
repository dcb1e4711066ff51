import {useState, type ReactElement, type ReactNode} from 'react';
import {OverlayContext} from '@/hooks/useOverlay';
import {useStore} from 'zustand';
import {ChoiceDialog} from './ChoiceDialog';
import {createOverlayController} from './createOverlayController';
import {OverlayHost} from './OverlayHost';
import {Toast} from './Toast';
import {ToastArea} from './ToastArea';

interface OverlayProviderProps {
  children: ReactNode;
}

/** Shows toasts and dialogs above the navigator, so that they outlive the screen that asked. */
export function OverlayProvider({children}: OverlayProviderProps): ReactElement {
  const [{store, actions}] = useState(createOverlayController);
  const {toasts, dialogs} = useStore(store);
  const dialog = dialogs[0];

  return (
    <OverlayContext value={actions}>
      <OverlayHost>
        {children}
        <ToastArea>
          {toasts.map(({id, request, onDismiss}) => (
            <Toast key={id} {...request} onDismiss={onDismiss} />
          ))}
        </ToastArea>
        {dialog && <ChoiceDialog key={dialog.id} {...dialog.request} onChoose={dialog.onChoose} />}
      </OverlayHost>
    </OverlayContext>
  );
}
