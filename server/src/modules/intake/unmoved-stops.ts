import type { Findings } from './findings';
import type { Destination } from './match.interface';
import { isClosed, type Pairing } from './pair-stops';
import { wasOn } from './plan-index';

/** Without a trip's code no stored stop moves, whatever vehicle the source names. */
export const warnOfUnmovedStops = (
  destination: Destination,
  pairings: readonly Pairing[],
  findings: Findings,
): void => {
  const { incoming, id, isNamed, given } = destination;
  const { origin, vehiclePlate } = incoming;
  if (isNamed || !vehiclePlate || isClosed(destination)) return;
  for (const { stop, stored } of pairings) {
    if (stored?.status !== 'pending' || stored.isDropped || wasOn(stored, id)) continue;
    if (stored.tripStatus === 'cancelled')
      findings.warn('trip_stays_cancelled', origin, 'tripCode', stored.tripCode ?? '');
    else if (stored.tripId && stored.tripVehicleId !== given.vehicleId)
      findings.warn(`other_vehicle:${stored.tripCode}`, origin, 'vehiclePlate', vehiclePlate);
    else if (id && !stored.tripId)
      findings.warn('stays_waiting', stop.origin, 'addressText', stop.addressText);
  }
};
