import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { EditorScreen } from '../features/editor/screens/EditorScreen';
import { PresetsScreen } from '../features/presets/screens/PresetsScreen';
import { AboutScreen } from '../features/settings/screens/AboutScreen';
import { CommandLogScreen } from '../features/settings/screens/CommandLogScreen';
import type { RootStackParamList } from '../shared/types/navigation';
import { useAppStore } from '../store/useAppStore';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootStack(): ReactElement {
  const isSignedIn = useAppStore('session', state => state.session !== null);
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isSignedIn ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          {/* The iOS back swipe would compete with drawing near the left edge. */}
          <Stack.Screen
            name="Editor"
            component={EditorScreen}
            options={{ gestureEnabled: false }}
          />
          <Stack.Screen name="Presets" component={PresetsScreen} />
          <Stack.Screen name="CommandLog" component={CommandLogScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
    </Stack.Navigator>
  );
}
