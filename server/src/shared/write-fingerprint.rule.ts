import { partsOfSchema } from '@haulnote/contract/core/schema-parts.util';
import type { GenericSchema } from 'valibot';
import { digest } from '../core/access/secrets';
import { firstReleaseFingerprintOf } from './first-release-fingerprint.rule';

export interface ClientWrite {
  /** Minted by the client. */
  id: string;
  /** The route's path or the socket event's name, and the schema that parsed `body`. */
  route: { path: string; body?: GenericSchema };
  /** The trip, stop, note or driver that the request names outside its body. */
  targetId?: string;
  body: object;
}

export interface Fingerprinted {
  fingerprint: string;
  /** `Fields` as JSON. Null for a write that release 1.0.0 stored. */
  knownFields: string | null;
}

/** An object's field names, each with the fields of its own value. A plain value has none. */
interface Fields {
  [name: string]: Fields;
}

const fieldsOf = (schema: GenericSchema): Fields => {
  const { item, entries = {} } = partsOfSchema(schema);
  if (item) return fieldsOf(item);
  return Object.fromEntries(Object.entries(entries).map(([name, each]) => [name, fieldsOf(each)]));
};

const isBlank = (value: unknown): boolean =>
  Array.isArray(value) ? value.length === 0 : !value && value !== 0;

/** Only these fields, in their order. A blank field is the same as one that was left out. */
const contentOf = (value: unknown, fields: Fields): unknown => {
  if (Array.isArray(value)) return value.map(each => contentOf(each, fields));
  if (!value || Object.keys(fields).length === 0) return value;
  return Object.entries(fields).flatMap(([name, inner]) => {
    const field = (value as Record<string, unknown>)[name];
    return isBlank(field) ? [] : [[name, contentOf(field, inner)]];
  });
};

const digestOver = ({ route, targetId, body }: ClientWrite, fields: Fields): string =>
  digest(JSON.stringify([route.path, targetId, contentOf(body, fields)]));

export const fingerprintOf = (write: ClientWrite): Fingerprinted => {
  const fields = write.route.body ? fieldsOf(write.route.body) : {};
  return { fingerprint: digestOver(write, fields), knownFields: JSON.stringify(fields) };
};

/** Only the fields known to the server that took the first write count, since it dropped any other. */
export const isRetryOf = (
  write: ClientWrite,
  { fingerprint, knownFields }: Fingerprinted,
): boolean =>
  fingerprint ===
  (knownFields === null
    ? firstReleaseFingerprintOf(write.route.path, write.body, write.targetId)
    : digestOver(write, JSON.parse(knownFields)));
