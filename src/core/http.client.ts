import {
  urlOf,
  type AnyInput,
  type InputOf,
  type ReplyOf,
  type Route,
} from '@haulnote/contract/core/route';
import type { GenericSchema } from 'valibot';
import type { RawReply, Signal } from './device.interface';
import { Failure, readReply } from './failure';
import type { Transport } from './transport';

export type JsonRoute = Route & { reply: GenericSchema };

export interface ServerConnection {
  serverUrl: string;
  transport: Transport;
  online: Signal;
}

const DEADLINE_MS = 30_000;

/** Makes one exchange, and tells a phone with no signal from a server that does not answer. */
export const exchange = async (
  online: Signal,
  send: () => Promise<RawReply>,
): Promise<RawReply> => {
  if (!online.get()) throw new Failure('offline');
  return send().catch(error => {
    if (error instanceof Failure) throw error;
    throw new Failure(online.get() ? 'unreachable' : 'offline');
  });
};

export const callServer = async <R extends JsonRoute>(
  { serverUrl, transport, online }: ServerConnection,
  route: R,
  input: InputOf<R>,
  headers: Record<string, string> = {},
): Promise<ReplyOf<R>> => {
  const request = {
    method: route.method,
    url: serverUrl + urlOf(route, input),
    headers,
    body: (input as AnyInput).body,
    deadlineMs: DEADLINE_MS,
  };
  return readReply(
    route.reply,
    await exchange(online, () => transport.send(request)),
  ) as ReplyOf<R>;
};
