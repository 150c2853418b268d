import { createHash } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { dirname } from 'node:path';
import { getMedia } from '@haulnote/contract/media/media.route';
import sharp from 'sharp';
import { afterEach, expect, test, vi } from 'vitest';
import { drawCargoPhoto } from '../../../../../dev/demo/pictures';
import { createCarrier } from '../../../../../test/support/carrier';
import { serverForSuite } from '../../../../../test/support/suite';
import { mediaPathOf, removeStoredFile } from '../media-files';

const server = await serverForSuite({ LOG_LEVEL: 'silent' });
const { MEDIA_DIR } = server.environment;
const carrier = await createCarrier(server);
const { driver, admin } = carrier;

afterEach(() => vi.restoreAllMocks());

const askForThumbnail = (storageKey, reader = admin) =>
  reader.fetch(getMedia, { params: { storageKey }, query: { size: 'thumbnail' } });

const thumbnailOf = async storageKey =>
  Buffer.from(await (await askForThumbnail(storageKey)).arrayBuffer());

const blank = (width, height) =>
  sharp({ create: { width, height, channels: 4, background: '#0000' } });

test('a thumbnail is small and upright, and the original stays as it was sent', async () => {
  const photo = await blank(1600, 1200).withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const storageKey = await driver.upload(photo);
  expect(await sharp(await thumbnailOf(storageKey)).metadata()).toMatchObject({
    format: 'jpeg',
    width: 360,
    height: 480,
  });
  const original = await admin.fetch(getMedia, { params: { storageKey } });
  expect(photo.equals(Buffer.from(await original.arrayBuffer()))).toBe(true);
});

test('a transparent signature lies on white', async () => {
  const thumbnail = await thumbnailOf(await driver.upload(await blank(600, 200).png().toBuffer()));
  expect((await sharp(thumbnail).stats()).channels[0].min).toBe(255);
});

test('only those who may read a picture get its thumbnail', async () => {
  const storageKey = await driver.upload(await drawCargoPhoto(1));
  const readers = [admin, driver, await carrier.addDriver(), (await createCarrier(server)).admin];
  const statuses = [];
  for (const reader of readers) statuses.push((await askForThumbnail(storageKey, reader)).status);
  expect(statuses).toEqual([200, 200, 404, 404]);
});

test('a file that is no picture, or a ruined one, comes as it is', async () => {
  for (const bytes of [Buffer.from('%PDF-1.7'), Buffer.from('ffd8ffe000', 'hex')])
    expect(await thumbnailOf(await driver.upload(bytes))).toEqual(bytes);
});

test('a page of thumbnails takes one task process, and none when it is opened again', async () => {
  const keys = [];
  for (let side = 500; side < 512; side++)
    keys.push(await driver.upload(await blank(side, side).jpeg().toBuffer()));
  const { tasks } = server.services;
  const { run } = tasks;
  const atOnce = [];
  let running = 0;
  vi.spyOn(tasks, 'run').mockImplementation((...order) => {
    if (order[0].name !== 'make_thumbnail') return run(...order);
    atOnce.push(++running);
    return run(...order).finally(() => running--);
  });
  await Promise.all(keys.map(thumbnailOf));
  await Promise.all(keys.map(thumbnailOf));
  expect(atOnce).toEqual(keys.map(() => 1));
});

test('removing a stored file takes its thumbnail too', async () => {
  const photo = await drawCargoPhoto(2);
  const storageKey = await driver.upload(photo);
  await thumbnailOf(storageKey);
  const sha256 = createHash('sha256').update(photo).digest('hex');
  const file = { companyId: carrier.companyId, sha256 };
  const stored = async () =>
    (await readdir(dirname(mediaPathOf(MEDIA_DIR, file)))).filter(name => name.includes(sha256));
  expect(await stored()).toHaveLength(2);

  await removeStoredFile(MEDIA_DIR, file);
  expect(await (await askForThumbnail(storageKey)).json()).toMatchObject({ code: 'file_missing' });
  expect(await stored()).toEqual([]);
});
