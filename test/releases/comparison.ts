import { randomUUID } from 'node:crypto';
import { Validator } from '@cfworker/json-schema';
import { expect } from 'vitest';
import type { Exchange } from './exchange';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const lineOf = ({ method, path }: Exchange) => `${method} ${path}`;

/**
 * A later release may add fields to an answer, reword a message and raise a revision, and expected times
 * follow the clock. `unstable` has further keys, or values.
 */
export const expectSameAnswer = (actual: Exchange, frozen: Exchange, unstable: string[] = []) => {
  const isUnstable = (key, value) =>
    ['revision', 'eta', ...unstable].includes(key) ||
    unstable.includes(value) ||
    (key === 'message' && typeof value === 'string');
  const reply = JSON.parse(JSON.stringify(frozen.reply), (key, value) =>
    isUnstable(key, value) ? undefined : value,
  );
  expect(actual, lineOf(frozen)).toMatchObject({ status: frozen.status, reply });
};

/** A release's app rejects a reply that lacks a field, or holds a value that it does not know. */
export const expectReadableBy = ({ replySchemas: { routes, error } }, exchange: Exchange) => {
  const line = lineOf(exchange);
  const [, ofRoute] =
    Object.entries(routes).find(([route]) =>
      new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}(\\?|$)`).test(line),
    ) ?? [];
  const message = routes['GET /chat/messages'].properties.messages.items;
  const ofSuccess =
    exchange.method === 'EMIT' ? { properties: { message }, required: ['id', 'message'] } : ofRoute;
  const validator = new Validator(exchange.status < 300 ? ofSuccess : error, {
    defaultDraft: '2020-12',
  });
  expect(validator.validate(exchange.reply).errors, line).toEqual([]);
};

/** Turns recorded requests into new ones: a client's ids are minted anew, and the server's learnt. */
export const createIdMap = () => {
  const ids = new Map<string, string>();
  const renew = id => ids.get(id) ?? ids.set(id, randomUUID()).get(id);
  const learn = (frozen, actual) => {
    if (typeof frozen === 'string' && frozen.match(UUID) && !ids.has(frozen))
      ids.set(frozen, actual);
    if (frozen && typeof frozen === 'object')
      for (const key of Object.keys(frozen)) learn(frozen[key], actual?.[key]);
  };
  return { learn, translate: value => JSON.parse(JSON.stringify(value).replace(UUID, renew)) };
};
