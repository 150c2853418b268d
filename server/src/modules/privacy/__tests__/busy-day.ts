import { createHash, randomUUID } from 'node:crypto';
import { updateDriver } from '@haulnote/contract/accounts/driver.route';
import { updateCustomer } from '@haulnote/contract/customers/customer.route';
import { listSites, updateSite } from '@haulnote/contract/customers/site.route';
import { requestAcceptance } from '@haulnote/contract/deliveries/delivery.route';
import { closeDeviation } from '@haulnote/contract/deviations/deviation.route';
import { checkIn } from '@haulnote/contract/closing/closing.route';
import {
  correctExpense,
  getExpense,
  reviewExpense,
} from '@haulnote/contract/expenses/review.route';
import { correctLogbook } from '@haulnote/contract/journey/logbook.route';
import { createLoadCheck } from '@haulnote/contract/loading/load-check.route';
import { getMedia } from '@haulnote/contract/media/media.route';
import { makeNoteStand } from '@haulnote/contract/planning/stop.route';
import { createAdvance } from '@haulnote/contract/settlement/settlement.route';
import { createTrackingLink } from '@haulnote/contract/tracking/tracking.route';
import { vi } from 'vitest';
import { drawSignature } from '../../../../../dev/demo/pictures';
import { linkIn } from '../../../../../test/support/acceptance';
import { replyTo, sendChat } from '../../../../../test/support/chat';
import { closingActions } from '../../../../../test/support/closing-actions';
import { editOf } from '../../../../../test/support/edits';
import { csvOf, rowOf } from '../../../../../test/support/import-files';
import { createImporter } from '../../../../../test/support/importer';
import { loadCheckBody } from '../../../../../test/support/load-checks';
import { officeActions } from '../../../../../test/support/office-actions';
import { makePack } from '../../../../../test/support/packs';
import { DEPOT, plannerOf } from '../../../../../test/support/planner';
import { minutesFromNow, report } from '../../../../../test/support/points';
import { now } from '../../../../../test/support/records';
import { connectSocket } from '../../../../../test/support/socket';
import { stopActions } from '../../../../../test/support/stop-actions';
import { importerOf } from '../../imports/registers/__tests__/register-importer';

/** How each person is looked for, and what must be nowhere once they are erased. */
export const PEOPLE = {
  receiver: {
    typed: 'zuleica brandao',
    details: ['Zuleica', 'Brandão', '48.291.736', '99731-4682'],
  },
  contact: {
    typed: '+55 21 98642-9753',
    details: ['98642-9753', 'Heloísa', 'heloisa@padaria.example'],
  },
  site: { typed: 'casimiro', details: ['Casimiro', 'Travessa dos Colibris', '97531-8642'] },
  customer: {
    typed: '52998224725',
    details: [
      'Iracema',
      'Quintanilha',
      '529.982.247-25',
      '99817-2635',
      'Jabuticabeiras',
      '22.913579',
      'portão azul',
      'Teobaldo',
    ],
  },
  driver: {
    typed: 'wanderlei',
    details: ['Wanderlei', 'Vasconcelos', 'Wandeco', '73619284055', '99264-7351', '22.924681'],
  },
  operator: { typed: 'gumercinda', details: ['Gumercinda', 'Albuquerque'] },
};

/** Everybody, as others would type them. */
const GOSSIP =
  'ZULEICA BRANDAO (482917365, 21997314682) took it for Iracema Quintanilha, 529982247-25. Ring 99817-2635, +55 (21) 98642 9753, Chácara do Casimiro, Gumercinda Albuquerque, wanderlei vasconcelos.';

const DRIVERS_PLACE = { lat: -22.924681, lng: -42.82 };

const BAKERY = { Customer: 'Padaria Aurora', 'Tax id': '11.222.333/0001-81' };

const ROWS = [
  rowOf(1, {
    Customer: 'Iracema Quintanilha',
    'Tax id': '529.982.247-25',
    Phone: '(21) 99817-2635',
    Address: 'Rua das Jabuticabeiras, 77',
    Latitude: -22.913579,
    'Access key': '',
    Instructions: 'Portão azul',
    'E-mail': 'iracema@casa.example',
  }),
  rowOf(2, {
    ...BAKERY,
    Phone: '21 98642-9753',
    Instructions: 'Ask for Heloísa',
    'E-mail': 'heloisa@padaria.example',
  }),
  rowOf(3, {
    ...BAKERY,
    Customer: 'Chácara do Casimiro',
    Address: 'Travessa dos Colibris, 9',
    Phone: '21975318642',
  }),
  rowOf(4, { Instructions: GOSSIP }),
].map(row => ({ ...row, Trip: '', Plate: '', 'Planned start': '' }));

export const DAYS_FILE = csvOf(ROWS, 'Iracema Quintanilha.csv');

/** Imports the sheets of drivers and of sites, and gives their reports. */
export const importRegisters = async admin => [
  await importerOf(admin, 'drivers', 'Motorista;CNH;Celular').commit([
    'Wanderlei Vasconcelos;73619284055;21 99264-7351',
  ]),
  await importerOf(admin, 'sites', 'Cliente;CNPJ;Endereço;Telefone;Instruções').commit(
    [0, 1, 3].map(row =>
      ['Customer', 'Tax id', 'Address', 'Phone', 'Instructions']
        .map(title => ROWS[row][title])
        .join(';'),
    ),
  ),
];

/** A day on which six people come up in every kind of record. */
export const playBusyDay = async (server, gateway) => {
  const carrier = await createImporter(server);
  const { admin, readTrip } = carrier;
  const operator = await carrier.addStaff('operator', 'Gumercinda Albuquerque');
  const driver = await carrier.addDriver({
    name: 'Wandeco Vasconcelos',
    licenceNumber: '73619284055',
  });
  await admin.call(
    updateDriver,
    editOf({ ...driver, mobile: '' }, { name: 'Wanderlei Vasconcelos', mobile: '21 99264-7351' }),
  );
  const [stops, office] = [stopActions(operator), officeActions(operator.call)];

  const pictures = {
    receiver: [],
    contact: [],
    site: [],
    customer: [],
    driver: [],
    operator: [],
    nobody: [],
  };
  let seed = 10;
  const pictureOf = async (person, uploader = driver) => {
    const bytes = await drawSignature(seed++);
    const storageKey = await uploader.upload(bytes);
    await (
      await admin.fetch(getMedia, { params: { storageKey }, query: { size: 'thumbnail' } })
    ).arrayBuffer();
    pictures[person].push(createHash('sha256').update(bytes).digest('hex'));
    return storageKey;
  };

  await carrier.commit([DAYS_FILE]);
  await importRegisters(admin);
  const planner = plannerOf(server, carrier);
  await server.services.db
    .insertInto('planSettings')
    .values({
      companyId: carrier.companyId,
      depotLat: DEPOT.lat,
      depotLng: DEPOT.lng,
      startTime: '07:00',
      workMinutes: 600,
      stopMinutes: 10,
    })
    .execute();
  await planner.suggest();
  const { id: tripId } = await carrier.addTrip({ stops: 0, driverId: driver.id });
  await stops.move(
    (await planner.stops()).map(({ id }) => ({ id, tripId: null })),
    { tripId },
    GOSSIP,
  );
  const stopWith = async number =>
    (await readTrip({ id: tripId })).deliveries.find(
      ({ invoices }) => invoices[0].number === number,
    );
  await stops.edit(await stopWith('1001'), ({ invoices: [invoice] }) => ({
    invoices: [{ ...invoice, remark: 'For Iracema' }],
  }));
  await stops.edit(
    await stopWith('1004'),
    ({ invoices: [invoice] }) => ({ invoices: [{ ...invoice, remark: GOSSIP }] }),
    GOSSIP,
  );
  const trip = await readTrip({ id: tripId });
  const [home, bakery, farm, shop] = ['1001', '1002', '1003', '1004'].map(number =>
    trip.deliveries.find(({ invoices }) => invoices[0].number === number),
  );
  await operator.call(createAdvance, {
    params: trip,
    body: { id: randomUUID(), driverId: driver.id, amount: '50', note: GOSSIP },
  });
  const { url: trackingUrl } = await admin.call(createTrackingLink, { params: home });

  await driver.call(createLoadCheck, { body: loadCheckBody(trip, [home, farm, shop]) });
  await driver.start(trip, { ...DRIVERS_PLACE, at: minutesFromNow(-3) });
  await report(driver, trip, { at: now(), ...DRIVERS_PLACE });
  await driver.log(trip, { note: GOSSIP, ...DRIVERS_PLACE });
  await driver.reportProblem(trip, DRIVERS_PLACE);
  const expense = await driver.spend(trip, { note: GOSSIP, receiptKey: await pictureOf('driver') });
  const socket = await connectSocket(server.url, driver);
  await sendChat(socket, { body: GOSSIP, mediaKey: await pictureOf('driver') });
  await replyTo(operator, driver, GOSSIP, { mediaKey: await pictureOf('driver', operator) });
  await replyTo(operator, carrier.driver, GOSSIP);

  const sign = async (stop, person, fields) =>
    driver.note(stop, {
      outcome: 'delivered',
      occurrenceCode: null,
      tripId,
      seenEditedAt: stop.editedAt,
      signatureKey: await pictureOf(person),
      ...fields,
    });
  const idCard = await pictureOf('receiver');
  const signed = await sign(bakery, 'receiver', {
    receiverName: 'Zuleica Brandão',
    receiverDoc: '48.291.736-5',
    acceptancePhone: '+5521997314682',
    attachments: [{ id: idCard, kind: 'file', storageKey: idCard, name: 'rg-zuleica.png' }],
    invoices: [{ id: bakery.invoices[0].id, stubKey: await pictureOf('receiver') }],
  });
  await driver.call(requestAcceptance, {
    params: signed,
    body: { id: randomUUID(), phone: '+5521997314682' },
  });
  await vi.waitUntil(() => gateway.sent.length > 0, 20_000);
  await office.attach(signed, await pictureOf('receiver', operator), bakery.invoices);
  const doorstep = await pictureOf('customer');
  await sign(home, 'customer', {
    attachments: [{ id: doorstep, kind: 'photo', storageKey: doorstep }],
    outcome: 'partial',
    occurrenceCode: '35',
    items: [{ id: home.invoices[0].items[0].id, deliveredQuantity: '6' }],
    receiverName: 'Teobaldo Quintanilha',
    text: 'Left at the portão azul',
  });
  await office.record(farm, { receiverName: 'Casimiro', reason: GOSSIP });
  await stops.move([shop], 'returned', GOSSIP);
  const late = await sign(shop, 'nobody', { receiverName: 'Rita Lobo', text: GOSSIP });
  await operator.call(makeNoteStand, { params: shop, body: { noteId: late.id, reason: GOSSIP } });
  await driver.end(trip, DRIVERS_PLACE);

  await office.correct(await readTrip(trip), { endOdometer: 12_090 });
  await operator.call(correctLogbook, {
    params: driver,
    body: {
      id: randomUUID(),
      tripId,
      replacesId: null,
      type: 'driving_start',
      at: minutesFromNow(-2),
      reason: GOSSIP,
    },
  });
  const readExpense = () => operator.call(getExpense, { params: expense });
  const spent = await readExpense();
  await operator.call(
    correctExpense,
    editOf(spent, { ...spent, note: 'Toll', reviewComment: GOSSIP }),
  );
  await operator.call(
    reviewExpense,
    editOf(await readExpense(), { reviewStatus: 'rejected', reviewComment: GOSSIP }),
  );
  const closing = closingActions(operator, trip);
  await operator.call(checkIn, {
    params: trip,
    body: {
      lines: [{ key: (await closing.line('1001')).key, from: null, to: ['3'] }],
      comment: GOSSIP,
    },
  });
  await closing.send('1001', 'to_shipper');
  const open = (await carrier.deviations()).find(({ closedAt }) => !closedAt);
  await operator.call(closeDeviation, { params: open, body: { comment: GOSSIP } });
  const pack = await makePack(operator, {
    shipperId: (await server.services.db.selectFrom('shippers').select('id').executeTakeFirst()).id,
  });

  // Blanking a record only moves its details to the audit trail.
  await admin.call(updateCustomer, editOf(home.customer, { phone: '', email: null }));
  const { rows: sites } = await admin.call(listSites, { params: bakery.customer });
  await admin.call(
    updateSite,
    editOf(
      sites.find(({ id }) => id === bakery.siteId),
      { phone: '', email: null, instructions: null },
    ),
  );

  return {
    ...carrier,
    trip,
    home,
    bakery,
    shop,
    pack,
    pictures,
    trackingUrl,
    formerDriver: driver,
    operator,
    acceptanceUrl: linkIn(gateway.sent[0], server),
  };
};
