import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../contexts/ThemeContext';
import { AboutPage } from '../pages/about/AboutPage';
import { ArchiveImportPage } from '../pages/archiveImport/ArchiveImportPage';
import { ChartPickerPage } from '../pages/chartPicker/ChartPickerPage';
import { CustomHoopPage } from '../pages/customHoop/CustomHoopPage';
import { DefaultFabricPage } from '../pages/defaultFabric/DefaultFabricPage';
import { DefaultHoopPage } from '../pages/defaultHoop/DefaultHoopPage';
import { DesignInfoPage } from '../pages/designInfo/DesignInfoPage';
import { ExportPage } from '../pages/export/ExportPage';
import { FabricSheetPage } from '../pages/fabricSheet/FabricSheetPage';
import { HoopSheetPage } from '../pages/hoopSheet/HoopSheetPage';
import { LibraryPage } from '../pages/library/LibraryPage';
import { MachinePage } from '../pages/machine/MachinePage';
import { MatchColorsPage } from '../pages/matchColors/MatchColorsPage';
import { OwnedHoopsPage } from '../pages/ownedHoops/OwnedHoopsPage';
import { OwnedChartPage } from '../pages/ownedThreads/OwnedChartPage';
import { OwnedChartPickerPage } from '../pages/ownedThreads/OwnedChartPickerPage';
import { OwnedThreadsPage } from '../pages/ownedThreads/OwnedThreadsPage';
import { RecolorPage } from '../pages/recolor/RecolorPage';
import { SettingsPage } from '../pages/settings/SettingsPage';
import { ViewerPage } from '../pages/viewer/ViewerPage';
import { WorksheetPage } from '../pages/worksheet/WorksheetPage';
import type { RouteParameters } from '../types/routes';
import { OpenDesignGate } from './OpenDesignGate';

const Stack = createNativeStackNavigator<RouteParameters>();

export function AppNavigator(): ReactElement {
  const { isDark, colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        <Stack.Screen name="Library" component={LibraryPage} />
        <Stack.Screen name="ArchiveImport" component={ArchiveImportPage} />
        {/* The back swipe starts at the edge only, so that it does not compete with panning. */}
        <Stack.Screen
          name="Viewer"
          component={ViewerPage}
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Group screenLayout={renderOpenDesignGate}>
          <Stack.Screen name="DesignInfo" component={DesignInfoPage} />
          <Stack.Screen name="Recolor" component={RecolorPage} />
          <Stack.Screen name="MatchColors" component={MatchColorsPage} />
          <Stack.Screen name="Export" component={ExportPage} />
          <Stack.Screen name="Worksheet" component={WorksheetPage} />
        </Stack.Group>
        <Stack.Group
          screenLayout={renderOpenDesignGate}
          screenOptions={{
            presentation: 'transparentModal',
            animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
          }}
        >
          <Stack.Screen name="FabricSheet" component={FabricSheetPage} />
          <Stack.Screen name="HoopSheet" component={HoopSheetPage} />
        </Stack.Group>
        <Stack.Screen name="ChartPicker" component={ChartPickerPage} />
        <Stack.Screen name="Settings" component={SettingsPage} />
        <Stack.Screen name="DefaultFabric" component={DefaultFabricPage} />
        <Stack.Screen name="DefaultHoop" component={DefaultHoopPage} />
        <Stack.Screen name="Machine" component={MachinePage} />
        <Stack.Screen name="OwnedHoops" component={OwnedHoopsPage} />
        <Stack.Screen name="CustomHoop" component={CustomHoopPage} />
        <Stack.Screen name="OwnedThreads" component={OwnedThreadsPage} />
        <Stack.Screen name="OwnedChartPicker" component={OwnedChartPickerPage} />
        <Stack.Screen name="OwnedChart" component={OwnedChartPage} />
        <Stack.Screen name="About" component={AboutPage} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

function renderOpenDesignGate({ children }: { children: ReactElement }): ReactElement {
  return <OpenDesignGate>{children}</OpenDesignGate>;
}
