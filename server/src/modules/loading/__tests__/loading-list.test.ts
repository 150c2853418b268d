import { expect, test } from 'vitest';
import { createCarrier } from '../../../../../test/support/carrier';
import { openPdf } from '../../../../../test/support/pdf';
import { plannedStop } from '../../../../../test/support/records';
import { serverForSuite } from '../../../../../test/support/suite';

const server = await serverForSuite();

const stopWith = (n, figures) => ({
  ...plannedStop(n),
  invoices: [{ ...plannedStop(n).invoices[0], ...figures }],
});

const print = ({ admin }, { id }, query = '') =>
  fetch(`${server.url}/tower/api/trips/${id}/loading-list?${query}`, { headers: admin.headers });

test('the list runs from the last stop to the first, and says what its totals lack', async () => {
  const carrier = await createCarrier(server);
  const trip = await carrier.addTrip({
    deliveries: [
      stopWith(1, { weightKg: '1200.5', volumes: 4 }),
      stopWith(2, { volumes: 3 }),
      stopWith(3, { weightKg: '400', volumes: 2 }),
    ],
  });
  const { text } = await openPdf(await print(carrier, trip));
  expect(text).toMatch(/^Transportes Serra Mar Loading list/);
  expect(text).toContain(
    '3 Customer 3 1003 2 400 2 Customer 2 1002 3 not given 1 Customer 1 1001 4 1,200.5 Total 9 at least 1,600.5',
  );
  expect(text).toContain('1 invoice gives no weight');
  expect(text).toContain('above the vehicle’s capacity');
});

test('several trips print together, each page with its trip and its headings', async () => {
  const carrier = await createCarrier(server);
  const [long, empty] = [await carrier.addTrip({ stops: 45 }), await carrier.addTrip({ stops: 0 })];
  const { text } = await openPdf(
    await print(carrier, long, `otherTripIds=${empty.id}&language=pt`),
  );
  expect(text).toMatch(
    /T-1 · 2 Parada Cliente Nota fiscal .* Total sem dado sem dado .* T-2 · 1 .* nada a carregar/,
  );
});

test('another company’s trip cannot be slipped in', async () => {
  const [ours, theirs] = [await createCarrier(server), await createCarrier(server)];
  const query = `otherTripIds=${(await theirs.addTrip()).id}`;
  expect((await print(ours, await ours.addTrip(), query)).status).toBe(404);
});
