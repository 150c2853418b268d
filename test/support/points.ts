import { sendLocations } from '@haulnote/contract/locations/own-location.route';

export const minutesFromNow = (minutes: number) =>
  new Date(Date.now() + minutes * 60_000).toISOString();

/** A time zone in which it is about noon, so that no test meets midnight. */
export const zoneAtNoon = () => {
  const hoursWest = new Date().getUTCHours() - 12 || 1;
  return `Etc/GMT${hoursWest > 0 ? '+' : ''}${hoursWest}`;
};

/** A point in Maricá, this many minutes from now. Later ones lie further north. */
export const pointAt = (minutes: number, fields = {}) => ({
  at: minutesFromNow(minutes),
  lat: -22.915 + minutes / 10_000,
  lng: -42.82,
  ...fields,
});

export const report = (driver, trip, ...points) =>
  driver.call(sendLocations, { params: trip, body: { points } });

/** Moves all that the server knows of a trip into the past, as if these minutes had gone by. */
export const letMinutesPass = ({ services }, trip, minutes: number) =>
  services.pool.query(
    `with points as (
      update location_points set at = at - $2::interval, received_at = received_at - $2 where trip_id = $1
    ), positions as (
      update trip_positions set at = at - $2 where trip_id = $1
    ), events as (
      update journey_events set at = at - $2 where trip_id = $1
    ), gaps as (
      update deviations set occurred_at = occurred_at - $2,
        context = context || jsonb_build_object('endedAt', (context ->> 'endedAt')::timestamptz - $2)
      where trip_id = $1 and kind = 'silence'
    )
    update trips set created_at = created_at - $2, started_at = started_at - $2,
      start_received_at = start_received_at - $2, closed_at = closed_at - $2
    where id = $1`,
    [trip.id, `${minutes} minutes`],
  );
