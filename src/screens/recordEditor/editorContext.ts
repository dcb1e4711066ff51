import {createContext} from 'react';
import {useStore} from 'zustand';
import {useRequiredContext} from '@/hooks/useRequiredContext';
import type {EditorViewState, EditorViewStore} from '@/stores/editorViewStore';
import type {RecordEditState, RecordEditStore} from '@/stores/recordEditStore';

interface EditorStores {
  editStore: RecordEditStore;
  viewStore: EditorViewStore;
}

export const EditorContext = createContext<EditorStores | null>(null);

/** For event handlers, which read the current state without a subscription. */
export function useEditorStores(): EditorStores {
  return useRequiredContext(EditorContext, 'EditorProvider');
}

export function useEditState<Slice>(selector: (state: RecordEditState) => Slice): Slice {
  return useStore(useEditorStores().editStore, selector);
}

export function useViewState<Slice>(selector: (state: EditorViewState) => Slice): Slice {
  return useStore(useEditorStores().viewStore, selector);
}
