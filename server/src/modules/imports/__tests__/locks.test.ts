import { createCompanyKey } from '@haulnote/contract/erp/company-key.route';
import { sendErpDeliveries } from '@haulnote/contract/erp/erp.route';
import { commitImport } from '@haulnote/contract/imports/import.route';
import { taxIdentityOf } from '@haulnote/contract/planning/customer.rule';
import { editStop } from '@haulnote/contract/planning/stop.route';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createApiClient } from '../../../../../dev/api-client';
import { editOf } from '../../../../../test/support/edits';
import { untilWaiting } from '../../../../../test/support/lock-waiters';
import { csvOf, importForm, rowOf } from '../../../../../test/support/import-files';
import { createImporter } from '../../../../../test/support/importer';
import { plannedStop } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();
const { db } = server.services;

const connectErp = async ({ admin }) => {
  const { secret } = await admin.call(createCompanyKey, { body: { name: 'Billing' } });
  const erp = createApiClient(server.url, { authorization: `Bearer ${secret}` });
  return n => erp.call(sendErpDeliveries, { body: { deliveries: [plannedStop(n)] } });
};

/** Corrects a running trip's second stop and adds a trip, whose new customer is held up while `meanwhile` runs. */
const importSlowly = async (carrier, meanwhile, moreRows = []) => {
  await carrier.importRows(rowOf(1), rowOf(2));
  const [trip] = await carrier.trips();
  await carrier.driver.start(trip);
  const files = [
    csvOf([rowOf(1), rowOf(2, { Quantity: 4 }), rowOf(3, { Trip: 'R-2' }), ...moreRows]),
  ];

  let importing;
  await db.transaction().execute(async holder => {
    const { taxId } = plannedStop(3).customer;
    await sql`insert into customers (company_id, name, tax_id, phone, identity)
      select company_id, 'Held', ${taxId}, '', ${taxIdentityOf(taxId)} from trips where id = ${trip.id}`.execute(
      holder,
    );
    importing = carrier.admin.attempt(commitImport, importForm(files));
    await untilWaiting(server.services.pool);
    await meanwhile(trip.deliveries);
  });
  return importing;
};

test('a long import holds up neither the drivers of the trips that it corrects nor another company’s ERP', async () => {
  const [carrier, other] = await Promise.all([createImporter(server), createImporter(server)]);
  const [sendOwn, sendOthers] = await Promise.all([carrier, other].map(connectErp));
  let queued;
  const { body } = await importSlowly(carrier, async ([first]) => {
    queued = Promise.all([11, 12, 13].map(sendOwn));
    await carrier.driver.note(first);
    expect(await sendOthers(1)).toMatchObject({ added: 1 });
  });
  expect(body).toMatchObject({ added: 1, updated: 1 });
  expect(await queued).toMatchObject([{ added: 1 }, { added: 1 }, { added: 1 }]);
});

test('an import saves nothing if a stop that it corrects is delivered while it runs', async () => {
  const carrier = await createImporter(server);
  const { body } = await importSlowly(carrier, ([, second]) => carrier.driver.deliver(second));
  expect(body.code).toBe('changed_meanwhile');
  expect(await carrier.trips()).toMatchObject([
    { deliveries: [{}, { status: 'delivered', invoices: [{ items: [{ quantity: '10' }] }] }] },
  ]);
});

test('an edit that adds the same new customer as a running import gives way, and works afterwards', async () => {
  const carrier = await createImporter(server);
  // Its tax id sorts before that of the customer who is held up.
  const customer = { name: 'Banco', taxId: '00000000000191', phone: '', email: null };
  let edit;
  const { body } = await importSlowly(
    carrier,
    async ([first]) => {
      edit = () => carrier.admin.attempt(editStop, editOf(first, { customer }));
      expect((await edit()).body.code).toBe('changed_meanwhile');
    },
    [rowOf(4, { Trip: 'R-2', Customer: customer.name, 'Tax id': customer.taxId })],
  );
  expect(body).toMatchObject({ added: 2, updated: 1 });
  await edit();
  expect((await carrier.trips())[0].deliveries[0].customer.name).toBe('Banco');
});
