import { expect, test } from 'vitest';
import { invitationLinkOf, readInvitation } from '../invitation.rule';

const code = '7K0M1QXZ94TB';
const serverUrl = 'https://rota-sul.example.com';

test.each([
  invitationLinkOf(`${serverUrl}/`, code),
  'rota-sul.example.com/i/7k0m1qxz94tb',
  'HTTPS://ROTA-SUL.EXAMPLE.COM/I/7K0M-1QXZ-94TB',
  ' Rota-sul. Example. Com / i / 7KOM lQXZ – 94TB. ',
  'Rota Sul S.A.: your invitation to the Haulnote app: https://rota-sul.example.com/i/7K0M-1QXZ-94TB',
  '[05:02] Ana: see www.example.org. https://rota-sul.example.com/i/7K0M-1QXZ-94TB\nGood trip',
])('%j names the server and the code', typed => {
  expect(readInvitation(typed)).toEqual({ serverUrl, code });
});

test('a link keeps its scheme and port, and a code alone names no server', () => {
  for (const local of ['http://127.0.0.1:3000', 'https://[fd00::1]:8443'])
    expect(readInvitation(invitationLinkOf(local, code))).toEqual({ serverUrl: local, code });
  expect(readInvitation('7kom iqxz-94tb')).toEqual({ serverUrl: null, code });
});

test.each([
  '',
  serverUrl,
  `${serverUrl}/i/7K0M-1QXZ-94T`,
  `${serverUrl}/i/7K0M-1QXZ-94TBB`,
  `${serverUrl}/t/7K0M-1QXZ-94TB`,
  '33260111222333000181550010000123451000123456',
])('%j is no invitation', typed => {
  expect(readInvitation(typed)).toBeNull();
});
