import { unavailable, Unavailable } from './environment';
import { v4 as uuid } from 'uuid';
import { countAssertions, expect } from './expect';

const tests = [];
const groups = [];

const withEach = declare =>
  Object.assign(declare, {
    each: rows => (title, body) =>
      rows.forEach((row, index) =>
        declare(`${title} (row ${index + 1})`, () =>
          rows.every(Array.isArray) ? body(...row) : body(row),
        ),
      ),
  });

const test = withEach((title, run) => tests.push({ title: [...groups, title].join(' › '), run }));

const describe = withEach((title, declareTests) => {
  groups.push(title);
  declareTests();
  groups.pop();
});

const EXTERNALS = {
  vitest: { describe, expect, test, it: test },
  'node:crypto': { randomUUID: uuid },
};

/** What a test file gets for an import that was left out of its bundle. */
export const requireExternal = name => EXTERNALS[name] ?? unavailable(name);

const collect = async (path, load) => {
  groups.push(path);
  await load().catch(error => test('loads', () => Promise.reject(error)));
  groups.length = 0;
};

// A property test wraps what its body threw.
const rootCauseOf = error => (error?.cause ? rootCauseOf(error.cause) : error);

/** Runs the test files, and prints the results as one last line of JSON. */
export const runFiles = async loaders => {
  for (const [path, load] of Object.entries(loaders)) await collect(path, load);
  const results = { passed: 0, skipped: [], failed: [] };
  for (const { title, run } of tests) {
    try {
      await run();
      results.passed++;
    } catch (error) {
      const cause = rootCauseOf(error);
      if (cause instanceof Unavailable) results.skipped.push(`${title}: needs ${cause.message}`);
      else results.failed.push(`${title}: ${cause}`);
    }
  }
  globalThis.print(JSON.stringify({ ...results, assertions: countAssertions() }));
};
