// Judges plans with none of the planner's or the contract's code, so that they cannot share a fault.

/** Drives a trip second by second. */
export const drive = ({ stops, matrix }, vehicle, stopIds: readonly string[]) => {
  const { capacity = Infinity, workSeconds = Infinity, drivingBreak } = vehicle;
  const trip = { metres: 0, load: 0, missed: 0, lateSeconds: 0, arrivals: [] as number[] };
  let time = vehicle.startAt;
  let here = 0;
  let sinceBreak = 0;
  const goTo = (place: number) => {
    const cell = here * matrix.size + place;
    for (let second = 0; second < matrix.seconds[cell]; second++) {
      if (sinceBreak === drivingBreak?.afterDrivingSeconds) {
        time += drivingBreak.seconds;
        sinceBreak = 0;
      }
      time++;
      sinceBreak++;
    }
    trip.metres += matrix.metres[cell];
    here = place;
  };

  for (const id of stopIds) {
    const index = stops.findIndex(stop => stop.id === id);
    const { windows, load, serviceSeconds } = stops[index];
    goTo(index + 1);
    trip.arrivals.push(time);
    const isOpen = () => windows.length === 0 || windows.some(w => w.from <= time && time <= w.to);
    const closesAt = Math.max(...windows.map(w => w.to));
    while (!isOpen() && time < closesAt) time++;
    if (!isOpen()) {
      trip.missed++;
      trip.lateSeconds += time - closesAt;
    }
    time += serviceSeconds;
    trip.load += load;
  }
  if (here !== 0) goTo(0);

  const overtime = Math.max(0, time - vehicle.startAt - workSeconds);
  const fits = trip.load <= capacity;
  return { ...trip, overtime, fits, isValid: fits && trip.missed === 0 && overtime === 0 };
};

export const fitsSomewhere = (problem, vehicle, stopIds: string[], id: string) =>
  [...stopIds, id].some((_, at) => drive(problem, vehicle, stopIds.toSpliced(at, 0, id)).isValid);

/** Stops left out, vehicles used and metres, for each vehicle's stops. */
export const scoreOf = (problem, orders: string[][]) => [
  problem.stops.length - orders.flat().length,
  orders.filter(order => order.length > 0).length,
  orders.reduce((sum, order, n) => sum + drive(problem, problem.vehicles[n], order).metres, 0),
];

/** Negative when the first score is the better one. */
export const compareScores = (a: number[], b: number[]) =>
  a.map((value, n) => value - b[n]).find(difference => difference !== 0) ?? 0;

/** Every way to share out and order the stops among this many lists. */
export const arrangementsOf = (ids: string[], lists: number): string[][][] =>
  ids.reduce(
    (arrangements, id) =>
      arrangements.flatMap(orders =>
        orders.flatMap((order, n) =>
          [...order, id].map((_, at) => orders.with(n, order.toSpliced(at, 0, id))),
        ),
      ),
    [Array.from({ length: lists }, (): string[] => [])],
  );
