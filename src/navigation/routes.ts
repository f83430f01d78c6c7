import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Studies: undefined;
  Lines: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  NewStudy: undefined;
  Recorder: { studyId: string };
  VideoMarker: { studyId: string; revisionId?: string; positionMs?: number };
  StudyDetail: { studyId: string; revisionId?: string };
  EditSteps: { studyId: string; revisionId: string };
  Interruptions: { studyId: string; revisionId: string };
  LineEditor: { lineId: string; initialSheet?: 'newElement' | { elementId: string } };
  LineView: { lineId: string };
  Simulation: { lineId: string };
  Rebalance: { lineId: string };
  KeyTest: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends StackRoutes {}
  }
}
