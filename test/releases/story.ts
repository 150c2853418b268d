import { randomUUID } from 'node:crypto';
import { correctExpense, getExpense } from '@haulnote/contract/expenses/review.route';
import { commitImport, keepDeliveredPin } from '@haulnote/contract/imports/import.route';
import {
  cancelCompanyTrip,
  createTrip,
  editTrip,
} from '@haulnote/contract/planning/planning.route';
import { editStop, moveStops, reopenStop } from '@haulnote/contract/planning/stop.route';
import { planOfStop } from '@haulnote/contract/planning/stop.rule';
import { editOf } from '../support/edits';
import { csvOf, importForm, rowOf } from '../support/import-files';
import {
  additionItem,
  chatItem,
  endItem,
  expenseItem,
  handBackItem,
  journeyItem,
  loadCheckItem,
  problemItem,
  startCorrectionItem,
  startItem,
  stopTapItem,
} from '../support/outbox-items';
import { now, plannedStop } from '../support/records';

// The carrier's history that a release is frozen with. Each new kind of record joins it.

const ATTEMPT = { outcome: 'attempted', text: 'Gate shut' };

const stop = (n, changes = {}) => ({ ...plannedStop(n), ...changes });

const invoice = (n, changes = {}) => ({ ...plannedStop(n).invoices[0], ...changes });

const numbered77 = n => [invoice(n, { number: '77', accessKey: '', totalValue: `${n}.90` })];

const shortOf = ({ invoices }, typed) => {
  const [first, ...rest] = invoices.flatMap(({ items }) => items);
  const whole = rest.map(({ id, quantity }) => [id, String(Number(quantity))]);
  const quantities = { [first.id]: typed, ...Object.fromEntries(whole) };
  return { outcome: 'partial', occurrenceCode: '03', quantities };
};

const planByErp = async ({ ask }, code, deliveries) => {
  const trip = { code, vehiclePlate: 'RIO-2A18', driver: 'Davi Moreira', plannedStart: now() };
  const { id } = await ask('erp', 'POST', '/erp/trips', { ...trip, deliveries });
  return ask('erp', 'GET', `/erp/trips/${id}`);
};

const planInTower = async ({ carrier }, code, deliveries, vehicleId = carrier.vehicle.id) => {
  const { admin, driver, readTrip } = carrier;
  const body = { code, vehicleId, driverId: driver.id, plannedStart: now(), deliveries };
  return readTrip(await admin.call(createTrip, { body }));
};

const edit = ({ carrier }, edited, field, change) => {
  const seen = planOfStop(edited)[field];
  const body = { from: { [field]: seen }, to: { [field]: change(seen) } };
  return carrier.admin.call(editStop, { params: edited, body });
};

const withMoreGoods =
  n =>
  ([first]) => [
    { ...first, totalValue: '1400', items: [{ ...first.items[0], quantity: '12' }] },
    invoice(n),
  ];

const move = ({ carrier }, { id }, tripId, to) =>
  carrier.admin.call(moveStops, { body: { stops: [{ id, tripId }], to } });

/** Only the ERP and the phone act here, so that another carrier can send the same requests anew. */
export const plainTrip = async world => {
  const { davi } = world;
  const trip = await planByErp(world, 'E-100', [
    stop(1, { invoices: [invoice(1), invoice(101), invoice(102, { accessKey: '', items: [] })] }),
    stop(2, { invoices: [invoice(2), invoice(103)] }),
    stop(3),
    stop(4),
    { customer: { name: 'Padaria São Jorge' }, addressText: 'Estrada de Itaipuaçu, km 4' },
  ]);
  const [several, short, refused, shut, bare] = trip.deliveries;
  await davi.goOnline();
  await davi.save(startItem(trip), journeyItem(trip, { type: 'driving_start' }));
  await davi.note(trip, several, {
    receiverDoc: '123.456.789-09',
    text: "Left at the “back” door;\nit's 100% dry 👍",
    photos: [await davi.photo(), await davi.photo()],
    files: [await davi.document('canhoto nº 1.pdf')],
  });
  const acceptance = phone => ({ wantsAcceptance: true, phone });
  await davi.note(trip, short, { ...shortOf(short, '7.5'), ...acceptance('21 99876-0001') });
  await davi.note(trip, refused, { outcome: 'refused', photos: [await davi.photo()] });
  await davi.note(trip, shut, ATTEMPT);
  await davi.save(stopTapItem(trip, shut, 'next'), handBackItem(trip, shut));
  await davi.note(trip, bare, acceptance('21 99876-0002'));
  const fuel = { category: 'fuel', amount: '612.40', litres: '98.7', odometer: 12_040 };
  await davi.save(
    expenseItem(trip, { ...fuel, paidBy: 'company' }, await davi.photo()),
    expenseItem(trip, { note: 'Ponte' }),
    journeyItem(trip, { type: 'meal_break', note: 'Almoço', lat: null, lng: null }),
    chatItem('Cheguei à doca'),
  );
  await davi.save(chatItem('', await davi.photo()));
  await davi.save(endItem(trip));
  return trip;
};

export const afterThePlainTrip = async ({ carrier, answerLink }, planned) => {
  const { admin, readTrip } = carrier;
  await answerLink('+5521998760001', 'accepted');
  await answerLink('+5521998760002', 'declined');
  const { expenses } = await readTrip(planned);
  const params = expenses.find(({ category }) => category === 'toll');
  const seen = await admin.call(getExpense, { params });
  await admin.call(
    correctExpense,
    editOf(seen, { ...seen, amount: '11.50', reviewComment: 'Typo' }),
  );
  await admin.call(keepDeliveredPin, { params: planned.deliveries[4] });
};

export const cancelledTrip = async world => {
  const { davi, carrier } = world;
  const trip = await planInTower(world, 'T-200', [
    stop(11, { invoices: numbered77(11) }),
    stop(12),
    stop(13),
    stop(14),
  ]);
  const [delivered, late, dropped] = trip.deliveries;
  await davi.goOnline();
  await davi.save(startItem(trip, { odometer: 12_080 }));
  await davi.note(trip, delivered);
  davi.goOffline();
  await carrier.admin.call(cancelCompanyTrip, { params: trip, body: { reason: 'Breakdown' } });
  await davi.note(trip, late);
  await davi.save(expenseItem(trip, { category: 'maintenance', amount: '300' }));
  await davi.goOnline();
  await move(world, dropped, trip.id, 'dropped');
};

export const reassignedTrip = async world => {
  const { davi, carrier, relief } = world;
  const trip = await planInTower(world, 'T-300', [stop(21), stop(22)], relief.vehicleId);
  await davi.goOnline();
  await davi.save(startItem(trip, { odometer: 12_100 }));
  davi.goOffline();
  const body = { from: { driverId: trip.driverId }, to: { driverId: relief.driverId } };
  await carrier.admin.call(editTrip, { params: trip, body });
  await davi.note(trip, trip.deliveries[0]);
  await davi.goOnline();
  return trip;
};

export const importedTrips = ({ carrier }) => {
  const ofBia = { Plate: 'KXP4B07', Driver: 'Bia Lacerda' };
  const rows = [
    rowOf(31, ofBia),
    rowOf(31, { ...ofBia, Item: 'Café 500 g', Quantity: 4 }),
    rowOf(32, { ...ofBia, Latitude: '', Longitude: '' }),
    rowOf(33, { Trip: 'R-2' }),
  ];
  return carrier.admin.call(commitImport, importForm([csvOf(rows)]));
};

export const runningTrip = async (world, handedBack) => {
  const { davi, carrier, ask } = world;
  const chain = name => ({ name, taxId: '11222333000181', phone: '(21) 5555-0199' });
  const namesake = phone => ({ name: 'Maria da Silva', phone });
  const trip = await planByErp(world, 'E-400', [
    stop(41, { customer: chain('Mercado Lagoa Centro') }),
    stop(42, { customer: chain('Mercado Lagoa Inoã') }),
    stop(43, { customer: namesake('(21) 5555-0143'), invoices: numbered77(43) }),
    stop(44, { customer: namesake('(21) 5555-0144') }),
    ...[45, 46, 47, 48, 49].map(n => stop(n)),
    stop(50, { invoices: [invoice(50), invoice(150)] }),
    // The goods that were refused on the first trip go out again.
    stop(3),
  ]);
  const [redone, reopened, edited, readdressed, removed] = trip.deliveries;
  const reopen = (params, { id }) =>
    carrier.admin.call(reopenStop, { params, body: { noteId: id, reason: 'Wrong shop' } });
  await move(world, handedBack, null, { tripId: trip.id });
  await edit(world, readdressed, 'addressText', () => 'Rua Abreu Rangel, 12, fundos – Maricá');
  await davi.goOnline();
  await davi.save(loadCheckItem(trip), startItem(trip, { odometer: 122_000 }));
  await davi.save(startCorrectionItem(trip, 12_200), problemItem(trip));

  await reopen(redone, await davi.note(trip, redone));
  await reopen(reopened, await davi.note(trip, reopened, { outcome: 'refused' }));
  await davi.goOnline();
  await davi.note(trip, redone, { receiverName: 'Caio Brandão' });
  await davi.note(trip, readdressed, { receiverName: 'Maria', receiverDoc: '12.345.678-9' });

  davi.goOffline();
  await edit(world, edited, 'invoices', withMoreGoods(143));
  await move(world, removed, trip.id, 'returned');
  await davi.note(trip, edited, shortOf(edited, '9'));
  await davi.note(trip, removed);
  await davi.goOnline();

  const { id: driverId } = carrier.driver;
  const tower = (path, body) => ask('office', 'POST', `/tower/api${path}`, body);
  const { lat, lng, ...added } = stop(51, { invoices: numbered77(51) });
  await tower(`/trips/${trip.id}/deliveries`, {
    requestId: randomUUID(),
    ...added,
    pin: { lat, lng },
  });
  await tower(`/trips/${trip.id}/advances`, { id: randomUUID(), driverId, amount: '150' });
  await tower(`/conversations/${driverId}/messages`, { id: randomUUID(), body: 'One more stop' });
  await davi.goOnline();
  return trip;
};

/** Both phones end with no signal and with work of every kind unsent. */
export const unsentWork = async (world, { running, reassigned }) => {
  const { davi, bia } = world;
  const [lost, short, edited, shut, open] = running.deliveries.slice(5);
  davi.loseReplyTo('/delivery-notes');
  await davi.note(running, lost, { photos: [await davi.photo()] });
  const shortNote = await davi.note(running, short, {
    ...shortOf(short, '0'),
    photos: [await davi.photo()],
    stubs: [{ file: await davi.photo(), invoiceIds: [short.invoices[0].id] }],
  });
  await edit(world, edited, 'invoices', withMoreGoods(148));
  await davi.note(running, edited, { wantsAcceptance: true, phone: '21 99876-0003' });
  await davi.note(running, shut, ATTEMPT);
  await davi.save(
    handBackItem(running, shut),
    stopTapItem(running, open),
    loadCheckItem(running),
    startCorrectionItem(running, 12_210),
    problemItem(running, { isOver: true }),
    additionItem(running, shortNote, await davi.photo()),
    journeyItem(running, { type: 'rest' }),
    expenseItem(running, { category: 'meal', amount: '38.90' }, await davi.photo()),
    chatItem('Sem sinal aqui', await davi.photo()),
  );
  // Coming back to the app takes a position.
  [false, true].forEach(davi.device.foreground.set);
  await davi.leaveSignedDraft(running, open, {
    ...shortOf(open, '8'),
    receiverName: 'João Araújo',
    text: 'Two boxes wet',
    photos: [await davi.photo()],
  });

  await bia.goOnline();
  const next = bia.state().catalog.summaries.find(({ code }) => code === 'R-1');
  bia.loseReplyTo('/expenses');
  await bia.save(expenseItem(reassigned, { category: 'parking', amount: '8' }));
  for (const each of reassigned.deliveries) await bia.note(reassigned, each);
  await bia.save(endItem(reassigned, { odometer: 12_150 }), startItem(next, { odometer: 12_150 }));
};
