import {NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {ReactElement} from 'react';
import {Platform} from 'react-native';
import {OverlayHost} from '@/components/overlay/OverlayHost';
import {ExportScreen} from '@/screens/export/ExportScreen';
import {FavouritesScreen} from '@/screens/favourites/FavouritesScreen';
import {GlossaryScreen} from '@/screens/glossary/GlossaryScreen';
import {LayersScreen} from '@/screens/layers/LayersScreen';
import {MapScreen} from '@/screens/map/MapScreen';
import {ProjectImportScreen} from '@/screens/projectImport/ProjectImportScreen';
import {ProjectsScreen} from '@/screens/projects/ProjectsScreen';
import {RecordEditorScreen} from '@/screens/recordEditor/RecordEditorScreen';
import {RecordsScreen} from '@/screens/records/RecordsScreen';
import {SettingsScreen} from '@/screens/settings/SettingsScreen';
import {SummaryScreen} from '@/screens/summary/SummaryScreen';
import {navigationTheme} from '@/theme/navigationTheme';
import type {RootStackParamList} from './routes';

const Stack = createNativeStackNavigator<RootStackParamList>();

/**
 * Android detaches the screen under a card. A map then reloads on each return, and draws no shapes
 * or markers again if it was detached before it was ready. Each screen paints its own background.
 */
const PRESENTATION_OVER_MAP = Platform.OS === 'android' ? 'transparentModal' : 'card';

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
  interface RootNavigator extends RootStack {}
}

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{headerShown: false, animation: 'slide_from_right'}}
        // With one host for each screen, a sheet keeps its screen's navigation context.
        screenLayout={({children}) => <OverlayHost>{children}</OverlayHost>}
      >
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="Map" component={MapScreen} />
        <Stack.Group screenOptions={{presentation: PRESENTATION_OVER_MAP}}>
          <Stack.Screen name="Layers" component={LayersScreen} />
          <Stack.Screen name="RecordEditor" component={RecordEditorScreen} />
          <Stack.Screen name="Records" component={RecordsScreen} />
          <Stack.Screen name="Favourites" component={FavouritesScreen} />
          <Stack.Screen name="Glossary" component={GlossaryScreen} />
          <Stack.Screen name="Summary" component={SummaryScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="ProjectImport" component={ProjectImportScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
