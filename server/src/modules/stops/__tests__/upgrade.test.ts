import { resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import { siteKeysOf } from '@haulnote/contract/imports/place.rule';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { RELEASES, upgradeServer } from '../../../../../test/releases/release';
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
  await refreshInvoiceResults({ db, companyId }, ...stops.map(({ id }) => id));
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
