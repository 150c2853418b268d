import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface SentSms {
  to: string;
  text: string;
}

export interface LocalGateway {
  url: string;
  /** Oldest first. */
  sent: SentSms[];
  stop(): void;
}

/** An SMS gateway that delivers nothing: a POST keeps the message, and a GET lists those kept. */
export const startLocalGateway = async (
  statusFor: (message: SentSms) => number | Promise<number> = () => 202,
): Promise<LocalGateway> => {
  const sent: SentSms[] = [];
  const server = createServer(async (request, response) => {
    if (request.method === 'GET') return response.end(JSON.stringify(sent));
    const message = (await json(request).catch(() => null)) as SentSms | null;
    if (message) sent.push(message);
    return response.writeHead(message ? await statusFor(message) : 400).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    sent,
    stop: () => server.close().closeAllConnections(),
  };
};
