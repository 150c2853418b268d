import { createWriteStream } from 'node:fs';
import { readdir, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { login } from '@haulnote/contract/auth/auth.route';
import { LIMITS, MEGABYTE } from '@haulnote/contract/core/limits';
import { previewImport } from '@haulnote/contract/imports/import.route';
import { uploadMedia } from '@haulnote/contract/media/media.route';
import { expect, onTestFinished, test, vi } from 'vitest';
import { uploadForm } from '../../dev/api-client';
import { TIMEOUTS } from '../../server/src/core/timeouts';
import { startServer } from '../../server/src/server';
import { createCarrier } from '../support/carrier';
import { connectSocket } from '../support/socket';
import { serverForSuite } from '../support/suite';

vi.mock('node:fs/promises', async importOriginal => {
  const files = await importOriginal();
  return { ...files, writeFile: vi.fn(files.writeFile) };
});
vi.mock('node:fs', async importOriginal => {
  const files = await importOriginal();
  return { ...files, createWriteStream: vi.fn(files.createWriteStream) };
});
const realDisk = await vi.importActual('node:fs');

/** The next upload meets a disk that does these things its own way. */
const withNextDisk = calls =>
  vi.mocked(createWriteStream).mockImplementationOnce((path, options) =>
    realDisk.createWriteStream(path, {
      ...options,
      fs: { ...realDisk, writev: undefined, ...calls },
    }),
  );

const SILENCE_MS = 1000;

const logs: string[] = [];
const server = await serverForSuite({ LOG_LEVEL: 'info' }, { write: line => logs.push(line) });
const { driver, admin } = await createCarrier(server);

const anotherServer = timeouts =>
  startServer({ ...server.environment, LOG_LEVEL: 'error' }, undefined, {
    ...TIMEOUTS,
    ...timeouts,
  });

const headOf = (line, headers = {}) =>
  [
    `${line} HTTP/1.1`,
    ...Object.entries({ host: 'haulnote', ...headers }).map(pair => pair.join(': ')),
    '\r\n',
  ].join('\r\n');

/** A request's bytes. Its content is a form, or the text of some JSON. */
const post = async ({ path }, headers, content) => {
  const encoded = new Response(content);
  const body = Buffer.from(await encoded.arrayBuffer());
  const type =
    typeof content === 'string' ? 'application/json' : encoded.headers.get('content-type');
  const head = headOf(`POST ${path}`, {
    ...headers,
    'content-type': type,
    'content-length': body.length,
  });
  return Buffer.concat([Buffer.from(head), body]);
};

const fileOf = size => uploadForm(Buffer.alloc(size, 7));

/** Like a phone, it sends a whole request before it looks for the answer. */
const openConnection = ({ url } = server) => {
  const socket = connect(Number(new URL(url).port), '127.0.0.1').on('error', () => {});
  onTestFinished(() => socket.destroy());
  let received = '';
  socket.on('data', bytes => (received += bytes));
  return {
    socket,
    send: bytes =>
      new Promise((resolve, reject) =>
        socket.write(bytes, error => (error ? reject(error) : resolve())),
      ),
    received: () => received,
    statuses: () => [...received.matchAll(/HTTP\/1\.1 (\d+)/g)].map(([, status]) => Number(status)),
    closed: new Promise(resolve => socket.once('close', resolve)),
  };
};

test.each([
  ['ENOSPC', uploadMedia, driver],
  ['EROFS', uploadMedia, driver],
  ['EDQUOT', previewImport, admin],
])(
  'a disk that says %s is answered and logged, and the connection serves the next request',
  async (code, route, { headers }) => {
    const fault = Object.assign(new Error(code), { code, syscall: 'write' });
    const fail = (...order) => order.at(-1)(fault);
    // A read-only disk fails before any of the file is read, and a full one midway.
    if (route === uploadMedia) withNextDisk(code === 'EROFS' ? { open: fail } : { write: fail });
    else
      vi.mocked(writeFile).mockImplementationOnce(async (_, chunks) => {
        await chunks.next().then(() => chunks.return());
        throw fault;
      });
    const connection = openConnection();
    await connection.send(await post(route, headers, fileOf(LIMITS.fileBytes)));
    await connection.send(await post(uploadMedia, headers, fileOf(100)));
    await expect.poll(connection.statuses).toEqual([500, 200]);
    expect(connection.received()).toContain('"code":"server_error"');
    expect(logs.join()).toContain(`write ${code}`);
  },
);

test('no early answer to a large body blocks the connection, and each 413 names its limit', async () => {
  const connection = openConnection();
  await connection.send(await post(uploadMedia, {}, fileOf(LIMITS.fileBytes)));
  await connection.send(await post(uploadMedia, driver.headers, fileOf(2 * LIMITS.fileBytes)));
  await connection.send(await post(login, {}, fileOf(LIMITS.fileBytes)));
  for (const wish of ['keep-alive', 'close'])
    await connection.send(await post(login, { connection: wish }, ' '.repeat(20 * MEGABYTE)));
  await connection.closed;
  expect(connection.statuses()).toEqual([401, 413, 400, 413, 413]);
  expect(connection.received().match(/\d+ MB/g)).toEqual(['10 MB', '1 MB', '1 MB']);
});

/** Half an upload, half a sign-in and half a header, each on a connection of its own. */
const sendHalves = async target => {
  const halves = [
    (await post(uploadMedia, driver.headers, fileOf(MEGABYTE))).subarray(0, MEGABYTE / 2),
    (await post(login, {}, '{"email":"davi@serramar.example"}')).subarray(0, -9),
    'POST /auth/login HTTP/1.1\r\nho',
  ];
  return halves.map(half => {
    const connection = openConnection(target);
    connection.socket.write(half);
    return connection.closed;
  });
};

const scratchFiles = () => readdir(join(server.environment.MEDIA_DIR, 'incoming'));

test('a caller who goes silent halfway is cut off, and leaves no file behind', async () => {
  const impatient = await anotherServer({ callerSilenceMs: SILENCE_MS / 5 });
  onTestFinished(impatient.stop);
  await Promise.all(await sendHalves(impatient));
  await expect.poll(scratchFiles).toEqual([]);
});

test('a slow upload, a slow disk, a slow download and a quiet socket all outlast that timeout', async () => {
  const impatient = await anotherServer({ callerSilenceMs: SILENCE_MS });
  onTestFinished(impatient.stop);
  const storageKey = await driver.upload(Buffer.alloc(LIMITS.fileBytes, 7));
  const small = await post(uploadMedia, driver.headers, fileOf(25_000));
  const large = await post(uploadMedia, driver.headers, fileOf(LIMITS.fileBytes));
  const quietSocket = await connectSocket(impatient.url, driver);
  const socketId = quietSocket.id;

  const download = openConnection(impatient);
  download.socket.pause().write(headOf(`GET /media/${storageKey}`, driver.headers));

  const ontoSlowDisk = openConnection(impatient);
  const wakeDisk = await new Promise(resolve => {
    withNextDisk({ open: (...order) => resolve(() => realDisk.open(...order)) });
    ontoSlowDisk.socket.write(large);
  });

  const upload = openConnection(impatient);
  for (let sent = 0; sent < small.length; sent += 1000) {
    await upload.send(small.subarray(sent, sent + 1000));
    await sleep(SILENCE_MS / 10);
  }
  wakeDisk();
  download.socket.resume();

  await expect
    .poll(() => [upload, ontoSlowDisk].flatMap(({ statuses }) => statuses()))
    .toEqual([200, 200]);
  await expect.poll(() => download.received().length).toBeGreaterThan(LIMITS.fileBytes);
  expect(quietSocket).toMatchObject({ connected: true, id: socketId });
});

test('silent callers do not hold up a shutdown', async () => {
  const stopping = await anotherServer({ requestGraceMs: 100, callerSilenceMs: 3_600_000 });
  const closings = await sendHalves(stopping);
  await expect.poll(scratchFiles).toHaveLength(1);
  await Promise.all([stopping.stop(), ...closings]);
  await expect.poll(scratchFiles).toEqual([]);
});
