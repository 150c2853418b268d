import { listAuditEntries } from '@haulnote/contract/audit/audit.route';
import { getTowerSession } from '@haulnote/contract/auth/tower-session.route';
import { listCompanyOccurrenceTypes } from '@haulnote/contract/company/company.route';
import { expect, test } from 'vitest';
import { signInStaff } from '../../dev/api-client';
import { createCarrier } from '../support/carrier';
import { COMPANY_FLAGS, runProgram } from '../support/command';
import { connectSocket } from '../support/socket';
import { serverForSuite } from '../support/suite';

const server = await serverForSuite();

const password = 'a long password';

const run = (command, flags, input = `${password}\r\n`) =>
  runProgram(process.execPath, ['--import', 'tsx', `server/src/${command}.cli.ts`, ...flags], {
    environment: server.environment,
    input,
  });

test('company:create makes a company with its occurrences and an administrator, or nothing', async () => {
  expect(await run('create-company', COMPANY_FLAGS, '')).toMatchObject({
    code: 1,
    output: expect.stringMatching(/^Password: /),
  });
  expect(await run('create-company', COMPANY_FLAGS)).toMatchObject({ code: 0 });
  expect(await run('create-company', COMPANY_FLAGS)).toEqual({
    code: 1,
    output: 'Another account has this e-mail address.',
  });

  const companies = server.services.db
    .selectFrom('companies')
    .selectAll()
    .where('name', '=', 'Cargas Horizonte');
  expect(await companies.execute()).toMatchObject([
    { country: 'BR', currency: 'BRL', language: 'pt', drivingRules: 'brazil' },
  ]);
  const admin = await signInStaff(server.url, { email: 'helena@horizonte.example', password });
  const { rows } = await admin.call(listCompanyOccurrenceTypes);
  expect([rows.length, rows[0].label]).toEqual([23, 'Sem pedido de compra']);
});

test('company:create names the flag that is wrong', async () => {
  expect(await run('create-company', [...COMPANY_FLAGS, '--country=Brazil'])).toEqual({
    code: 1,
    output: '--country: This does not exist. Country, in two letters such as BR.',
  });
});

test('admin:recover sets a new password, and ends the sessions and sockets on a running server', async () => {
  const { admin } = await createCarrier(server);
  const socket = await connectSocket(server.url, admin);
  expect(await run('recover-admin', ['--email', admin.email])).toEqual({
    code: 0,
    output: `${admin.email} has a new password, and was signed out everywhere.`,
  });

  await expect.poll(() => socket.connected).toBe(false);
  expect((await admin.attempt(getTowerSession)).status).toBe(401);
  const recovered = await signInStaff(server.url, { ...admin, password });
  expect((await recovered.call(listAuditEntries)).rows).toMatchObject([
    { action: 'operator.password_reset', actorName: '' },
  ]);
});
