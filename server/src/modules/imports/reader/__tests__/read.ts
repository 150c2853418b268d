import { readImport } from '../import.reader';

/** What the files hold, without where each part came from. */
export const read = async (files, options = {}) => {
  const reading = await readImport(files, { country: 'BR', ...options });
  const trips = JSON.parse(
    JSON.stringify(reading.trips, (name, value) => (name === 'origin' ? undefined : value)),
  );
  return { ...reading, trips, stops: trips.flatMap(({ deliveries }) => deliveries) };
};
