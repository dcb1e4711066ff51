import {render} from '@testing-library/react-native';
import type {PropsWithChildren, ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {OverlayHost} from '@/components/overlay/OverlayHost';
import {OverlayProvider} from '@/components/overlay/OverlayProvider';
import {useOverlay, type OverlayActions} from '@/hooks/useOverlay';
import {PlatformContext} from '@/hooks/usePlatform';
import {i18n} from '@/i18n/i18n';
import {QueryProvider} from '@/startup/QueryProvider';
import {paperTheme} from '@/theme/paperTheme';
import {
  createHeadlessPlatform,
  type HeadlessPlatformOptions,
} from '../../dev/standIns/createHeadlessPlatform';
import {flushPendingWork} from './advanceTime';
import {installBackButton} from './backButton';

afterEach(() => {
  jest.useRealTimers();
});

/** Mounts a component that needs no database or navigator, and switches to fake timers. */
export async function renderComponent(element: ReactElement, options?: HeadlessPlatformOptions) {
  const platform = {
    ...createHeadlessPlatform(options).platform,
    CameraView: () => null,
    MapView: null,
  };
  let overlay!: OverlayActions;

  function OverlayProbe() {
    overlay = useOverlay();
    return null;
  }

  function Providers({children}: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <PlatformContext value={platform}>
          <I18nextProvider i18n={i18n}>
            <PaperProvider theme={paperTheme}>
              <OverlayProvider>
                <OverlayProbe />
                <QueryProvider>
                  <OverlayHost>{children}</OverlayHost>
                </QueryProvider>
              </OverlayProvider>
            </PaperProvider>
          </I18nextProvider>
        </PlatformContext>
      </GestureHandlerRootView>
    );
  }

  jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
  installBackButton();
  render(element, {wrapper: Providers});
  await flushPendingWork();
  return {overlay};
}
