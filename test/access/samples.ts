import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { MODULES } from '../../server/src/modules';

export const ROUTES = MODULES.flatMap(module => module.endpoints ?? []).map(({ route }) => route);

export const SOCKET_EVENTS = MODULES.flatMap(module => module.socketEvents ?? []);

export const named = routes => routes.map(route => [`${route.method} ${route.path}`, route]);

/** Which of a world's records an `id` means, by the path segment or the field above it. */
const ID_MEANINGS = {
  trips: 'tripId',
  deliveries: 'deliveryId',
  stops: 'deliveryId',
  'delivery-notes': 'noteId',
  invoices: 'invoiceId',
  packs: 'packId',
  'map-regions': 'regionId',
  'map-extracts': 'extractId',
  expenses: 'expenseId',
  advances: 'advanceId',
  payments: 'paymentId',
  deviations: 'deviationId',
  drivers: 'driverId',
  conversations: 'driverId',
  accounts: 'spareId',
  operators: 'spareId',
  customers: 'customerId',
  people: 'customerId',
  sites: 'siteId',
  shippers: 'shipperId',
  vehicles: 'vehicleId',
  'occurrence-types': 'occurrenceCode',
  'company-keys': 'keyId',
  tasks: 'taskId',
};

// A pin out at sea would be refused before its route did anything.
const PLACE = { lat: -22.92, lng: -42.82 };

const plainValues = () => [
  1,
  true,
  '10',
  'long enough',
  'BR',
  'BRL',
  'America/Sao_Paulo',
  '+5521998765432',
  `${randomUUID()}@sample.example`,
  '2027-01',
  '2027-01-07',
  '08:00',
  '16-23446-38505',
  new Date().toISOString(),
];

/** A value that the schema accepts. `idOf` gives the record that each reference names. */
export const sampleOf = (schema, idOf, path = []) => {
  const [name = '', parent] = path.toReversed();
  if (schema.wrapped) return name === 'after' ? undefined : sampleOf(schema.wrapped, idOf, path);
  if (schema.entries)
    return Object.fromEntries(
      Object.entries(schema.entries).map(([key, entry]) => [
        key,
        sampleOf(entry, idOf, [...path, key]),
      ]),
    );
  if (schema.item) return [sampleOf(schema.item, idOf, path)];
  if (schema.options)
    return schema.type === 'picklist' ? schema.options[0] : sampleOf(schema.options[0], idOf, path);

  const meaning =
    name === 'id'
      ? ID_MEANINGS[parent]
      : name.replace(/^(signature|receipt|media)Key$/, 'storageKey');
  return [idOf(meaning), schema.literal, PLACE[name], ...plainValues(), randomUUID(), {}].find(
    value => value !== undefined && v.is(schema, value),
  );
};

export const inputOf = (route, idOf) => {
  const collection = /([\w-]+)\/:id/.exec(route.path)?.[1];
  if (collection && !ID_MEANINGS[collection])
    throw new Error(`Give the world a record for /${collection}/:id`);
  return Object.fromEntries(
    ['params', 'query', 'body']
      .filter(part => route[part])
      .map(part => [part, sampleOf(route[part], idOf, part === 'params' ? [collection] : [])]),
  );
};
