import { createCompanyKey } from '@haulnote/contract/erp/company-key.route';
import * as v from 'valibot';
import { describe, expect, onTestFinished, test } from 'vitest';
import { MODULES } from '../../server/src/modules';
import { checkDraft } from '../../src/modules/deliveries/draft/draft-check.rule';
import { toOutboxItems } from '../../src/modules/deliveries/draft/draft-items.rule';
import { withRevisionFound } from '../../src/modules/deliveries/draft/draft-revision.rule';
import { createCarrier } from '../support/carrier';
import { now } from '../support/records';
import { createIdMap, expectReadableBy, expectSameAnswer } from './comparison';
import { senderTo } from './exchange';
import { RELEASES, upgradePhone, upgradeServer } from './release';

// These depend on when a record arrives, and on the server's SMS gateway.
const SET_ON_ARRIVAL = ['receivedAt', 'sentAt', 'acceptanceMessage', 'acceptanceExpiresAt'];

const codesOf = ({ reply }) => reply.trips.map(({ code }) => code).sort();

/** Gives every request body a field with a default until the test ends, as a later release might. */
const addFieldToEveryBody = () => {
  const routes = MODULES.flatMap(({ endpoints = [] }) => endpoints.map(({ route }) => route));
  for (const entries of routes.flatMap(({ body }) => body?.entries ?? [])) {
    entries.addedLater = v.optional(v.string(), 'default');
    onTestFinished(() => delete entries.addedLater);
  }
};

describe.each(RELEASES)('after an upgrade from $version', release => {
  const { answers, phones, requests } = release;
  const writes = [...requests.plainTrip, ...requests.rest].filter(({ method }) => method !== 'GET');

  // The server mints the id of a rest when its note arrives.
  const restIdsIn = exchanges =>
    exchanges
      .flatMap(({ reply }) => reply.deliveries ?? [])
      .flatMap(({ id, restOfId }) => (restOfId ? id : []));
  const idsOfNewRests = restIdsIn(answers.drained).filter(
    id => !restIdsIn(answers.stored).includes(id),
  );

  const expectAnswers = async (server, exchanges, unstable?) => {
    expect(exchanges).not.toEqual([]);
    for (const frozen of exchanges) {
      const actual = await server.send(frozen);
      expectSameAnswer(actual, frozen, unstable);
      if (frozen.caller !== 'office') expectReadableBy(release, actual);
    }
  };

  const drain = async (frozen, server) => {
    const phone = await upgradePhone(frozen, server.url);
    await phone.goOnline();
    expect(phone.unsentIds()).toEqual([]);
    await phone.close();
  };

  test('the database opens whole, with its media byte for byte, and gives proofs', async () => {
    const server = await upgradeServer(release);
    await expectAnswers(server, answers.stored);

    for (const { caller, upload, reply } of writes.filter(write => write.upload)) {
      const bytes = await server.download(caller, `/media/${reply.storageKey}`);
      expect(bytes.toString('base64')).toBe(upload.base64);
    }
    const driven = answers.stored.filter(
      ({ caller, reply }) => caller === 'erp' && reply.resolvedCount,
    );
    expect(driven).not.toEqual([]);
    for (const { reply: trip } of driven) {
      const proof = await server.download('office', `/tower/api/trips/${trip.id}/proof`);
      expect(proof.toString('latin1')).toMatch(/^%PDF-.*\/Subtype \/Image.*%%EOF/s);
    }
  });

  test('each stored write, sent again, gets its first answer and changes nothing', async () => {
    const server = await upgradeServer(release);
    await expectAnswers(
      server,
      writes.filter(({ caller }) => caller !== 'erp'),
    );
    await expectAnswers(server, answers.stored);
  });

  test('a stored write is a retry with fields that its server lacked, but not with other content', async () => {
    const server = await upgradeServer(release);
    addFieldToEveryBody();
    const changes = {
      odometer: 1,
      outcome: 'attempted',
      phone: '+5521998769999',
      at: now(),
      amount: '1.23',
      body: 'Other words',
      addressText: 'Another street',
      receiverName: 'Someone else',
    };
    for (const frozen of writes.filter(({ body }) => body?.id ?? body?.requestId)) {
      const resend = added => server.send({ ...frozen, body: { ...frozen.body, ...added } });
      expect((await resend({ addedLater: 0 })).status).toBe(400);
      for (const addedLater of [undefined, 'default', 'dropped at first'])
        expectSameAnswer(await resend({ addedLater }), frozen);

      const applicable = Object.entries(changes).filter(
        ([name, value]) => name in frozen.body && frozen.body[name] !== value,
      );
      expect(applicable, frozen.path).not.toEqual([]);
      for (const [name, value] of applicable) {
        const { reply } = await resend({ [name]: value });
        expect((reply.error ?? reply).code, `${frozen.path} ${name}`).toBe('id_reused');
      }
    }
  });

  test('each outbox drains exactly once, and the ERP can repeat its trips', async () => {
    const server = await upgradeServer(release);
    // The second round is a phone that was killed before it could note any progress.
    for (const frozen of [...phones, ...phones]) await drain(frozen, server);
    await expectAnswers(server, answers.drained, [...SET_ON_ARRIVAL, 'leftAt', ...idsOfNewRests]);

    for (const { tripId, at, lat, lng } of phones.flatMap(({ unsentPoints }) => unsentPoints)) {
      const path = `/tower/api/trips/${tripId}/track`;
      const { reply } = await server.send({ caller: 'office', method: 'GET', path });
      expect(reply.points.filter(point => point.at === at)).toMatchObject([{ lat, lng }]);
    }
    await expectAnswers(server, answers.erpRepeats, ['warnings']);
  });

  test('with no signal a phone shows its trips and its work, and saves its signed draft', async () => {
    const server = await upgradeServer(release);
    for (const frozen of phones) {
      const phone = await upgradePhone(frozen, server.url);
      expect(phone.unsentIds()).toEqual(frozen.unsentIds);
      for (const shown of frozen.shownTrips) expect(await phone.shownTrip(shown.id)).toEqual(shown);

      for (const { key, tripId, deliveryId, draft: typed } of frozen.noteDrafts) {
        const setting = phone.noteSetting(tripId, deliveryId);
        const draft = withRevisionFound(phone.state().drafts.byKey[key], setting.delivery, 'en');
        expect(draft).toMatchObject(typed);
        expect(checkDraft(draft, setting)).toEqual({});
        const stamp = { at: now(), lat: null, lng: null };
        await phone.workspace().outbox.save(toOutboxItems(draft, setting, stamp));
        await phone.goOnline();

        const { reply } = await server.send({
          caller: 'erp',
          method: 'GET',
          path: `/erp/trips/${tripId}`,
        });
        const { notes, invoices } = reply.deliveries.find(({ id }) => id === deliveryId);
        const { id, outcome, text, receiverName, signature, photos, quantities } = typed;
        expect(notes).toMatchObject([{ id, outcome, text, receiverName, flag: null }]);
        for (const item of invoices.flatMap(({ items }) => items))
          expect(Number(item.deliveredQuantity)).toBe(Number(quantities[item.id]));
        const keys = [notes[0].signatureKey, ...notes[0].attachments.map(file => file.storageKey)];
        const files = await Promise.all(
          keys.map(each => server.download('erp', `/erp/media/${each}`)),
        );
        expect(files.map(bytes => bytes.toString('base64'))).toEqual(
          [signature, ...photos].map(({ path }) => frozen.documents[path]),
        );
      }
    }
  });

  test('an ERP’s cursors carry on: nothing is passed over, and nothing comes twice', async () => {
    const server = await upgradeServer(release);
    const follow = ({ reply }) =>
      server.send({ caller: 'erp', method: 'GET', path: `/erp/changes?after=${reply.cursor}` });
    let page;
    for (const frozen of answers.feed) {
      page = await server.send(frozen);
      expectReadableBy(release, page);
      expect(codesOf(page), frozen.path).toEqual(codesOf(frozen));
    }
    expect(codesOf(await follow(page))).toEqual([]);

    await drain(phones[0], server);
    // A corrected odometer also changes the trip that waits for that vehicle.
    const correctsOdometer = phones[0].storedKinds?.includes('start_correction');
    const changed = phones[0].shownTrips.filter(
      ({ status }) => status === 'in_progress' || (correctsOdometer && status === 'available'),
    );
    expect(codesOf(await follow(page))).toEqual(changed.map(({ code }) => code).sort());
  });

  test('its app and an ERP run a new trip, and can read every reply', async () => {
    const server = await upgradeServer(release);
    const { driver, admin } = await createCarrier(server);
    const { secret } = await admin.call(createCompanyKey, { body: { name: 'ERP' } });
    const headers = { erp: { authorization: `Bearer ${secret}` } };
    const send = async request => {
      const exchange = await senderTo(server.url, headers)(request);
      expectReadableBy(release, exchange);
      expect(exchange.status, JSON.stringify(exchange.reply)).toBeLessThan(300);
      return exchange;
    };
    const post = async (path, body) => (await send({ method: 'POST', path, body })).reply;

    const first = await post('/auth/login', { email: driver.email, password: driver.password });
    const { token, refreshToken } = await post('/auth/refresh', {
      refreshToken: first.refreshToken,
    });
    headers.davi = { authorization: `Bearer ${token}`, 'x-phone-time': now() };
    const ids = createIdMap();
    for (const { reply, ...request } of requests.plainTrip.filter(
      ({ caller }) => caller in headers,
    )) {
      const actual = await send(ids.translate(request));
      ids.learn(reply, actual.reply);
      expectSameAnswer(actual, ids.translate({ ...request, reply }), [
        ...SET_ON_ARRIVAL,
        'warnings',
      ]);
    }

    const read = async path => (await send({ caller: 'davi', method: 'GET', path })).reply;
    const [{ id }] = await read('/trips');
    const frozen = answers.stored.find(({ path }) => ids.translate(path) === `/trips/${id}`).reply;
    const resultsOf = trip => [trip.status, ...trip.deliveries.map(({ status }) => status)];
    expect(resultsOf(await read(`/trips/${id}`))).toEqual(resultsOf(frozen));
    await Promise.all(['/health', '/me', '/occurrence-types', '/chat/messages'].map(read));
    await post('/auth/logout', { refreshToken });
  });
});
