// What a phone's Hermes has and this older one lacks.
import 'core-js/es/array/at';
import 'core-js/es/promise/all-settled';
import 'core-js/es/promise/any';
import 'core-js/es/string/at';
// What only tests use. The type check and findHermesGaps keep these out of the app.
import 'core-js/es/array/to-reversed';
import 'core-js/es/array/to-sorted';
import 'core-js/es/array/to-spliced';
import 'core-js/es/array/with';
import 'core-js/stable/structured-clone';

/** Skips the test that meets it. */
export class Unavailable extends Error {}

const refuse = name =>
  function () {
    throw new Unavailable(name);
  };

export const unavailable = name => new Proxy({}, { get: () => refuse(name) });

// redux-persist writes on an interval. Like this VM's own timers, it ignores the delay.
const repeat = run => {
  const interval = { isActive: true };
  const tick = () => {
    if (!interval.isActive) return;
    setTimeout(tick);
    run();
  };
  setTimeout(tick);
  return interval;
};

Object.assign(globalThis, {
  setInterval: repeat,
  clearInterval: interval => Object.assign(interval, { isActive: false }),
  console: { log: globalThis.print, warn: globalThis.print, error: globalThis.print },
  process: { env: { NODE_ENV: 'production' } },
  crypto: {
    getRandomValues: bytes =>
      Object.assign(
        bytes,
        bytes.map(() => Math.random() * 256),
      ),
  },
  Intl: unavailable('Intl'),
  // Chai announces its plugins with these, and nothing listens.
  Event: class {},
  EventTarget: class {
    addEventListener() {}
    dispatchEvent() {}
  },
});

// Without Intl these would ignore the locale in silence.
for (const { prototype } of [Number, Date]) prototype.toLocaleString = refuse('Intl');
