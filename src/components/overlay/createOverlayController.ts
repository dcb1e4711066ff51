import {createStore, type StoreApi} from 'zustand';
import {hasErrorCode} from '@/domain/errors/AppError';
import type {ChoiceRequest, ConfirmRequest, OverlayActions, ToastRequest} from '@/hooks/useOverlay';
import {getErrorMessage} from '@/i18n/getErrorMessage';
import {i18n} from '@/i18n/i18n';

interface ToastEntry {
  id: number;
  group: string;
  request: ToastRequest;
  onDismiss: () => void;
}

interface DialogEntry {
  id: number;
  request: ChoiceRequest<unknown>;
  onChoose: (choiceIndex: number | null) => void;
}

interface OverlayState {
  toasts: ToastEntry[];
  /** A queue: only the first dialog is visible. */
  dialogs: DialogEntry[];
}

interface OverlayController {
  store: StoreApi<OverlayState>;
  actions: OverlayActions;
}

export function createOverlayController(): OverlayController {
  const store = createStore<OverlayState>(() => ({toasts: [], dialogs: []}));
  let nextId = 0;

  function showToast(request: ToastRequest): () => void {
    const id = nextId++;
    const group = request.group ?? (request.actions?.length ? 'actions' : 'plain');
    const onDismiss = (): void =>
      store.setState(({toasts}) => ({toasts: toasts.filter(toast => toast.id !== id)}));
    // A new toast goes on top, so that a pending Undo does not move under the user's finger.
    store.setState(({toasts}) => ({
      toasts: [{id, group, request, onDismiss}, ...toasts.filter(toast => toast.group !== group)],
    }));
    return onDismiss;
  }

  function requestChoice<Value>(request: ChoiceRequest<Value>): Promise<Value | null> {
    const id = nextId++;
    return new Promise(resolve => {
      function onChoose(choiceIndex: number | null): void {
        store.setState(({dialogs}) => ({dialogs: dialogs.filter(dialog => dialog.id !== id)}));
        resolve(choiceIndex === null ? null : (request.choices[choiceIndex]?.value ?? null));
      }
      store.setState(({dialogs}) => ({dialogs: [...dialogs, {id, request, onChoose}]}));
    });
  }

  async function requestConfirmation({
    title,
    message,
    confirmLabel,
    cancelLabel = i18n.t('common.cancel'),
    isDestructive,
  }: ConfirmRequest): Promise<boolean> {
    const isConfirmed = await requestChoice({
      title,
      message,
      choices: [
        {value: false, label: cancelLabel},
        {value: true, label: confirmLabel, variant: isDestructive ? 'accent' : 'primary'},
      ],
    });
    return isConfirmed ?? false;
  }

  function showError(error: unknown): void {
    const message = getErrorMessage(error, i18n.t);
    const isQueued = store.getState().dialogs.some(dialog => dialog.request.message === message);
    if (!isQueued && !hasErrorCode(error, 'cancelled')) {
      void requestChoice({
        title: i18n.t('common.errorTitle'),
        message,
        choices: [{value: null, label: i18n.t('common.ok'), variant: 'primary'}],
      });
    }
  }

  return {store, actions: {showToast, requestChoice, requestConfirmation, showError}};
}
