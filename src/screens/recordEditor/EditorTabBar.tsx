import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {PillTabs} from '@/components/common/PillTabs';
import {TAB_IDS} from '@/domain/recordForm/tabs';
import {useViewState} from './editorContext';

export const EditorTabBar = memo(function EditorTabBar(): ReactElement {
  const {t} = useTranslation();
  const activeTabId = useViewState(state => state.activeTabId);
  const openTab = useViewState(state => state.openTab);
  const options = TAB_IDS.map(tabId => ({value: tabId, label: t(`editor.tabs.${tabId}`)}));
  return <PillTabs options={options} value={activeTabId} onChange={openTab} />;
});
