import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { createPack } from '@haulnote/contract/packs/pack.route';
import { getTask } from '@haulnote/contract/tasks/task.route';
import { OPEN_TASK_STATES } from '@haulnote/contract/tasks/task.schema';
import yauzl from 'yauzl';

export const CARRIER_TAX_ID = '58.716.523/0001-19';

/** Asks for a pack, and waits until it is made. */
export const makePack = async ({ call }, choice = {}) => {
  const pack = await call(createPack, {
    body: { id: randomUUID(), carrierTaxId: CARRIER_TAX_ID, ...choice },
  });
  for (;;) {
    const { state, failure } = await call(getTask, { params: { id: pack.taskId } });
    if (state === 'done') return pack;
    if (!OPEN_TASK_STATES.includes(state)) throw new Error(`The pack ${state}: ${failure?.code}`);
    await sleep(200);
  }
};

/** A zip's files by name. */
export const unzip = async (bytes: Buffer): Promise<Record<string, Buffer>> => {
  const zip = await promisify(yauzl.fromBuffer)(bytes);
  const entries = [];
  await once(
    zip.on('entry', entry => entries.push(entry)),
    'end',
  );
  const read = async entry => buffer(await promisify(zip.openReadStream).call(zip, entry));
  return Object.fromEntries(
    await Promise.all(entries.map(async entry => [entry.fileName, await read(entry)])),
  );
};

export const ocorenLinesOf = files =>
  Object.keys(files)
    .filter(name => name.startsWith('OCOREN'))
    .flatMap(name => files[name].toString('latin1').split('\r\n').slice(0, -1));

/** Each 342 record as "number code remark". */
export const occurrencesIn = files =>
  ocorenLinesOf(files)
    .filter(line => line.startsWith('342'))
    .map(line => `${Number(line.slice(20, 28))} ${line.slice(28, 30)} ${line.slice(42, 44)}`);
