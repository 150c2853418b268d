import { resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import { siteKeysOf } from '@haulnote/contract/imports/place.rule';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { RELEASES, upgradeServer } from '../../../../../test/releases/release';
import { ADDRESS_SPELLINGS } from '../../../../../test/support/address-spellings';
import { starterOccurrences } from '../../company/starter-occurrences.locales';
import { loadDeliveries } from '../deliveries.query';
import { refreshInvoiceResults } from '../stop-invoices.service';

test('the migration from 1.0.0 gives the results, sites and occurrences that the rules give', async () => {
  const { db } = (await upgradeServer(RELEASES.find(({ version }) => version === '1.0.0')))
    .services;
  const all = (table, order) => db.selectFrom(table).selectAll().orderBy(order).execute();
  const [{ id: companyId, language }] = await all('companies', 'id');
  const stops = await loadDeliveries(db, companyId, sql`true`);

  const migrated = await all('stopInvoices', 'invoiceId');
  expect(new Set(migrated.map(({ outcome }) => outcome))).toEqual(
    new Set(['delivered', 'partial', 'refused', null]),
  );
  await db
    .transaction()
    .execute(locked =>
      refreshInvoiceResults({ db: locked, companyId }, ...stops.map(({ id }) => id)),
    );
  expect(await all('stopInvoices', 'invoiceId')).toEqual(migrated);

  expect(stops.filter(stop => resolvingNoteOf(stop)?.isRevisionLost)).toMatchObject([
    {
      invoices: [
        { number: '77', outcome: null },
        { number: '1143', outcome: null },
      ],
    },
  ]);
  expect(await all('shippers', 'id')).toMatchObject([{ name: '', taxId: '11222333000181' }]);
  const sites = await all('sites', 'id');
  expect(sites).toMatchObject(sites.map(siteKeysOf));
  expect(await all('occurrenceTypes', 'code')).toMatchObject(starterOccurrences(language));
});

test('the migration makes one site of an address’s spellings, with an operator’s pin', async () => {
  const release = RELEASES.find(({ version }) => version === '1.0.0');
  const spellings = ADDRESS_SPELLINGS.flat().map(text => `'${text}'`);
  const dump = `${release.dump};
    set search_path = public;
    with customer as (
      insert into customers (company_id, identity, name, tax_id, phone)
      select id, 'name:spelt', 'Spelt', '', '' from companies limit 1 returning company_id, id
    ), stops as (
      insert into deliveries (company_id, customer_id, sequence, address_text, return_reason, returned_at)
      select company_id, id, 1, unnest(array[${spellings}]), 'removed', now() from customer
    )
    insert into customer_pins (company_id, customer_id, address_key, lat, lng, is_confirmed)
    select * from customer, (values
      ('avenida ipiranga 1200', -30.1, -51, false), ('av ipiranga no 1 200', -30.2, -51, true),
      ('rua sem visita 9', -30.3, -51, true)) pin;`;
  const { db } = (await upgradeServer({ ...release, dump })).services;
  const sites = await db
    .selectFrom('sites')
    .selectAll()
    .where('name', '=', 'Spelt')
    .orderBy('lat')
    .execute();

  expect(sites).toHaveLength(ADDRESS_SPELLINGS.length + 1);
  expect(sites).toMatchObject(sites.map(siteKeysOf));
  expect(sites.filter(({ lat }) => lat)).toMatchObject([
    { addressKey: 'r sem visita 9', lat: -30.3 },
    { addressKey: 'av ipiranga 1200', lat: -30.2, pinSource: 'operator' },
  ]);
});

test.for([
  ['1 second', true],
  ['6 seconds', false],
])('an attempt that came %s after an edit may have missed it: %s', async ([delay, isLost]) => {
  const release = RELEASES.find(({ version }) => version === '1.0.0');
  const dump = `${release.dump};
    set search_path = public;
    update deliveries set edited_at = received_at - interval '${delay}'
    from delivery_notes where delivery_id = deliveries.id and outcome = 'attempted';`;
  const { db } = (await upgradeServer({ ...release, dump })).services;
  const attempts = await db
    .selectFrom('deliveryNotes')
    .select('isRevisionLost')
    .distinct()
    .where('outcome', '=', 'attempted')
    .execute();
  expect(attempts).toEqual([{ isRevisionLost: isLost }]);
});
