import {memo, type ReactElement} from 'react';
import {useViewState} from './editorContext';
import {EssentialsTab} from './essentials/EssentialsTab';
import {FieldsTab} from './fields/FieldsTab';
import {FormScrollView} from './FormScrollView';
import {LocationCard} from './location/LocationCard';
import {PhotosTab} from './photos/PhotosTab';

/** Only the active tab is mounted, and each of its fields subscribes to its own value. */
export const ActiveTab = memo(function ActiveTab(): ReactElement {
  const tabId = useViewState(state => state.activeTabId);
  return (
    <FormScrollView key={tabId}>
      {tabId === 'essentials' && <EssentialsTab />}
      {tabId === 'photos' && <PhotosTab />}
      {tabId !== 'essentials' && tabId !== 'photos' && <FieldsTab tabId={tabId} />}
      {tabId === 'position' && <LocationCard />}
    </FormScrollView>
  );
});
