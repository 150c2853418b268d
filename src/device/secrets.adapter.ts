import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Secrets } from '../core/device.interface';

const service = 'com.haulnote.driver.session';

export const secrets: Secrets = {
  read: async () => {
    const stored = await getGenericPassword({ service });
    return stored ? stored.password : null;
  },
  write: async value => {
    // Readable while the phone is locked, which is when a background fetch runs.
    const stored = await setGenericPassword('session', value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!stored) throw new Error('The keychain refused the session');
  },
  clear: async () => {
    await resetGenericPassword({ service });
  },
};
