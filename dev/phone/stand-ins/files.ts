import { clear, createStore, del, delMany, get, keys, set } from 'idb-keyval';
import type { Files, MediaCache, Transfer } from '../../../src/core/device.interface';
import { controls } from './controls';
import { refuseIfFull } from './storage';

const documents = createStore('haulnote-documents', 'files');
const cache = createStore('haulnote-cache', 'files');

const copyIn = async (uri: string, path: string): Promise<number> => {
  refuseIfFull();
  const response = await fetch(uri);
  // A picked file's blob only points at the disk; its bytes must be copied.
  const blob = new Blob([await response.arrayBuffer()], {
    type: response.headers.get('content-type') ?? '',
  });
  await set(path, blob, documents);
  return blob.size;
};

const read = async (path: string): Promise<Blob> => {
  const blob = await get<Blob>(path, documents);
  if (!blob) throw new Error('No such file');
  return blob;
};

const readBase64 = async (path: string): Promise<string> => {
  const bytes = new Uint8Array(await (await read(path)).arrayBuffer());
  return btoa(Array.from(bytes, byte => String.fromCharCode(byte)).join(''));
};

const pathsIn = async (folder: string): Promise<string[]> =>
  (await keys<string>(documents)).filter(path => path.startsWith(`${folder}/`));

const request = ({ url, headers, deadlineMs }: Transfer, init?: RequestInit): Promise<Response> =>
  fetch(url, {
    headers,
    credentials: 'omit',
    signal: AbortSignal.timeout(Math.ceil(deadlineMs)),
    ...init,
  });

export const files: Files = {
  keep: copyIn,
  writeBase64: (path, base64) => copyIn(`data:image/png;base64,${base64}`, path),
  readBase64,
  sizeOf: async path => (await get<Blob>(path, documents))?.size ?? null,
  list: async folder => (await pathsIn(folder)).map(path => path.slice(folder.length + 1)),
  remove: async path => delMany([path, ...(await pathsIn(path))], documents),
  freeBytes: async () => (controls.get().isStorageFull ? 0 : Infinity),
  uriOf: async path => URL.createObjectURL(await read(path)),
  upload: async transfer => {
    const body = new FormData();
    body.set('id', transfer.id);
    body.set('file', await read(transfer.path), transfer.id);
    const response = await request(transfer, { method: 'POST', body });
    return { status: response.status, text: await response.text() };
  },
  open: async (href, { name }) =>
    Object.assign(document.createElement('a'), { href, download: name }).click(),
};

export const mediaCache: MediaCache = {
  find: async name => {
    const blob = await get<Blob>(name, cache);
    return blob ? URL.createObjectURL(blob) : null;
  },
  adopt: async (path, name) => {
    await set(name, await read(path), cache);
    await del(path, documents);
  },
  download: async transfer => {
    const response = await request(transfer);
    const isFile =
      response.status === 200 && !response.headers.get('content-type')?.startsWith('text/');
    if (isFile) await set(transfer.name, await response.blob(), cache);
    return { status: response.status, text: isFile ? '' : await response.text() };
  },
  clear: () => clear(cache),
};
