import type { NavigatorScreenParams } from '@react-navigation/native';
import type { DisplaySize } from './displaySize';

export type TabParamList = {
  Vehicles: undefined;
  Control: undefined;
  Library: undefined;
  Status: undefined;
  Settings: undefined;
};

export type EditorParams =
  | { source: 'new'; name: string; size: DisplaySize }
  | { source: 'library'; animationId: string }
  | { source: 'draft' };

export type RootStackParamList = {
  SignIn: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Editor: EditorParams;
  Presets: undefined;
  CommandLog: undefined;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParamList {}
  }
}
