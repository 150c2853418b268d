import { createHash } from 'node:crypto';

/** The seeded source of every choice in one scenario. It tells `onFault` of each fault that it deals. */
export const createWeather = (seed: string, onFault: (name: string) => void) => {
  let draws = 0;
  const random = () =>
    createHash('sha1').update(`${seed}/${draws++}`).digest().readUInt32BE() / 2 ** 32;
  const weather = {
    isCalm: false,
    /** While this is set, every record that is sent commits and its reply is lost. */
    isLosingReplies: false,
    /** The ids of the records that the server took without the phone hearing so. */
    lostReplyIds: new Set<string>(),
    random,
    pick: choices => choices[Math.floor(random() * choices.length)],
    /** One of these names, each by its own chance, or none. */
    draw: (chances: Record<string, number>) => {
      let draw = weather.isCalm ? Infinity : random();
      return Object.keys(chances).find(candidate => (draw -= chances[candidate]) < 0);
    },
    /** A draw that counts as a fault dealt. */
    fault: (chances: Record<string, number>) => {
      const name = weather.draw(chances);
      if (name) onFault(name);
      return name;
    },
  };
  return weather;
};
