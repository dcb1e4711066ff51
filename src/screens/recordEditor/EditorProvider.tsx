import {useState, type ReactElement, type ReactNode} from 'react';
import {createEditorViewStore} from '@/stores/editorViewStore';
import type {RecordEditStore} from '@/stores/recordEditStore';
import {EditorContext} from './editorContext';

interface EditorProviderProps {
  /** Read once: mount a new provider for another record. */
  editStore: RecordEditStore;
  children: ReactNode;
}

export function EditorProvider({editStore, children}: EditorProviderProps): ReactElement {
  const [stores] = useState(() => ({editStore, viewStore: createEditorViewStore()}));
  return <EditorContext value={stores}>{children}</EditorContext>;
}
