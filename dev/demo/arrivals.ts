import { sql } from 'kysely';
import { learnPaces } from '../../server/src/modules/arrivals';
import type { DemoStep } from './demo.interface';

/** The days were played in seconds. This dates each arrival as if it had come when it happened. */
export const backdateArrivals: DemoStep = async ({ server: { services }, drivers }) => {
  const ids = sql.join(drivers.map(({ id }) => id));
  const ofDemo = sql`trip_id in (select id from trips where driver_id in (${ids}))`;
  for (const statement of [
    sql`update delivery_notes set received_at = created_at + interval '3 seconds' where ${ofDemo}`,
    sql`update deviations set raised_at = occurred_at + interval '3 seconds' where ${ofDemo}`,
    sql`update advances set created_at = least(now(),
          (select planned_start - interval '20 minutes' from trips where id = trip_id))
        where ${ofDemo}`,
    sql`update conversations set last_received_at =
          (select max(sent_at) from chat_messages where conversation_id = conversations.id)
        where id in (${ids})`,
  ])
    await statement.execute(services.db);
};

/** The history came all at once. Left to the job, its pace would move every expected time minutes later. */
export const learnDemoPace: DemoStep = async ({ server: { services }, drivers }) => {
  const ids = drivers.map(({ id }) => id);
  const company = services.db.selectFrom('accounts').select('companyId').where('id', 'in', ids);
  await services.db.deleteFrom('companyPaces').where('companyId', 'in', company).execute();
  await learnPaces(services);
};
