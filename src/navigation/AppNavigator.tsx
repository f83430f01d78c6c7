import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type InitialState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { RecordingBanner } from '@/components/RecordingBanner';
import { ScreenBannerContext } from '@/components/Screen';
import { SheetHost } from '@/components/SheetHost';
import { hideUndoToast } from '@/components/toast';
import { AboutScreen } from '@/screens/About/AboutScreen';
import { EditStepsScreen } from '@/screens/EditSteps/EditStepsScreen';
import { InterruptionsScreen } from '@/screens/Interruptions/InterruptionsScreen';
import { KeyTestScreen } from '@/screens/KeyTest/KeyTestScreen';
import { LineEditorScreen } from '@/screens/LineEditor/LineEditorScreen';
import { LineViewScreen } from '@/screens/LineView/LineViewScreen';
import { NewStudyScreen } from '@/screens/NewStudy/NewStudyScreen';
import { RebalanceScreen } from '@/screens/Rebalance/RebalanceScreen';
import { SimulationScreen } from '@/screens/Simulation/SimulationScreen';
import { StudyDetailScreen } from '@/screens/StudyDetail/StudyDetailScreen';
import { RecorderScreen } from '@/screens/Recorder/RecorderScreen';
import { VideoMarkerScreen } from '@/screens/VideoMarker/VideoMarkerScreen';
import { useTheme } from '@/theme/useTheme';
import { navigationRef } from './navigationRef';
import { PinnedWhileRecording } from './PinnedWhileRecording';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';
import { useStopNavigation } from './useStopNavigation';

const Stack = createNativeStackNavigator<StackRoutes>();

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <PinnedWhileRecording>
      <ScreenBannerContext value={<RecordingBanner />}>{children}</ScreenBannerContext>
    </PinnedWhileRecording>
  );
}

export function AppNavigator({ initialState }: { initialState?: InitialState }): ReactNode {
  useStopNavigation();
  const { scheme, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.backgroundEnd } };
  }, [scheme, colors]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={initialState}
      documentTitle={{ enabled: false }}
    >
      <SheetHost>
        <Stack.Navigator
          // From iOS 26, a swipe anywhere goes back, which competes with the time grid and the scrubber.
          screenOptions={{
            headerShown: false,
            freezeOnBlur: true,
            fullScreenGestureEnabled: false,
          }}
          screenLayout={renderScreenLayout}
          screenListeners={{ blur: hideUndoToast }}
        >
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="KeyTest" component={KeyTestScreen} />
          <Stack.Screen name="LineEditor" component={LineEditorScreen} />
          <Stack.Screen name="LineView" component={LineViewScreen} />
          <Stack.Screen name="NewStudy" component={NewStudyScreen} />
          <Stack.Screen name="Rebalance" component={RebalanceScreen} />
          <Stack.Screen name="Simulation" component={SimulationScreen} />
          <Stack.Screen name="StudyDetail" component={StudyDetailScreen} />
          <Stack.Screen name="VideoMarker" component={VideoMarkerScreen} />
          <Stack.Screen name="EditSteps" component={EditStepsScreen} />
          <Stack.Screen name="Interruptions" component={InterruptionsScreen} />
          <Stack.Screen
            name="Recorder"
            component={RecorderScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
