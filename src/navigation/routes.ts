import type { TripStatus } from '@haulnote/contract/trips/trip.schema';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TripsTab = Exclude<TripStatus, 'cancelled'>;

export type TabRoutes = Record<TripsTab, undefined>;

interface OfTrip {
  tripId: string;
}

/** A form with `recordId` changes that saved record instead of making a new one. */
interface RecordFormParams extends OfTrip {
  recordId?: string;
}

/** Parameters are ids, never records, so that a restored route shows the present data. */
export type Routes = {
  Trips: NavigatorScreenParams<TabRoutes> | undefined;
  TripDetail: OfTrip & { justRecorded?: string };
  Odometer: RecordFormParams & { step: 'start' | 'end' };
  StartCorrection: OfTrip;
  DeliveryDetail: OfTrip & { deliveryId: string };
  NoteForm: RecordFormParams & { deliveryId: string; isAttempt?: boolean; draftId?: string };
  NoteAddition: OfTrip & { noteId: string };
  ResendLink: OfTrip & { noteId: string };
  Scanner: OfTrip;
  LoadCheck: OfTrip;
  DeliveriesMap: OfTrip;
  Journey: OfTrip;
  JourneyEventForm: RecordFormParams;
  Hours: undefined;
  HoursDay: { day: string };
  Expenses: OfTrip;
  ExpenseForm: RecordFormParams;
  Settlement: OfTrip;
  Chat: { draft?: string } | undefined;
  SyncStatus: undefined;
  Profile: undefined;
  PasswordForm: undefined;
};

/** A screen with the parameters that it takes. */
export type Destination = {
  [Name in keyof Routes]: { name: Name; params: Routes[Name] };
}[keyof Routes];

export type StackNavigation = NativeStackNavigationProp<Routes>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
