import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** A way to PostgreSQL that can fall silent. `startups` holds each connection's first packet. */
export const startDatabaseProxy = async (databaseUrl: string) => {
  const url = new URL(databaseUrl);
  const database = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets = new Set<Socket>();
  const startups: Buffer[] = [];
  let isPaused = false;

  const forward = (from: Socket, to: Socket) => {
    sockets.add(from);
    from.on('data', bytes => to.write(bytes)).on('error', () => {});
    from.on('close', () => sockets.delete(from) && to.destroy());
    if (isPaused) from.pause();
  };
  const proxy = createServer({ noDelay: true }, client => {
    const upstream = connect({ ...database, noDelay: true });
    client.once('data', packet => startups.push(packet));
    forward(client, upstream);
    forward(upstream, client);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    url: url.href,
    startups,
    pause: () => {
      isPaused = true;
      sockets.forEach(socket => socket.pause());
    },
    resume: () => {
      isPaused = false;
      sockets.forEach(socket => socket.resume());
    },
    stop: () => {
      sockets.forEach(socket => socket.destroy());
      proxy.close();
    },
  };
};
