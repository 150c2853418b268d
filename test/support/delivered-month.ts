import {
  correctExpense,
  getExpense,
  reviewExpense,
} from '@haulnote/contract/expenses/review.route';
import { editOf } from './edits';
import { officeActions } from './office-actions';
import { plannedStop } from './records';
import { ELECTRONICS, FOODS } from './shippers';

let lastNumber = 0;

/** A stop at customer n, with an invoice for each `[shipper, value]`. */
export const stopWith = (n, goods, window = null) => ({
  ...plannedStop(n),
  window,
  invoices: goods.map(([shipper, totalValue]) => ({
    ...plannedStop(n).invoices[0],
    number: String(++lastNumber),
    accessKey: '',
    shipper,
    totalValue,
  })),
});

const iso = time => new Date(`2026-${time.replace(' ', 'T')}:00`).toISOString();
const until = time => ({
  from: new Date(Date.parse(iso(time)) - 7_200_000).toISOString(),
  to: iso(time),
});
const stay = (arrival, departure) => ({ arrivedAt: iso(arrival), createdAt: iso(departure) });
const reading = (odometer, time) => ({ odometer, at: iso(time) });

/** Three trips around October 2026 in Madrid, by two more drivers. Times are written as in `workOctober`. */
export const deliverOctober = async carrier => {
  const { admin, addDriver, addVehicle, addTrip, changeTrip, readTrip } = carrier;
  const [bia, caio] = [
    await addDriver({ name: 'Bia Prado' }),
    await addDriver({ name: 'Caio Teles' }),
  ];
  const [van, truck] = [await addVehicle('VAN1A11'), await addVehicle('TRK2B22')];
  const setOut = async (code, driver, vehicle, start, deliveries) => {
    const trip = await addTrip({
      code,
      driverId: driver.id,
      vehicleId: vehicle.id,
      plannedStart: start.at,
      deliveries,
    });
    await changeTrip(trip, { createdAt: start.at });
    await driver.start(trip, start);
    return trip;
  };
  const review = async (route, params, changes) => {
    const seen = await admin.call(getExpense, { params });
    await admin.call(route, editOf(seen, { ...seen, reviewComment: 'By the receipt', ...changes }));
  };
  const fuel = (litres, amount, odometer) => ({ category: 'fuel', litres, amount, odometer });

  const overnight = await setOut('NIGHT', bia, van, reading(1000, '09-30 22:00+02'), [
    stopWith(1, [[FOODS, '100.00']], until('09-30 23:30+02')),
    stopWith(2, [[FOODS, '200.00']], until('10-01 00:30+02')),
  ]);
  await bia.deliver(overnight.deliveries[0], stay('09-30 23:20+02', '09-30 23:50+02'));
  await bia.deliver(overnight.deliveries[1], stay('09-30 23:55+02', '10-01 00:15+02'));
  await bia.spend(overnight, fuel('20', '120.00', 1010));
  await review(reviewExpense, await bia.spend(overnight), { reviewStatus: 'rejected' });
  await bia.end(overnight, reading(1100, '10-01 01:00+02'));

  // The clocks go back during the first stop, so the second is late though they show 02:30.
  const shared = await setOut('SHARED', bia, truck, reading(5000, '10-24 23:00+02'), [
    stopWith(1, [[FOODS, '300.00']], until('10-25 02:45+02')),
    stopWith(2, [[ELECTRONICS, '400.00']], until('10-25 02:45+02')),
    stopWith(
      3,
      [
        [FOODS, '500.00'],
        [ELECTRONICS, '600.00'],
      ],
      until('10-25 05:00+01'),
    ),
    stopWith(1, [[ELECTRONICS, '700.00']]),
  ]);
  const [punctual, late, mixed, shut] = shared.deliveries;
  await bia.deliver(punctual, stay('10-25 02:40+02', '10-25 02:10+01'));
  await bia.deliver(late, stay('10-25 02:30+01', '10-25 02:40+01'));
  await bia.spend(shared, fuel('30', '180.00', 5050));
  await changeTrip(shared, { driverId: caio.id });
  await caio.deliver(mixed, {
    ...stay('10-25 03:30+01', '10-25 04:10+01'),
    outcome: 'partial',
    occurrenceCode: '03',
    invoices: [{ id: mixed.invoices[1].id, outcome: 'refused', occurrenceCode: '03' }],
  });
  await caio.note(shut, {
    outcome: 'attempted',
    occurrenceCode: '05',
    createdAt: iso('10-25 04:30+01'),
  });
  await caio.note(shut, { occurrenceCode: '04', createdAt: iso('10-25 05:00+01') });
  await review(correctExpense, await caio.spend(shared, fuel('10', '600.00', 5200)), {
    amount: '60.00',
  });
  await caio.spend(shared, { category: 'meal', amount: '25.00', currency: 'USD' });
  await caio.end(shared, reading(5900, '10-25 06:00+01'));
  await officeActions(admin.call).correct(await readTrip(shared), { endOdometer: 5300 });

  const unended = await setOut('OPEN', caio, van, reading(1100, '10-31 22:00+01'), [
    stopWith(2, [[FOODS, '0']]),
    stopWith(3, [[FOODS, '800.00']]),
  ]);
  await caio.note(unended.deliveries[0], stay('10-31 23:40+01', '10-31 23:50+01'));
  await caio.deliver(unended.deliveries[1], stay('10-31 23:58+01', '11-01 00:10+01'));
  await caio.spend(unended);
  return { bia, caio, van, truck, shared };
};
