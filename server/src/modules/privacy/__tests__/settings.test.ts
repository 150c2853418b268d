import { updateCompany } from '@haulnote/contract/company/company.route';
import { getMedia } from '@haulnote/contract/media/media.route';
import { getPackFile } from '@haulnote/contract/packs/pack.route';
import {
  countOldPictures,
  getPrivacySettings,
  updatePrivacySettings,
} from '@haulnote/contract/privacy/privacy.route';
import { getDeliveryProof } from '@haulnote/contract/proof/proof.route';
import { createTrackingLink } from '@haulnote/contract/tracking/tracking.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { editOf } from '../../../../../test/support/edits';
import { makePack } from '../../../../../test/support/packs';
import { openPdf } from '../../../../../test/support/pdf';
import { mediaFilesOf } from '../../../../../test/support/personal-data';
import { serverForSuite } from '../../../../../test/support/suite';
import { removeOldPicturesJob } from '../retention/old-pictures.job';

const server = await serverForSuite({ LOCATION_RETENTION_DAYS: '45' });

const noticeAt = async (query = '', headers = {}) =>
  (await fetch(`${server.url}/privacy${query}`, { headers })).text();

const change = async (admin, changes) =>
  admin.call(updatePrivacySettings, editOf(await admin.call(getPrivacySettings), changes));

test('the notice follows the company’s settings and words, and names no company where there are several', async () => {
  const { admin, companyId, addTrip, auditOf } = await createCarrier(server);
  const atFirst = await noticeAt();
  for (const words of [
    'Transportes Serra Mar uses',
    'What is collected',
    'only while the app is on screen',
    'no time limit',
    'after 45 days',
  ])
    expect(atFirst).toContain(words);
  expect(await noticeAt('', { 'accept-language': 'es-MX' })).toContain(
    'Cuándo se lee la ubicación',
  );

  await admin.call(updateCompany, editOf({ tracksTrips: false }, { tracksTrips: true }));
  await change(admin, {
    pictureMonths: 24,
    privacyContact: 'dpo@serramar.example',
    en: '# Ours\r\n<b>{{carrier}}',
  });
  const edited = await noticeAt();
  for (const words of [
    '<h2>Ours</h2><p>&lt;b&gt;{{carrier}}</p>',
    'even behind other apps',
    'after 2 years',
    'dpo@serramar.example',
  ])
    expect(edited).toContain(words);
  expect(edited).not.toContain('What is collected');
  expect(await noticeAt('?language=pt')).toMatch(/O que é coletado[^]*depois de 2 anos/);
  expect((await auditOf({ id: companyId })).at(-1).changes).toMatchObject({
    pictureMonths: { to: 24 },
    privacyNotice: { to: 'English' },
  });

  await createCarrier(server, { name: 'Rápido Sul' });
  for (const query of ['', '?company=nonsense']) {
    expect(await noticeAt(query)).toContain('Several carriers');
    expect(await noticeAt(query)).not.toMatch(/Serra Mar|Rápido|dpo@/);
  }
  expect(await noticeAt(`?company=${companyId}`)).toBe(edited);
  const { url } = await admin.call(createTrackingLink, { params: (await addTrip()).deliveries[0] });
  expect(await (await fetch(url)).text()).toMatch(
    new RegExp(`privacy.*${companyId}.*>Privacy notice<`),
  );
});

test('pictures are kept until a company sets a time, and then go with the packs that hold them', async () => {
  const [carrier, other] = [await createCarrier(server), await createCarrier(server)];
  const { admin, driver, readTrip } = carrier;
  const [trip, otherTrip] = [await carrier.addTrip(), await other.addTrip()];
  await Promise.all([driver.start(trip), other.driver.start(otherTrip)]);
  await driver.deliver(trip.deliveries[0], { photos: 2 });
  await other.driver.deliver(otherTrip.deliveries[0]);
  const oldPack = await makePack(admin);
  await server.services.pool.query(`update media set received_at = now() - interval '7 months'`);
  await driver.deliver(trip.deliveries[1]);
  const newPack = await makePack(admin);

  await removeOldPicturesJob.run(server.services);
  expect(await mediaFilesOf(server, carrier)).toHaveLength(5);
  expect(await admin.call(countOldPictures)).toEqual(
    expect.arrayContaining([
      { months: 6, count: 3 },
      { months: 12, count: 0 },
    ]),
  );

  await change(admin, { pictureMonths: 6 });
  await removeOldPicturesJob.run(server.services);
  const statusOf = async (route, params) => (await admin.fetch(route, { params })).status;
  const [old, recent] = (await readTrip(trip)).deliveries.map(({ notes }) => ({
    storageKey: notes[0].signatureKey,
  }));
  expect([await statusOf(getMedia, old), await statusOf(getMedia, recent)]).toEqual([410, 200]);
  expect([await statusOf(getPackFile, oldPack), await statusOf(getPackFile, newPack)]).toEqual([
    410, 200,
  ]);
  expect(await mediaFilesOf(server, carrier)).toHaveLength(2);
  expect(await mediaFilesOf(server, other)).toHaveLength(1);

  const proof = await openPdf(await admin.fetch(getDeliveryProof, { params: trip.deliveries[0] }));
  expect(proof.text).toContain('This picture was removed.');
  expect(proof.text).toContain('Ana Conceição');
  expect(proof.jpegs).toEqual([]);
});
