import { toWallTime } from '@haulnote/contract/core/company-time.util';

const ofTrip = (shows, params = _ids => ({})) => ({
  params: ids => ({ tripId: ids.tripId, ...params(ids) }),
  shows: {
    loading: 'Loading',
    serverDown: 'This trip is not on the phone yet',
    withdrawn: 'This trip is no longer assigned to you',
    ...shows,
  },
});

const ofNote = ({ noteId }) => ({ noteId });

/** Every route: its parameters, and some words that it shows in each situation that changes it. */
export const SCREENS = {
  Trips: {
    shows: {
      loading: 'Loading',
      serverDown: /^The server is having trouble/,
      withdrawn: 'No trips assigned',
      planned: '1 trip',
      unsent: /items saved on this phone$/,
      refused: /items could not be sent$/,
    },
  },
  TripDetail: ofTrip({
    planned: 'Start trip',
    withdrawnWhileOpen: 'This trip is no longer assigned to you',
    started: 'Next stop',
    tracked: 'Your company tracks trips',
    unsent: 'local',
    refused: 'failed',
    synced: 'synced',
    finished: /^Ended /,
    cancelled: 'This trip was cancelled and is read-only.',
  }),
  LoadCheck: ofTrip({ planned: /0 of 2 loaded$/, cancelled: /^This trip was cancelled or/ }),
  Odometer: ofTrip({ started: 'Final odometer' }, () => ({ step: 'end' })),
  StartCorrection: ofTrip({ started: 'Starting odometer' }),
  DeliveryDetail: ofTrip(
    {
      planned: 'Rice 5 kg',
      started: 'Record delivery',
      unsent: 'local',
      synced: /^Received by Ana/,
    },
    ({ recordedStopId }) => ({ deliveryId: recordedStopId }),
  ),
  NoteForm: ofTrip(
    {
      started: 'Receiver’s name',
      withdrawnWhileOpen: /^This stop is no longer yours/,
      notAllowed: /^Location is off/,
    },
    ({ pendingStopId }) => ({ deliveryId: pendingStopId }),
  ),
  NoteAddition: ofTrip({ unsent: 'Add a photo or stub', synced: 'Add a photo or stub' }, ofNote),
  ResendLink: ofTrip({ synced: 'Send new link' }, ofNote),
  Scanner: ofTrip({ started: /^Point the camera/, notAllowed: 'The scanner needs the camera' }),
  DeliveriesMap: ofTrip({ started: /^Stop 1: Customer 1/, notAllowed: /^Allow location/ }),
  Journey: ofTrip({
    planned: 'Start the trip to add events.',
    started: 'Add event',
    unsent: 'local',
    synced: 'synced',
    cancelled: 'This trip no longer takes events.',
  }),
  JourneyEventForm: ofTrip({ started: /^Your location is saved/, notAllowed: /^Location is off/ }),
  Hours: {
    shows: {
      loading: 'Loading',
      serverDown: 'This month is not on the phone yet',
      planned: 'No hours in this month',
      synced: /^\w{3} \d+$/,
    },
  },
  HoursDay: {
    params: () => ({ day: toWallTime(Date.now(), 'America/Sao_Paulo').slice(0, 10) }),
    shows: { planned: 'Ask for a correction', synced: 'Waiting' },
  },
  Expenses: ofTrip({
    planned: 'Start the trip to add expenses.',
    started: 'No expenses yet',
    unsent: 'local',
    refused: 'failed',
    synced: 'synced',
    cancelled: 'This trip no longer takes expenses.',
  }),
  ExpenseForm: ofTrip({ started: 'I paid' }),
  Settlement: ofTrip({
    started: /^Distance and averages appear/,
    unsent: /^1 expense is still on this phone/,
    finished: 'The company owes you',
  }),
  Chat: {
    shows: {
      serverDown: 'Earlier messages are not on this phone yet',
      planned: /^Write to the Control Tower/,
      unsent: /Queued/,
      synced: /Delivered/,
      notAllowed: /^Notifications are off/,
    },
  },
  SyncStatus: {
    shows: {
      serverDown: 'Not synced yet',
      unsent: /^No signal/,
      refused: /^The server refused this item/,
      synced: 'Everything has been sent',
    },
  },
  Profile: { shows: { serverDown: 'Sign out', planned: 'Transportes Serra Mar' } },
  PasswordForm: { shows: { planned: 'Current password' } },
};
