import { LEAST_SERVER_API_VERSION } from '@haulnote/contract/core/version';
import { expect, test } from 'vitest';
import { PRESENT_APP } from './present-app';
import { RELEASES } from './release';

const lackingKinds = RELEASES.filter(({ app }) =>
  PRESENT_APP.recordKinds.some(kind => !app.recordKinds.includes(kind)),
);

test.each(lackingKinds)(
  'kinds of record that $version lacks reach neither its app nor its server',
  ({ app }) => {
    expect(PRESENT_APP.formatVersion).toBeGreaterThan(app.formatVersion);
    expect(LEAST_SERVER_API_VERSION).toBeGreaterThan(app.apiVersion);
  },
);
