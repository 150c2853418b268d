import { useSyncExternalStore, type ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { RootNavigator } from './src/navigation/root.navigator';
import type { Session } from './src/session/session.service';
import { AppContext } from './src/shared/app.context';
import { ErrorBoundary } from './src/shared/components/error-boundary.component';
import type { Device } from './src/shared/device-views.interface';
import { layout } from './src/shared/theme';
import { Toasts } from './src/shared/ui/toast.component';

export interface AppProps {
  device: Device;
  /** From `launchSession(device)`. It outlives the screens, which Android may destroy mid-trip. */
  session: Session;
}

export const App = ({ device, session }: AppProps): ReactNode => {
  const state = useSyncExternalStore(session.subscribe, session.getState);
  const { KeyboardProvider } = device.views;
  return (
    <AppContext value={{ device, session, ...state }}>
      <GestureHandlerRootView style={layout.fill}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <StatusBar barStyle="dark-content" />
            <ErrorBoundary>
              <RootNavigator />
            </ErrorBoundary>
            <Toasts />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
};
