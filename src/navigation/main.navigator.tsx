import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import {
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ChatAction } from '../modules/chat/components/chat-action.component';
import { ChatScreen } from '../modules/chat/screens/chat/chat.screen';
import { DeliveryDetailScreen } from '../modules/deliveries/screens/delivery-detail/delivery-detail.screen';
import { NoteAdditionScreen } from '../modules/deliveries/screens/note-addition/note-addition.screen';
import { NoteFormScreen } from '../modules/deliveries/screens/note-form/note-form.screen';
import { ResendLinkScreen } from '../modules/deliveries/screens/resend-link/resend-link.screen';
import { ExpenseFormScreen } from '../modules/expenses/screens/expense-form/expense-form.screen';
import { ExpensesScreen } from '../modules/expenses/screens/expenses/expenses.screen';
import { SettlementScreen } from '../modules/expenses/screens/settlement/settlement.screen';
import { DrivingClock } from '../modules/journey/components/driving-clock.component';
import { JourneyScreen } from '../modules/journey/screens/journey/journey.screen';
import { JourneyEventFormScreen } from '../modules/journey/screens/journey-event-form/journey-event-form.screen';
import { LoadBanner } from '../modules/loading/components/load-banner.component';
import { LoadCheckScreen } from '../modules/loading/screens/load-check/load-check.screen';
import { DeliveriesMapScreen } from '../modules/map/screens/deliveries-map/deliveries-map.screen';
import { PasswordFormScreen } from '../modules/profile/screens/password-form/password-form.screen';
import { ProfileScreen } from '../modules/profile/screens/profile/profile.screen';
import { SyncAction } from '../modules/sync-status/components/sync-action.component';
import { SyncStatusScreen } from '../modules/sync-status/screens/sync-status/sync-status.screen';
import { HoursDayScreen } from '../modules/timesheets/screens/day/day.screen';
import { HoursScreen } from '../modules/timesheets/screens/hours/hours.screen';
import { OdometerScreen } from '../modules/trips/screens/odometer/odometer.screen';
import { StartCorrectionScreen } from '../modules/trips/screens/start-correction/start-correction.screen';
import { ScannerScreen } from '../modules/trips/screens/scanner/scanner.screen';
import { TripDetailScreen } from '../modules/trips/screens/trip-detail/trip-detail.screen';
import { TripAsideContext } from '../modules/trips/trip-aside.context';
import { useWorkspace } from '../shared/app.context';
import { ErrorBoundary } from '../shared/components/error-boundary.component';
import { BarActionsContext } from '../shared/components/screen.component';
import { palette } from '../shared/theme';
import { openFormChanged } from '../store/drafts/drafts.slice';
import { NotificationTaps } from './notification-taps.component';
import type { Routes } from './routes';
import { TripsTabs } from './trips-tabs.navigator';

const Stack = createNativeStackNavigator<Routes>();

const THEME = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: palette.link,
    background: palette.page,
    border: palette.border,
  },
};

const BAR_ACTIONS = (
  <>
    <ChatAction />
    <SyncAction />
  </>
);

const TripAside = ({ trip }: { trip: Trip }): ReactNode => (
  <>
    <LoadBanner trip={trip} />
    <DrivingClock trip={trip} />
  </>
);

const guarded = ({ children }: PropsWithChildren): ReactElement => (
  <ErrorBoundary>{children}</ErrorBoundary>
);

export const MainNavigator = (): ReactNode => {
  const { store } = useWorkspace();
  const [isReady, setIsReady] = useState(false);
  const [initialState] = useState((): InitialState | undefined => {
    const routes = store.getState().drafts.openForm;
    return routes ? { routes } : undefined;
  });
  // A form that opens notes the way again. One that cannot, its trip being gone, must not greet every launch.
  useLayoutEffect(() => {
    store.dispatch(openFormChanged(null));
  }, [store]);

  return (
    <BarActionsContext value={BAR_ACTIONS}>
      <TripAsideContext value={TripAside}>
        <NavigationContainer
          onReady={() => setIsReady(true)}
          theme={THEME}
          initialState={initialState}
          documentTitle={{ enabled: false }}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guarded}>
            <Stack.Screen name="Trips" component={TripsTabs} />
            <Stack.Screen name="TripDetail" component={TripDetailScreen} />
            <Stack.Screen name="DeliveryDetail" component={DeliveryDetailScreen} />
            <Stack.Screen name="Scanner" component={ScannerScreen} />
            <Stack.Screen name="DeliveriesMap" component={DeliveriesMapScreen} />
            <Stack.Screen name="Journey" component={JourneyScreen} />
            <Stack.Screen name="Hours" component={HoursScreen} />
            <Stack.Screen name="HoursDay" component={HoursDayScreen} />
            <Stack.Screen name="Expenses" component={ExpensesScreen} />
            <Stack.Screen name="Settlement" component={SettlementScreen} />
            <Stack.Screen name="Chat" component={ChatScreen} />
            <Stack.Screen name="SyncStatus" component={SyncStatusScreen} />
            <Stack.Screen name="Profile" component={ProfileScreen} />
            {/* No swipe closes a form: a signature's stroke would look like one. */}
            <Stack.Group screenOptions={{ animation: 'slide_from_bottom', gestureEnabled: false }}>
              <Stack.Screen name="LoadCheck" component={LoadCheckScreen} />
              <Stack.Screen name="Odometer" component={OdometerScreen} />
              <Stack.Screen name="StartCorrection" component={StartCorrectionScreen} />
              <Stack.Screen name="NoteForm" component={NoteFormScreen} />
              <Stack.Screen name="NoteAddition" component={NoteAdditionScreen} />
              <Stack.Screen name="ResendLink" component={ResendLinkScreen} />
              <Stack.Screen name="JourneyEventForm" component={JourneyEventFormScreen} />
              <Stack.Screen name="ExpenseForm" component={ExpenseFormScreen} />
              <Stack.Screen name="PasswordForm" component={PasswordFormScreen} />
            </Stack.Group>
          </Stack.Navigator>
          {isReady && <NotificationTaps />}
        </NavigationContainer>
      </TripAsideContext>
    </BarActionsContext>
  );
};
