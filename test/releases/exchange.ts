import { uploadForm } from '../../dev/api-client';
import { connectSocket } from '../support/socket';

/** A request as it crossed the wire, in no terms of the present code, and who sent it. */
export interface WireRequest {
  caller: string;
  /** `EMIT` is a socket event, named by `path`. */
  method: string;
  path: string;
  body?: unknown;
  upload?: { id: string; base64: string };
}

export interface Exchange extends WireRequest {
  status: number;
  reply: unknown;
}

const emit = async (url, headers, { path, body }) => {
  const socket = await connectSocket(url, { token: headers.authorization.split(' ')[1] });
  const reply = await new Promise(resolve => socket.once('chat:ack', resolve).emit(path, body));
  socket.close();
  return { status: reply.error?.status ?? 200, reply };
};

/** Gives a way to send requests to a server, each with its caller's headers. */
export const senderTo =
  (url: string, headersByCaller) =>
  async ({ caller, method, path, body, upload }: WireRequest): Promise<Exchange> => {
    const request = { caller, method, path, body, upload };
    const headers = headersByCaller[caller];
    if (method === 'EMIT') return { ...request, ...(await emit(url, headers, request)) };
    const response = await fetch(url + path, {
      method,
      headers: { ...headers, ...(body && { 'content-type': 'application/json' }) },
      body: upload
        ? uploadForm(Buffer.from(upload.base64, 'base64'), upload.id)
        : JSON.stringify(body),
    });
    return { ...request, status: response.status, reply: await response.json() };
  };
