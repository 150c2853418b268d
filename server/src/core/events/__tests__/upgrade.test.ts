import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { RELEASES, upgradeServer } from '../../../../../test/releases/release';
import { createTestDatabase } from '../../../../../test/support/database';

const release = RELEASES.find(({ version }) => version === '1.0.0');

const readBeforeUpgrade = async query => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(release.dump);
  return (await client.query(query).finally(() => client.end())).rows;
};

const openTower = async () => {
  const { send } = await upgradeServer(release);
  return async (path, body?) =>
    (
      await send({
        caller: 'office',
        method: body ? 'POST' : 'GET',
        path: `/tower/api${path}`,
        body,
      })
    ).reply;
};

test('the audit trail of 1.0.0 reads the same, and grows on', async () => {
  const entries = await readBeforeUpgrade(`
    select id::int, at, action, changes, actor_name as "actorName", subject_id as "subjectId",
      subject_label as "subjectLabel"
    from public.audit_entries order by at desc, id desc`);
  const before = JSON.parse(JSON.stringify(entries));
  const tower = await openTower();
  const readStored = async path =>
    (await tower(path)).rows.map(({ tripId, record, ...stored }) => stored);
  expect(await readStored('/audit')).toEqual(before);
  const search = new URLSearchParams({ q: before[0].subjectLabel });
  expect(await readStored(`/audit?${search}`)).toContainEqual(before[0]);

  await tower('/company-keys', { name: 'Billing' });
  expect((await tower('/audit')).rows).toMatchObject([{ subjectLabel: 'Billing' }, ...before]);
});

test('a trip read at a revision that no event explains is answered whole', async () => {
  const [{ id, revision }] = await readBeforeUpgrade(
    `select id, revision from public.trips where status = 'in_progress'`,
  );
  const tower = await openTower();
  const stale = await tower(`/trips/${id}/changes?since=${revision - 1}`);
  expect(stale.deliveries).not.toEqual([]);
  expect(stale.deliveries.map(stop => stop.id)).toEqual(stale.stopIds);
  expect((await tower(`/trips/${id}/changes?since=${stale.asOf}`)).deliveries).toEqual([]);
});
