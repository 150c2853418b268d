import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allowListed } from '../crash-reports/allow-list.rule';

const RECORD_ID = '3f2b8c1e-7a54-4d09-9c11-5e6f7a8b9c0d';
const FRAME = { filename: 'app:///index.android.bundle', function: 'save', lineno: 1, colno: 9120 };

/** An event with `secret` wherever Sentry, an error or a careless caller could put one. */
const eventHolding = secret => ({
  event_id: 'e1',
  release: 'com.haulnote.driver@1.0.0+1',
  message: secret,
  logentry: { message: secret },
  transaction: secret,
  server_name: secret,
  fingerprint: [secret],
  user: { email: secret },
  request: { url: secret, headers: { authorization: secret } },
  breadcrumbs: [{ message: secret }],
  extra: { __serialized__: { customer: secret } },
  threads: { values: [{ name: secret }] },
  aFieldOfNextYear: secret,
  tags: {
    kind: 'sync_failed',
    recordKind: 'note',
    code: secret,
    recordId: secret,
    customer: secret,
  },
  contexts: {
    os: { name: 'Android', version: '14' },
    device: { model: 'SM-A155M', name: secret },
    react_native_context: { component_stack: secret },
  },
  exception: {
    values: [
      {
        type: secret,
        value: secret,
        mechanism: { type: 'onerror', handled: false, data: { url: secret } },
        stacktrace: {
          frames: [
            { ...FRAME, vars: { secret }, context_line: secret },
            { filename: secret, function: secret },
          ],
        },
      },
    ],
  },
});

const CLEAN = {
  event_id: 'e1',
  release: 'com.haulnote.driver@1.0.0+1',
  message: 'sync_failed note',
  fingerprint: ['{{ default }}', 'sync_failed note'],
  tags: { kind: 'sync_failed', recordKind: 'note' },
  contexts: { os: { name: 'Android', version: '14' }, device: { model: 'SM-A155M' } },
  exception: {
    values: [
      {
        type: 'Error',
        mechanism: { type: 'onerror', handled: false },
        stacktrace: { frames: [FRAME] },
      },
    ],
  },
};

test.each([
  'Ana Conceição',
  'Ana',
  'Rua das Acácias, 120',
  '+5521998765432',
  '12.345.678/0001-95',
  '-22.9174,-42.8192',
])('a crash report never carries %s', secret => {
  expect(allowListed(eventHolding(secret))).toEqual(CLEAN);
});

test('a crash report never carries a token, an e-mail address or a URL', () => {
  const token = fc
    .uint8Array({ minLength: 32, maxLength: 64 })
    .map(bytes => Buffer.from(bytes).toString('base64url'));
  fc.assert(
    fc.property(fc.oneof(token, fc.emailAddress(), fc.webUrl()), secret => {
      expect(allowListed(eventHolding(secret))).toEqual(CLEAN);
    }),
  );
});

test('a sync failure keeps its codes and its record’s id', () => {
  const tags = {
    kind: 'sync_failed',
    recordKind: 'expense',
    code: 'id_reused',
    recordId: RECORD_ID,
  };
  expect(allowListed({ tags })).toMatchObject({ tags, message: 'sync_failed expense id_reused' });
});

test('an unhandled error keeps its type and its place in the bundle, and is grouped by them', () => {
  const values = [{ type: 'TypeError', stacktrace: { frames: [FRAME] } }];
  const sent = allowListed({ exception: { values } });
  expect(sent.exception).toEqual({ values });
  expect(sent.fingerprint).toBeUndefined();
});
