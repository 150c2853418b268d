import { createHash, randomBytes } from 'node:crypto';
import { readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LIMITS } from '@haulnote/contract/core/limits';
import { getMedia, uploadMedia } from '@haulnote/contract/media/media.route';
import { expect, test, vi } from 'vitest';
import { uploadForm } from '../../../../../dev/api-client';
import { drawCargoPhoto } from '../../../../../dev/demo/pictures';
import { createCarrier } from '../../../../../test/support/carrier';
import { openHeadlessPhone } from '../../../../../test/support/headless-phone';
import { noteItems, startItem } from '../../../../../test/support/outbox-items';
import { serverForSuite } from '../../../../../test/support/suite';
import { lockName } from '../../../core/database/lock-name';
import { sweepScratchFiles } from '../../../core/scratch-files';
import { removeStoredFile } from '../media-files';
import { contentLockOf } from '../removal.service';

const server = await serverForSuite({ LOG_LEVEL: 'silent' });
const carrier = await createCarrier(server);
const { driver, admin } = carrier;

test('a file of 10 MB is taken; one byte more, or none, is refused by name', async () => {
  const send = size => driver.attempt(uploadMedia, { form: uploadForm(Buffer.alloc(size, 7)) });
  expect(await send(LIMITS.fileBytes)).toMatchObject({
    status: 200,
    body: { sizeBytes: LIMITS.fileBytes },
  });
  expect(await send(LIMITS.fileBytes + 1)).toMatchObject({
    status: 413,
    body: { message: 'A file may be at most 10 MB.' },
  });
  expect(await send(0)).toMatchObject({ status: 400, body: { fields: { file: 'required' } } });
});

test.each([
  '<html><script>alert(1)</script></html>',
  '<?xml version="1.0"?><svg xmlns="http://www.w3.org/2000/svg" onload="alert(1)"/>',
])('uploaded markup is only ever a download: %s', async markup => {
  const { headers } = await admin.fetch(getMedia, {
    params: { storageKey: await driver.upload(Buffer.from(markup)) },
  });
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'application/octet-stream',
    'content-disposition': 'attachment',
    'x-content-type-options': 'nosniff',
  });
});

test('a file that happens to start like a compressed one comes back unchanged', async () => {
  const bytes = Buffer.concat([Buffer.from([0x78, 0x9c]), Buffer.alloc(5000, 1)]);
  const response = await driver.fetch(getMedia, {
    params: { storageKey: await driver.upload(bytes) },
  });
  expect(bytes.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

test('the Tower reads a driver’s photo, and a colleague does not', async () => {
  const params = { storageKey: await driver.upload(await drawCargoPhoto(1)) };
  expect((await admin.fetch(getMedia, { params })).headers.get('content-type')).toBe('image/jpeg');
  expect((await (await carrier.addDriver()).fetch(getMedia, { params })).status).toBe(404);
});

const newContent = () => {
  const bytes = randomBytes(64);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return { bytes, file: { companyId: carrier.companyId, sha256 } };
};

const download = async storageKey =>
  Buffer.from(await (await admin.fetch(getMedia, { params: { storageKey } })).arrayBuffer());

test('a second try keeps the file that a killed first one did not', async () => {
  const { bytes, file } = newContent();
  const storageKey = await driver.upload(bytes);
  await removeStoredFile(server.environment.MEDIA_DIR, file);
  await driver.upload(bytes, storageKey);
  expect(await download(storageKey)).toEqual(bytes);
});

test('an upload keeps its file though the same content is being deleted', async () => {
  const { db, pool } = server.services;
  const { bytes, file } = newContent();
  const isWaiting = `select from pg_stat_activity
    where datname = current_database() and wait_event = 'advisory' and query ~ 'into "media"'`;
  let uploading;
  await db.transaction().execute(async deletion => {
    await lockName(deletion, contentLockOf(file));
    uploading = driver.upload(bytes);
    await vi.waitUntil(async () => (await pool.query(isWaiting)).rowCount, 20_000);
    await removeStoredFile(server.environment.MEDIA_DIR, file);
  });
  expect(await download(await uploading)).toEqual(bytes);
});

test('half an upload that a killed process left is swept, and one under way is not', async () => {
  await driver.upload(Buffer.from('whole'));
  const folder = join(server.environment.MEDIA_DIR, 'incoming');
  for (const name of ['abandoned', 'arriving']) await writeFile(join(folder, name), 'half');
  await utimes(join(folder, 'abandoned'), 0, 0);
  await sweepScratchFiles(server.environment.MEDIA_DIR);
  expect(await readdir(folder)).toEqual(['arriving']);
});

test('while the media folder cannot be written the phone keeps its photo, which arrives after the repair', async () => {
  const trip = await carrier.addTrip();
  const phone = await openHeadlessPhone(server.url, driver);
  const obstacle = join(server.environment.MEDIA_DIR, 'incoming');
  await rm(obstacle, { recursive: true, force: true });
  await writeFile(obstacle, '');
  await phone.save(
    startItem(trip),
    noteItems(trip, trip.deliveries[0], { photos: [await phone.photo()] }),
  );
  await phone.sync();
  expect(phone.pending).toMatchObject([
    { state: 'queued', lastError: { kind: 'outage' } },
    { kind: 'note' },
  ]);

  await rm(obstacle);
  await phone.sync();
  expect((await carrier.readTrip(trip)).deliveries[0].notes).toMatchObject([
    { attachments: [{ sizeBytes: 64 }] },
  ]);
});
