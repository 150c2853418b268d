import { CHAT_EVENTS } from '@haulnote/contract/chat/chat.schema';
import { createManualClock } from '../support/manual-clock';

const KILLS = { 'kill before a step': 0.004, 'kill after a step': 0.004 };
const WIRE = {
  'dropped request': 0.08,
  'reply lost after commit': 0.08,
  '5xx': 0.06,
  'captive portal': 0.06,
  'expired token': 0.03,
  ...KILLS,
};
const CHAT = { 'dropped request': 0.15, 'reply lost after commit': 0.15 };
const LOST_REPLY = { 'reply lost after commit': 1 };
const READS = { 'failed storage read': 0.05, ...KILLS };
const WRITES = { 'failed storage write': 0.2, 'failed write that landed': 0.08, ...KILLS };

const never = () => new Promise(() => {});

/** No fault throws these, so they are mistakes in the code, and must not pass for bad weather. */
const unlessMistake = (error: unknown) => {
  if (error instanceof TypeError || error instanceof ReferenceError) throw error;
  return false;
};

/** One life of the app's process, with a fault possible at every call out. Once killed, none of its calls returns. */
export const startFaultyProcess = (version, serverUrl, disk, weather) => {
  const { createFakeDevice, launchSession, networkTransport } = version;
  const device = createFakeDevice(serverUrl, disk);
  const clock = createManualClock();
  const sockets = [];
  let announceDeath;
  const death = new Promise(resolve => (announceDeath = resolve));
  const app = { device, clock, isDead: false };

  const kill = () => {
    app.isDead = true;
    sockets.forEach(socket => socket.off().disconnect());
    device.online.get = () => false;
    announceDeath();
    return never();
  };

  const spoiled =
    (chances, call) =>
    async (...input) => {
      if (app.isDead) return never();
      const recordId = input[0]?.body?.id;
      const fault = weather.fault(recordId && weather.isLosingReplies ? LOST_REPLY : chances);
      if (fault === 'kill before a step') return kill();
      if (['dropped request', 'failed storage read', 'failed storage write'].includes(fault))
        throw new Error(fault);
      if (fault === '5xx')
        return weather.pick([
          { status: 500, text: '{"code":"server_error","message":""}' },
          { status: 502, text: 'Bad Gateway' },
        ]);
      if (fault === 'captive portal')
        return {
          status: weather.pick([200, 302, 401, 403, 511]),
          text: weather.pick(['<html>Sign in</html>', '{"ok":1}']),
        };
      if (fault === 'expired token')
        input[0] = { ...input[0], headers: { authorization: 'Bearer expired' } };
      const result = await call(...input);
      if (app.isDead || fault === 'kill after a step') return kill();
      if (fault === 'reply lost after commit' && recordId && result.status < 300)
        weather.lostReplyIds.add(recordId);
      if (fault === 'reply lost after commit' || fault === 'failed write that landed')
        throw new Error(fault);
      return result;
    };
  const spoil = (target, chances, ...names) =>
    names.forEach(name => (target[name] = spoiled(chances, target[name])));
  spoil(device.storage, READS, 'getMany', 'getAllKeys');
  spoil(device.storage, WRITES, 'setMany', 'removeMany');
  spoil(device.secrets, READS, 'read');
  spoil(device.secrets, WRITES, 'write', 'clear');
  spoil(device.files, READS, 'list', 'sizeOf');
  spoil(device.files, KILLS, 'keep', 'remove');
  spoil(device.mediaCache, WRITES, 'adopt');
  spoil(device.files, WIRE, 'upload');

  const openSocket = (origin, options) => {
    const socket = networkTransport.openSocket(origin, options);
    const emit = socket.emit.bind(socket);
    socket.emit = (event, payload) => {
      const fault =
        event === CHAT_EVENTS.send && weather.fault(weather.isLosingReplies ? LOST_REPLY : CHAT);
      if (fault !== 'dropped request') emit(event, payload);
      if (fault) socket.io.engine.close();
    };
    sockets.push(socket);
    return socket;
  };

  return Object.assign(app, {
    kill,
    session: launchSession(device, {
      clock,
      transport: { openSocket, send: spoiled(WIRE, networkTransport.send) },
    }),
    /** Whether something that the driver did was seen to succeed. */
    succeeds: action =>
      Promise.race([action.then(() => true, unlessMistake), death.then(() => false)]),
  });
};
