import type { SettledTrip } from '@haulnote/contract/settlement/settlement.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import type { ComponentType, FunctionComponent } from 'react';
import type { TripLabel } from '../../../store/outbox/outbox.interface';
import { useAppSelector } from '../../../store/store.hook';
import { withTrip } from '../../trips';
import { selectFormerTrip } from '../store/former-trip.selector';

export interface TripMoneyProps {
  money: SettledTrip & TripLabel;
  /** Undefined once it has gone to another driver. */
  trip: Trip | undefined;
}

/** As `withTrip`, for a screen about money, which stays the driver's whoever has the trip. */
export const withTripMoney = (
  Content: ComponentType<TripMoneyProps>,
): FunctionComponent<{ route: { params: { tripId: string } } }> => {
  const OfOwnTrip = withTrip(({ trip }) => <Content money={trip} trip={trip} />);
  return function TripMoneyScreen({ route }) {
    const former = useAppSelector(state => selectFormerTrip(state, route.params.tripId));
    return former ? <Content money={former} trip={undefined} /> : <OfOwnTrip route={route} />;
  };
};
