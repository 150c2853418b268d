import { createHash } from 'node:crypto';

/** The seeded source of every choice in one scenario. It counts the faults that it deals in `tally`. */
export const createWeather = (seed: number, tally: Record<string, number>) => {
  let draws = 0;
  const random = () =>
    createHash('sha1').update(`${seed}/${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const weather = {
    isCalm: false,
    random,
    pick: choices => choices[Math.floor(random() * choices.length)],
    /** One of these faults, each by its own chance, or none. */
    fault: (chances: Record<string, number>) => {
      let draw = weather.isCalm ? 1 : random();
      const name = Object.keys(chances).find(candidate => (draw -= chances[candidate]) < 0);
      if (name) tally[name] = (tally[name] ?? 0) + 1;
      return name;
    },
  };
  return weather;
};
