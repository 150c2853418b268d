import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, onTestFinished, test } from 'vitest';
import { PUBLIC_URL } from '../../../../../test/support/acceptance';
import { gatewayOf } from '../gateway/gateway.service';

const MESSAGE = { id: 'request-1', phone: '+5521987654321', text: 'A "B" & $& {phone}: confirm' };

const send = (settings, message = MESSAGE) => gatewayOf({ PUBLIC_URL, ...settings }).send(message);

const startHttpGateway = async (status = 200) => {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await readText(request) });
    if (status === 0) request.socket.destroy();
    else response.writeHead(status, { location: '/elsewhere' }).end(MESSAGE.phone);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { requests, SMS_GATEWAY_URL: `http://127.0.0.1:${server.address().port}/send` };
};

test('the HTTP sender posts the configured JSON with its headers', async () => {
  const { requests, SMS_GATEWAY_URL } = await startHttpGateway();
  await send({
    SMS_GATEWAY_URL,
    SMS_GATEWAY_HEADERS: '{"Authorization": "Bearer secret"}',
    SMS_GATEWAY_BODY: '{"messages": [{"to": ["{digits}"], "body": "{text}", "flash": false}]}',
  });
  expect(requests[0].headers).toMatchObject({
    authorization: 'Bearer secret',
    'content-type': 'application/json',
    'idempotency-key': MESSAGE.id,
  });
  expect(JSON.parse(requests[0].body)).toEqual({
    messages: [{ to: ['5521987654321'], body: MESSAGE.text, flash: false }],
  });
});

test('the HTTP sender can post a form', async () => {
  const { requests, SMS_GATEWAY_URL } = await startHttpGateway();
  await send({ SMS_GATEWAY_URL, SMS_GATEWAY_FORMAT: 'form' });
  expect(requests[0].headers['content-type']).toContain('application/x-www-form-urlencoded');
  expect(Object.fromEntries(new URLSearchParams(requests[0].body))).toEqual({
    to: MESSAGE.phone,
    text: MESSAGE.text,
  });
});

test.each([
  [302, 'refused'],
  [401, 'refused'],
  [429, 'postponed'],
  [500, 'postponed'],
])('an HTTP answer of %i means that the message was %s', async (status, outcome) => {
  const { requests, SMS_GATEWAY_URL } = await startHttpGateway(status);
  await expect(send({ SMS_GATEWAY_URL })).rejects.toMatchObject({ outcome });
  expect(requests).toHaveLength(1);
});

test.each([0, 504])('an unclear answer (%i) brings one exact repeat', async status => {
  const { requests, SMS_GATEWAY_URL } = await startHttpGateway(status);
  await expect(send({ SMS_GATEWAY_URL })).rejects.toMatchObject({ outcome: 'unknown' });
  expect(requests).toEqual([requests[0], requests[0]]);
});

test('a gateway that takes no connection surely has no message', async () => {
  const closed = createServer();
  await once(closed.listen(0, '127.0.0.1'), 'listening');
  const host = `127.0.0.1:${closed.address().port}`;
  await once(closed.close(), 'close');
  for (const settings of [
    { SMS_GATEWAY_URL: `http://${host}` },
    { SMTP_URL: `smtp://${host}`, SMTP_FROM: 'a@b.example', SMTP_TO: '{digits}@sms.example' },
  ])
    await expect(send(settings)).rejects.toMatchObject({ outcome: 'postponed' });
});

test('the SMTP sender signs in and mails the number’s address, and names no number in a failure', async () => {
  const mails = [];
  const refusals = { '5521000000450@sms.example': 450, '5521000000550@sms.example': 550 };
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _, done) => done(null, { user: `${username}:${password}` }),
    onRcptTo: ({ address }, _, done) =>
      done(
        refusals[address] && Object.assign(new Error(address), { responseCode: refusals[address] }),
      ),
    onData: async (stream, { user, envelope }, done) => {
      mails.push({ user, ...envelope, source: await readText(stream) });
      done();
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  const settings = {
    SMTP_URL: `smtp://tower:s%40cret@127.0.0.1:${smtp.server.address().port}`,
    SMTP_FROM: 'haulnote@serramar.example',
    SMTP_TO: '{digits}@sms.example',
  };

  await send(settings);
  expect(mails).toMatchObject([
    {
      user: 'tower:s@cret',
      mailFrom: { address: settings.SMTP_FROM },
      rcptTo: [{ address: '5521987654321@sms.example' }],
      source: expect.stringContaining(MESSAGE.text),
    },
  ]);
  for (const code of [450, 550]) {
    await expect(send(settings, { ...MESSAGE, phone: `+5521000000${code}` })).rejects.toMatchObject(
      {
        outcome: code === 550 ? 'refused' : 'postponed',
        message: `The message gateway failed with ${code}.`,
      },
    );
  }
});

const HTTP = { PUBLIC_URL, SMS_GATEWAY_URL: 'https://sms.example/send' };
const SMTP = { PUBLIC_URL, SMTP_URL: 'smtp://mail.example', SMTP_FROM: 'a@b.example' };

test.each([
  [{ ...HTTP, PUBLIC_URL: '' }, 'PUBLIC_URL must be set'],
  [{ ...HTTP, SMS_GATEWAY_URL: 'sms.example' }, 'SMS_GATEWAY_URL must be an address'],
  [{ ...HTTP, SMS_GATEWAY_BODY: '{"to": "{phone}"}' }, 'SMS_GATEWAY_BODY must be'],
  [{ ...HTTP, SMS_GATEWAY_BODY: '{to: {phone}, text: {text}}' }, 'SMS_GATEWAY_BODY must be'],
  [{ ...HTTP, SMS_GATEWAY_HEADERS: 'Authorization: x' }, 'SMS_GATEWAY_HEADERS must be'],
  [SMTP, 'SMTP_TO must be an address'],
  [{ ...SMTP, ...HTTP }, 'SMS_GATEWAY_URL cannot be set together with SMTP_URL'],
])('wrong settings are named: %#', (settings, message) => {
  expect(() => gatewayOf(settings)).toThrow(message);
});
