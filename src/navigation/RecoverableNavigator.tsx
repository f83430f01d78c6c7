import type { InitialState } from '@react-navigation/native';
import { Component, type ReactNode } from 'react';
import { isRecordingActive } from '@/domain/recorder/recording';
import { CrashScreen } from '@/screens/Launch/CrashScreen';
import { getDatabase } from '@/store/databaseStore';
import type { LaunchResult } from '@/store/launch';
import { AppNavigator } from './AppNavigator';
import type { TabRoutes } from './routes';

type State = { initialState?: InitialState; crash?: { error: unknown } };

function createInitialState({ initialScreen }: LaunchResult): InitialState | undefined {
  if (!initialScreen) return undefined;
  const { studyId } = initialScreen;
  // Stop can arrive between the launch and the first render, before useStopNavigation listens.
  const name = isRecordingActive(getDatabase().recorder.recording)
    ? initialScreen.name
    : 'StudyDetail';
  return { routes: [{ name: 'Tabs' }, { name, params: { studyId } }] };
}

/** The error boundary. Recovering resets the navigation and keeps the loaded data. */
export class RecoverableNavigator extends Component<LaunchResult, State> {
  override state: State = { initialState: createInitialState(this.props) };

  static getDerivedStateFromError(error: unknown): State {
    return { crash: { error } };
  }

  private readonly openTab = (tabName: keyof TabRoutes): void => {
    const initialState = { routes: [{ name: 'Tabs', params: { screen: tabName } }] };
    this.setState({ initialState, crash: undefined });
  };

  override render(): ReactNode {
    const { crash, initialState } = this.state;
    return crash ? (
      <CrashScreen error={crash.error} onOpenTab={this.openTab} />
    ) : (
      <AppNavigator initialState={initialState} />
    );
  }
}
