import axios from 'axios';
import { io, type ManagerOptions, type Socket, type SocketOptions } from 'socket.io-client';
import type { RawReply, Transfer } from './device.interface';

export interface HttpRequest extends Transfer {
  method: string;
  body?: unknown;
}

/** The wire. `send` resolves for any status, and rejects when no answer comes. */
export interface Transport {
  send(request: HttpRequest): Promise<RawReply>;
  openSocket(origin: string, options: Partial<ManagerOptions & SocketOptions>): Socket;
}

export const networkTransport: Transport = {
  send: async ({ method, url, headers, body, deadlineMs }) => {
    const { status, data } = await axios.request<string>({
      method,
      url,
      headers,
      data: body,
      timeout: deadlineMs,
      responseType: 'text',
      validateStatus: null,
    });
    return { status, text: data };
  },
  openSocket: io,
};
