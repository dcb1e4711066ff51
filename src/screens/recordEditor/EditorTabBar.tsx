import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {PillTabs} from '@/components/common/PillTabs';
import {TAB_IDS} from '@/domain/recordForm/tabs';
import {useKeyboardOverlap} from '@/hooks/useKeyboardOverlap';
import {useViewState} from './editorContext';

/** With less room above the keyboard, the form needs the height of the tabs to show a whole field. */
const MIN_UNCOVERED_HEIGHT = 440;

export const EditorTabBar = memo(function EditorTabBar(): ReactElement | null {
  const {t} = useTranslation();
  const activeTabId = useViewState(state => state.activeTabId);
  const openTab = useViewState(state => state.openTab);
  const keyboardOverlap = useKeyboardOverlap();
  const {height} = useWindowDimensions();

  if (keyboardOverlap > 0 && height - keyboardOverlap < MIN_UNCOVERED_HEIGHT) {
    return null;
  }
  const options = TAB_IDS.map(tabId => ({value: tabId, label: t(`editor.tabs.${tabId}`)}));
  return <PillTabs options={options} value={activeTabId} onChange={openTab} />;
});
