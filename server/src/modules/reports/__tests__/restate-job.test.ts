import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { untilWaiting } from '../../../../../test/support/lock-waiters';
import { serverForSuite } from '../../../../../test/support/suite';
import { restateJob } from '../restate.job';

const server = await serverForSuite();
const { pool } = server.services;

const countMarks = async () => (await pool.query('select from report_marks')).rowCount;

test('a shutdown ends the job after its round, and the next run does the rest', async () => {
  const { companyId } = await createCarrier(server);
  await pool.query(
    'insert into report_marks (company_id, trip_id) select $1, gen_random_uuid() from generate_series(1, 500)',
    [companyId],
  );
  const shutdown = new AbortController();
  const blocker = await pool.connect();
  await blocker.query('begin; lock report_facts');
  const running = restateJob.run(server.services, {}, { stopping: shutdown.signal });
  await untilWaiting(pool);
  shutdown.abort();
  await blocker.query('commit').finally(() => blocker.release());
  await running;
  expect(await countMarks()).toBe(300);

  await restateJob.run(server.services, {}, { stopping: new AbortController().signal });
  expect(await countMarks()).toBe(0);
});
