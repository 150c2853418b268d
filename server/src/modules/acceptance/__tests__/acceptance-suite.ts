import { randomUUID } from 'node:crypto';
import { requestAcceptance } from '@haulnote/contract/deliveries/delivery.route';
import { afterAll, expect } from 'vitest';
import { startLocalGateway } from '../../../../../dev/sms-gateway';
import { linkIn, PUBLIC_URL } from '../../../../../test/support/acceptance';
import { createCarrier } from '../../../../../test/support/carrier';
import { serverForSuite } from '../../../../../test/support/suite';

let phoneCount = 0;

export const newPhone = () => `+55219${String(++phoneCount).padStart(8, '0')}`;

export const open = async link => (await fetch(link)).text();

export const answer = async (link, given) =>
  (await fetch(link, { method: 'POST', body: new URLSearchParams({ answer: given }) })).text();

/** A server with a local gateway, whose answer to a number can be set. */
export const serverWithGateway = async () => {
  const gatewayAnswers = new Map<string, () => number | Promise<number>>();
  const gateway = await startLocalGateway(({ to }) => gatewayAnswers.get(to)?.() ?? 202);
  const logs: string[] = [];
  const server = await serverForSuite(
    { SMS_GATEWAY_URL: gateway.url, PUBLIC_URL, LOG_LEVEL: 'debug' },
    { write: line => logs.push(line) },
  );
  afterAll(gateway.stop);

  /** A delivered stop, whose receiver has a number of their own. */
  const arrange = async (company = {}, noteFields = _stop => ({})) => {
    const carrier = await createCarrier(server, company);
    const trip = await carrier.addTrip();
    const [stop] = trip.deliveries;
    const phone = newPhone();
    await carrier.driver.start(trip);
    const { id } = await carrier.driver.note(stop, {
      outcome: 'delivered',
      occurrenceCode: null,
      acceptancePhone: phone,
      ...noteFields(stop),
    });
    const note = async () => (await carrier.readTrip(trip)).deliveries[0].notes[0];
    const request = (fields = {}, driver = carrier.driver, noteId = id) =>
      driver.attempt(requestAcceptance, {
        params: { id: noteId },
        body: { id: randomUUID(), phone, ...fields },
      });
    const sent = () => gateway.sent.filter(({ to }) => to === phone);
    const messageBecomes = state =>
      expect.poll(async () => (await note()).acceptanceMessage).toBe(state);
    const sendLink = async () => {
      await request();
      await messageBecomes('sent');
      return linkIn(sent().at(-1), server);
    };
    return { ...carrier, trip, phone, note, request, sent, messageBecomes, sendLink };
  };

  return { server, services: server.services, gateway, gatewayAnswers, logs, arrange };
};
