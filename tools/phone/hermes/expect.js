import {
  ASYMMETRIC_MATCHERS_OBJECT,
  chai,
  getState,
  GLOBAL_EXPECT,
  JestAsymmetricMatchers,
  JestChaiExpect,
  JestExtend,
  setState,
} from '@vitest/expect';

[JestExtend, JestChaiExpect, JestAsymmetricMatchers].forEach(plugin => chai.use(plugin));

/** Vitest's own matchers. */
export const expect = (value, message) => {
  getState(expect).assertionCalls++;
  return chai.expect(value, message);
};

Object.assign(expect, chai.expect, globalThis[ASYMMETRIC_MATCHERS_OBJECT]);
globalThis[GLOBAL_EXPECT] = expect;
setState({ assertionCalls: 0 }, expect);

export const countAssertions = () => getState(expect).assertionCalls;
