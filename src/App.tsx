import type {ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {OverlayProvider} from '@/components/overlay/OverlayProvider';
import {PlatformContext} from '@/hooks/usePlatform';
import {i18n} from '@/i18n/i18n';
import {RootNavigator} from '@/navigation/RootNavigator';
import type {Platform} from '@/platform/Platform';
import {ErrorBoundary} from '@/screens/recovery/ErrorBoundary';
import {QueryProvider} from '@/startup/QueryProvider';
import {ServicesProvider} from '@/startup/ServicesProvider';
import {paperTheme} from '@/theme/paperTheme';
import {colors} from '@/theme/tokens';

interface AppProps {
  platform: Platform;
}

export function App({platform}: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="dark-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <PlatformContext value={platform}>
          <I18nextProvider i18n={i18n}>
            <PaperProvider theme={paperTheme}>
              <OverlayProvider>
                <ServicesProvider>
                  <ErrorBoundary>
                    <QueryProvider>
                      <RootNavigator />
                    </QueryProvider>
                  </ErrorBoundary>
                </ServicesProvider>
              </OverlayProvider>
            </PaperProvider>
          </I18nextProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
