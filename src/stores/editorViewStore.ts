import {createStore, type StoreApi} from 'zustand';
import type {FormField, TabId} from '@/domain/recordForm/tabs';

type EditorOverlay = 'menu' | 'favourites' | 'favouriteName' | 'movePoint' | 'camera';

export interface EditorViewState {
  activeTabId: TabId;
  overlay: EditorOverlay | null;
  /** The field that blocked the last save. Each attempt sets a new object, which scrolls to it. */
  invalidField: FormField | null;
  /** After one refusal Android still reports the permission as undetermined. */
  wasCameraRefused: boolean;
  openTab: (tabId: TabId) => void;
  openOverlay: (overlay: EditorOverlay) => void;
  closeOverlay: () => void;
  showInvalidField: (field: FormField) => void;
  showCameraRefusal: () => void;
}

export type EditorViewStore = StoreApi<EditorViewState>;

/** Holds what the record editor shows, as opposed to what it edits. */
export function createEditorViewStore(): EditorViewStore {
  return createStore<EditorViewState>(set => ({
    activeTabId: 'essentials',
    overlay: null,
    invalidField: null,
    wasCameraRefused: false,
    openTab: activeTabId => set({activeTabId}),
    openOverlay: overlay => set({overlay}),
    closeOverlay: () => set({overlay: null}),
    showInvalidField: field =>
      set({activeTabId: field.tabId, invalidField: {...field}, overlay: null}),
    showCameraRefusal: () => set({activeTabId: 'photos', wasCameraRefused: true}),
  }));
}
