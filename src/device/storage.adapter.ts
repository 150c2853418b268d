import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../core/device.interface';

// A named store: Android caps the default one at 6 MB, and deletes it after a failed open.
export const storage: KeyValueStorage = createAsyncStorage('haulnote');
