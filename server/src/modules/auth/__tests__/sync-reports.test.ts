import { reportSync } from '@haulnote/contract/auth/auth.route';
import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { serverForSuite } from '../../../../../test/support/suite';
import { createSyncReportStore } from '../sync-report.service';

const server = await serverForSuite();

test('reports that share a commit keep each phone’s last, and only a Tower with news hears', async () => {
  const [calm, busy] = await Promise.all([createCarrier(server), createCarrier(server)]);
  await calm.driver.call(reportSync, { body: { pendingCount: 0 } });
  const reports = server.services.db.selectFrom('syncReports').selectAll().orderBy('pendingCount');
  const [repeated] = await reports.execute();
  const told = [];
  const save = createSyncReportStore({
    ...server.services,
    live: { emit: rooms => told.push(...rooms) },
  });

  const ofBusy = { ...repeated, driverId: busy.driver.id, companyId: busy.companyId };
  await Promise.all([
    save({ ...ofBusy, pendingCount: 7 }),
    save(repeated),
    save({ ...ofBusy, pendingCount: 4 }),
  ]);

  expect(await reports.execute()).toMatchObject([
    { driverId: calm.driver.id, pendingCount: 0 },
    { driverId: busy.driver.id, pendingCount: 4 },
  ]);
  expect(told).toEqual([`tower:${busy.companyId}`]);
});
