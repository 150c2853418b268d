import { expect, test } from 'vitest';
import { closingActions } from '../../../../../test/support/closing-actions';
import { rowOf } from '../../../../../test/support/import-files';
import { createImporter } from '../../../../../test/support/importer';
import { stopActions } from '../../../../../test/support/stop-actions';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

test.each([null, 'out_again'])(
  'an invoice imported for redelivery goes out once with what was counted, its destination having been %s',
  async decided => {
    const { admin, driver, importRows, trips } = await createImporter(server);
    await importRows(rowOf(1));
    const [trip] = await trips();
    const [{ id }] = trip.deliveries[0].invoices;
    const closing = closingActions(admin, trip);
    await driver.start(trip);
    const note = await driver.note(trip.deliveries[0]);
    await driver.end(trip);
    await closing.receive('1001', ['8']);
    await closing.send('1001', decided);

    const nextDay = rowOf(1, { Trip: 'R-2', 'Planned start': '2027-01-19 07:30' });
    await importRows(nextDay);
    await importRows(nextDay);
    const { deliveries } = (await trips())[1];
    expect(deliveries).toMatchObject([
      { invoices: [{ id, isPart: true, items: [{ quantity: '8' }] }] },
    ]);
    expect(await closing.line('1001')).toMatchObject({
      destination: 'out_again',
      nextStop: { id: deliveries[0].id },
    });
    expect(await closing.isListedAs('not_checked_in')).toBe(false);
    await expect(stopActions(admin).reopen(trip.deliveries[0], note)).rejects.toThrow(
      'stop_return_decided',
    );
  },
);
