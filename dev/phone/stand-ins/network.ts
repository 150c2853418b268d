import { networkTransport, type Transport } from '../../../src/core/transport';

export const PROXY_URL = `${window.location.origin}/api`;

/** An invitation names the server's own port, which a phone may call and a browser may not. */
const throughProxy = (url: string): string => {
  const { origin, hostname, port } = new URL(url, window.location.href);
  const isLocalServer = hostname === window.location.hostname && port !== window.location.port;
  return isLocalServer ? url.replace(origin, PROXY_URL) : url;
};

export const proxied = <Call extends { url: string }>(call: Call): Call => ({
  ...call,
  url: throughProxy(call.url),
});

export const transport: Transport = {
  send: request => networkTransport.send(proxied(request)),
  openSocket: (server, options) => {
    const { origin, pathname } = new URL(throughProxy(server + options.path));
    return networkTransport.openSocket(origin, { ...options, path: pathname });
  },
};
