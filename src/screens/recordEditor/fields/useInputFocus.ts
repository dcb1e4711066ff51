import {useContext, useEffect, useRef, useState, type RefObject} from 'react';
import type {TextInput} from 'react-native';
import type {FormFieldKey} from '@/domain/recordForm/tabs';
import {useEditorStores, useViewState} from '../editorContext';
import {FocusedInputContext} from '../FormScrollView';

interface InputFocusProps {
  ref: RefObject<TextInput | null>;
  onFocus: () => void;
  onBlur: () => void;
}

interface InputFocus {
  isFocused: boolean;
  focusProps: InputFocusProps;
}

/** Scrolls an input into view when it is focused, and focuses it when `fieldKey` blocks a save. */
export function useInputFocus(fieldKey?: FormFieldKey): InputFocus {
  const ref = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const setFocusedInput = useContext(FocusedInputContext);
  const {editStore} = useEditorStores();
  const invalidField = useViewState(state =>
    state.invalidField?.key === fieldKey ? state.invalidField : null,
  );

  useEffect(() => {
    if (invalidField && editStore.getState().errors.has(invalidField.key)) {
      ref.current?.focus();
    }
  }, [invalidField, editStore]);

  function handleFocusChange(hasFocus: boolean): void {
    setIsFocused(hasFocus);
    setFocusedInput?.(hasFocus ? ref.current : null);
  }

  return {
    isFocused,
    focusProps: {
      ref,
      onFocus: () => handleFocusChange(true),
      onBlur: () => handleFocusChange(false),
    },
  };
}
