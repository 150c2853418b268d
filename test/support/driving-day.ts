/** A trip that began some minutes ago, and a way to log events at minutes since its start. */
export const startedAgo = async (carrier, minutes: number, plan = { stops: 1 }) => {
  const start = Math.floor(Date.now() / 60_000 - minutes) * 60_000;
  const at = (minute: number) => new Date(start + minute * 60_000).toISOString();
  const trip = await carrier.addTrip(plan);
  await carrier.changeTrip(trip, { createdAt: at(0) });
  await carrier.driver.start(trip, { at: at(0) });
  const log = async (...events: [minute: number, type: string][]) => {
    for (const [minute, type] of events) await carrier.driver.log(trip, { type, at: at(minute) });
  };
  return { trip, at, log };
};
