import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import type { KeyValueStorage, Secrets } from '../../../src/core/device.interface';
import { controls } from './controls';

const rows = createStore('haulnote-rows', 'rows');
const keychain = createStore('haulnote-secrets', 'secrets');

export const refuseIfFull = (): void => {
  if (controls.get().isStorageFull) throw new Error('No space left on device');
};

export const storage: KeyValueStorage = {
  getMany: async names => {
    const values = await getMany<string | undefined>(names, rows);
    return Object.fromEntries(names.map((name, index) => [name, values[index] ?? null]));
  },
  setMany: async entries => {
    refuseIfFull();
    await setMany(Object.entries(entries), rows);
  },
  removeMany: names => delMany(names, rows),
  getAllKeys: () => keys<string>(rows),
};

export const secrets: Secrets = {
  read: async () => (await get<string>('secret', keychain)) ?? null,
  write: value => set('secret', value, keychain),
  clear: () => del('secret', keychain),
};
