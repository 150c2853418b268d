import type { TripLabel } from '../../../store/outbox/outbox.interface';
import type { Fact } from '../../../store/outbox/record-kind.interface';

export const EARLIER_TRIPS_ENDED: Fact = 'trips-ended:earlier';

/** Unlike `tripStarted`, it does not hold while the start is postponed. */
export const startAccepted = ({ id }: TripLabel): Fact => `start-accepted:${id}`;
